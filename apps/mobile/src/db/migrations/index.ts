import type { SqlConnection } from '../../platform';
import { runInTransaction } from '../transaction';
import { INITIAL_SCHEMA } from './001_initial';

/** Append only. `PRAGMA user_version` counts the migrations that have been applied. */
const MIGRATIONS = [INITIAL_SCHEMA];

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.execute('PRAGMA user_version');
  const version = Number(row?.user_version);
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version=${version} exceeds the supported version=${MIGRATIONS.length}`);
  }
  if (version === MIGRATIONS.length) return;

  await runInTransaction(connection, async () => {
    for (const statement of MIGRATIONS.slice(version).flat()) await connection.execute(statement);
    await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
