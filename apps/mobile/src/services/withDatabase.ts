import { deriveDatabaseKey, type Identity } from '../crypto/keys';
import { Database } from '../db/database';
import type { Platform } from '../platform';
import { CorrectedClock } from './time/correctedClock';

export function openDatabase(
  platform: Pick<Platform, 'database'>,
  { deviceId, privateKey }: Identity,
  clock: CorrectedClock,
): Promise<Database> {
  const encryptionKey = deriveDatabaseKey(privateKey);
  return Database.open(platform.database, { deviceId, encryptionKey }, clock);
}

/** Opens the identity's database for `work`. No service may be running. */
export async function withDatabase<Result>(
  platform: Platform,
  identity: Identity,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const clock = new CorrectedClock(platform.clock);
  const database = await openDatabase(platform, identity, clock);
  return work(database).finally(() => database.close());
}
