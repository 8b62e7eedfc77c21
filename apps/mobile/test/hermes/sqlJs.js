// Replaces the sql.js module with the instance that environment.js loaded outside the sandbox.
module.exports = globalThis.initSqlJs;
