import { createIdentity, generatePrivateKey, type Identity } from '../../crypto/keys';
import { writeSettings, type Settings } from '../../db/settingsRepository';
import type { Platform } from '../../platform';
import { withDatabase } from '../withDatabase';
import { callKeyStore } from './keyStoreAccess';

/** Resolves to null only if the keystore has no key. */
export async function readIdentity(platform: Platform): Promise<Identity | null> {
  const privateKey = await callKeyStore(platform, (keyStore) => keyStore.readPrivateKey());
  return privateKey && createIdentity(privateKey);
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
