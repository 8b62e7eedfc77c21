import { existsSync, rmSync } from 'node:fs';
import { Database, type SqliteValue } from '@signalapp/sqlcipher';
import { formatSqlCipherKey } from '../src/crypto/keys';
import type { DatabaseDriver, DatabaseHandle, SqlRow } from '../src/platform';

/** The files that SQLite can keep beside a database, in either journal mode. */
export const JOURNAL_SUFFIXES = ['-journal', '-wal'];

/** `rawKey` is the result of formatSqlCipherKey. */
export function openSqlCipher(path: string, rawKey: string): Database {
  const database = new Database(path, { cacheStatements: true });
  database.pragma(`key = "${rawKey}"`);
  // A wrong key is also reported as an error.
  database.pragma('cipher_log_level = NONE');
  // fsync would block this thread, and on a phone it blocks another one.
  database.pragma('synchronous = OFF');
  return database;
}

/** The addon returns a BLOB as a Buffer, whose `slice` does not copy. */
function convertRow(row: SqlRow): SqlRow {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      ArrayBuffer.isView(value) ? new Uint8Array(value) : value,
    ]),
  );
}

export function createSqlCipherHandle(database: Database): DatabaseHandle {
  return {
    execute: async (sql, parameters = []) =>
      database
        .prepare(sql)
        .all(parameters as SqliteValue<object>[])
        .map(convertRow),
    close: async () => database.close(),
  };
}

/** SQLCipher for Node, on a real file. `Database.open` adds the app's pragmas, as on a phone. */
export function createSqlCipherDriver(path: string): DatabaseDriver {
  return {
    exists: async () => existsSync(path),
    open: async (key) => createSqlCipherHandle(openSqlCipher(path, formatSqlCipherKey(key))),
    allocateReserve: async () => undefined,
    releaseReserve: async () => undefined,
    async delete() {
      for (const suffix of ['', ...JOURNAL_SUFFIXES]) rmSync(path + suffix, { force: true });
    },
  };
}
