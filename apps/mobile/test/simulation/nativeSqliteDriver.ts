import { Buffer } from 'node:buffer';

import Sqlite from 'better-sqlite3';

import type { DatabaseFileStore } from '../../dev/sqlJsDatabase';
import type { DatabaseDriver, DatabaseHandle, SqlRow } from '../../src/platform';

/** Like the sql.js driver, which reopens its database after every commit, but much faster. */
export function createNativeSqliteDriver(store: DatabaseFileStore): DatabaseDriver {
  return {
    exists: async () => (await store.load()) !== null,
    delete: () => store.save(null),
    open: async () => openHandle(store, await store.load()),
  };
}

function openHandle(store: DatabaseFileStore, bytes: Uint8Array | null): DatabaseHandle {
  const database = new Sqlite(bytes ? Buffer.from(bytes) : ':memory:');
  const statements = new Map<string, Sqlite.Statement<unknown[], SqlRow>>();
  return {
    async execute(sql, parameters = []) {
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      const rows: SqlRow[] = [];
      if (statement.reader) {
        rows.push(...statement.all(parameters));
      } else {
        statement.run(parameters);
      }
      const hasCommitted = sql === 'COMMIT' || (!statement.readonly && !database.inTransaction);
      if (hasCommitted) {
        await store.save(database.serialize());
      }
      return rows;
    },
    close: async () => void database.close(),
  };
}
