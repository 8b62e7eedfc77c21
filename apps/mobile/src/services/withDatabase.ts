import { deriveDatabaseKey, type Identity } from '../crypto/keys';
import { Database } from '../db/database';
import type { Platform } from '../platform';
import { CorrectedClock } from './time/correctedClock';

/** Opens the identity's database for `work`. No service may be running. */
export async function withDatabase<Result>(
  platform: Platform,
  { privateKey }: Identity,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const clock = new CorrectedClock(platform.clock);
  const database = await Database.open(platform.database, deriveDatabaseKey(privateKey), clock);
  return work(database).finally(() => database.close());
}
