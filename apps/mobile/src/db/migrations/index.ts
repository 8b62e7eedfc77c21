import type { DatabaseHandle } from '../../platform';
import { runInTransaction, Transaction } from '../transaction';
import { INITIAL_SCHEMA } from './001_initial';
import { LOCAL_CONTACT_IDS } from './002_local_contact_ids';
import { DRAFTS_AND_DELETIONS } from './003_drafts_and_deletions';
import { OUTBOX_STATES } from './004_outbox_states';
import { READING_PROGRESS } from './005_reading_progress';
import { DELETION_REQUESTS } from './006_deletion_requests';
import { IDENTITIES } from './007_identities';
import { EDITS } from './008_edits';
import { ALBUMS_AND_PAUSES } from './009_albums_and_pauses';
import { INVITATIONS } from './010_invitations';

/** Append only. `PRAGMA user_version` counts the migrations that have been applied. */
const MIGRATIONS = [
  INITIAL_SCHEMA,
  LOCAL_CONTACT_IDS,
  DRAFTS_AND_DELETIONS,
  OUTBOX_STATES,
  READING_PROGRESS,
  DELETION_REQUESTS,
  IDENTITIES,
  EDITS,
  ALBUMS_AND_PAUSES,
  INVITATIONS,
];

/** A migration can use the parameters `:now` and `:deviceId`, the ID of the device key. */
export async function migrateDatabase(
  handle: DatabaseHandle,
  deviceId: string,
  now: number,
): Promise<void> {
  const [row] = await handle.execute('PRAGMA user_version');
  const version = Number(row?.user_version);
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version=${version} exceeds the supported version=${MIGRATIONS.length}`);
  }
  if (version === MIGRATIONS.length) return;

  await runInTransaction(handle, async () => {
    const transaction = new Transaction(handle, now);
    for (const statement of MIGRATIONS.slice(version).flat()) {
      await transaction.execute(statement, { deviceId });
    }
    await handle.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
