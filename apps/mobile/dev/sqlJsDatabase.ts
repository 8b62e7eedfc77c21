import type { SqlJsStatic } from 'sql.js';

import type { DatabaseDriver, DatabaseHandle, SqlRow } from '../src/platform';

/** Holds the database file between runs. */
export interface DatabaseFileStore {
  load(): Promise<Uint8Array | null>;
  /** Receives the whole file after each committed write, and null when the file is deleted. */
  save(bytes: Uint8Array | null): Promise<void>;
}

const HANDLE_PRAGMA = /^\s*PRAGMA (foreign_keys|secure_delete|journal_mode)\s*=/i;
const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|CREATE|DROP|ALTER)\b/i;

/** An unencrypted SQLite driver for the preview. */
export function createSqlJsDriver(
  sqlJs: SqlJsStatic,
  store: DatabaseFileStore,
): Pick<DatabaseDriver, 'exists' | 'delete' | 'open'> {
  return {
    exists: async () => (await store.load()) !== null,
    delete: () => store.save(null),
    open: async () => openHandle(sqlJs, store, await store.load()),
  };
}

function openHandle(
  sqlJs: SqlJsStatic,
  store: DatabaseFileStore,
  bytes: Uint8Array | null,
): DatabaseHandle {
  // sql.js writes into the array that it is given.
  const database = new sqlJs.Database(bytes && Uint8Array.from(bytes));
  const pragmas: string[] = [];
  let isInTransaction = false;
  let hasUnsavedWrites = false;

  async function saveFile(): Promise<void> {
    hasUnsavedWrites = false;
    const file = database.export();
    // export() reopens the database, which resets its pragmas.
    pragmas.forEach((pragma) => database.run(pragma));
    await store.save(file);
  }

  return {
    async execute(sql, parameters = []) {
      const rows: SqlRow[] = [];
      const statement = database.prepare(sql);
      try {
        statement.bind([...parameters]);
        while (statement.step()) rows.push(statement.getAsObject());
      } finally {
        statement.free();
      }

      if (HANDLE_PRAGMA.test(sql)) pragmas.push(sql);
      if (sql.startsWith('BEGIN')) isInTransaction = true;
      if (sql === 'COMMIT' || sql === 'ROLLBACK') isInTransaction = false;
      if (WRITE_STATEMENT.test(sql)) hasUnsavedWrites = true;
      if (hasUnsavedWrites && !isInTransaction) await saveFile();
      return rows;
    },
    close: async () => database.close(),
  };
}
