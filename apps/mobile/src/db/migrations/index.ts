import type { DatabaseHandle } from '../../platform';
import { runInTransaction } from '../transaction';
import { INITIAL_SCHEMA } from './001_initial';
import { LOCAL_CONTACT_IDS } from './002_local_contact_ids';
import { DRAFTS_AND_DELETIONS } from './003_drafts_and_deletions';
import { OUTBOX_STATES } from './004_outbox_states';

/** Append only. `PRAGMA user_version` counts the migrations that have been applied. */
const MIGRATIONS = [INITIAL_SCHEMA, LOCAL_CONTACT_IDS, DRAFTS_AND_DELETIONS, OUTBOX_STATES];

export async function migrateDatabase(handle: DatabaseHandle): Promise<void> {
  const [row] = await handle.execute('PRAGMA user_version');
  const version = Number(row?.user_version);
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version=${version} exceeds the supported version=${MIGRATIONS.length}`);
  }
  if (version === MIGRATIONS.length) return;

  await runInTransaction(handle, async () => {
    for (const statement of MIGRATIONS.slice(version).flat()) await handle.execute(statement);
    await handle.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
