import {
  createIdentity,
  deriveDatabaseKey,
  generatePrivateKey,
  type Identity,
} from '../../crypto/keys';
import { Database } from '../../db/database';
import { writeSettings, type Settings } from '../../db/settingsRepository';
import type { Platform } from '../../platform';
import { CorrectedClock } from '../time/correctedClock';
import { callKeyStore } from './keyStoreAccess';

/** Resolves to null only if the keystore has no key. */
export async function readIdentity(platform: Platform): Promise<Identity | null> {
  const privateKey = await callKeyStore(platform, (keyStore) => keyStore.readPrivateKey());
  return privateKey && createIdentity(privateKey);
}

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

export async function storeNewIdentity(
  platform: Platform,
  settings: Partial<Settings>,
): Promise<Identity> {
  const identity = createIdentity(generatePrivateKey());
  // A failed attempt can leave a database that is encrypted with another key.
  await platform.database.delete();
  await callKeyStore(platform, (keyStore) => keyStore.writePrivateKey(identity.privateKey));
  await withDatabase(platform, identity, (database) =>
    database.write((transaction) => writeSettings(transaction, settings)),
  );
  return identity;
}
