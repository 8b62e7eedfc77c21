import { createDatabaseDriver, FakeDatabaseFile } from '../../../test/fakes/fakeDatabaseFile';
import { migrateDatabase } from '.';
import { INITIAL_SCHEMA } from './001_initial';

it.each([
  ['expiredBeforeDelivery', 0, 'deliveryUnconfirmed'],
  ['deletionPending', 1, 'deletionUnconfirmed'],
  ['deletionPending', 0, 'deletionPending'],
])('migrates notice=%s with has_ended=%i to %s', async (notice, hasEnded, expectedNotice) => {
  const handle = await createDatabaseDriver(new FakeDatabaseFile()).open(new Uint8Array(32));
  for (const statement of INITIAL_SCHEMA) await handle.execute(statement);
  await handle.execute('PRAGMA user_version = 1');
  await handle.execute(
    `INSERT INTO contacts (device_id, fingerprint, paired_at, last_activity_at, has_ended)
     VALUES ('contact', '', 0, 0, ?)`,
    [hasEnded],
  );
  await handle.execute(
    `INSERT INTO messages
       (contact_id, id, direction, kind, notice, sent_at, sender_seq, status, timer, expires_at)
     VALUES ('contact', 'notice', 'out', 'notice', ?, 0, 0, 'read', '1d', 1)`,
    [notice],
  );

  await migrateDatabase(handle, 'deviceId', 0);

  expect(await handle.execute('SELECT notice FROM messages')).toEqual([{ notice: expectedNotice }]);
  await handle.close();
});
