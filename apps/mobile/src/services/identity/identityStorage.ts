import { createIdentity, generatePrivateKey, signPurge, type Identity } from '../../crypto/keys';
import type { Platform } from '../../platform';
import { readPreference, removePreferences, writePreference } from '../preferences';
import type { PurgeQueue } from './purgeQueue';

export class KeyStoreError extends Error {
  constructor(readonly cause: unknown) {
    super('The keystore could not be read');
    this.name = 'KeyStoreError';
  }
}

async function readIdentity({ keyStore }: Platform): Promise<Identity | null> {
  const privateKey = await keyStore.readPrivateKey().catch((error) => {
    throw new KeyStoreError(error);
  });
  return privateKey && createIdentity(privateKey);
}

/**
 * Resolves to null if there is no identity. First finishes an interrupted wipe, and erases a key
 * without a database (a reinstall) or a database without a key. A keystore error erases nothing.
 */
export async function loadIdentity(
  platform: Platform,
  purgeQueue: PurgeQueue,
): Promise<Identity | null> {
  if (!(await readPreference(platform.preferences, 'isWiping'))) {
    const identity = await readIdentity(platform);
    const hasDatabase = await platform.database.exists();
    if (hasDatabase === (identity !== null)) return identity;
    await markWipeStarted(platform);
  }
  await eraseIdentity(platform, purgeQueue);
  return null;
}

export async function storeNewIdentity(
  platform: Platform,
  nickname: string | null,
): Promise<Identity> {
  const privateKey = generatePrivateKey();
  // A failed attempt can leave a database that is encrypted with another key.
  await platform.database.delete();
  await writePreference(platform.preferences, 'nickname', nickname);
  await platform.keyStore.writePrivateKey(privateKey);
  return createIdentity(privateKey);
}

/** From this write on, `loadIdentity` erases the identity, in this process or the next. */
export function markWipeStarted({ preferences }: Platform): Promise<void> {
  return writePreference(preferences, 'isWiping', true);
}

/** Every step can be repeated. The trial date and the pending purges stay. */
async function eraseIdentity(platform: Platform, purgeQueue: PurgeQueue): Promise<void> {
  const { files } = platform;
  await platform.database.delete();

  const identity = await readIdentity(platform);
  if (identity) await purgeQueue.add(signPurge(identity));
  await platform.keyStore.deletePrivateKey();

  await files.deletePath(files.mediaDirectory);
  await files.deleteTemporaryFiles();
  await platform.authenticator.unenroll();
  await platform.notifier.cancelAll();
  await removePreferences(platform.preferences, [
    'nickname',
    'appearance',
    'billingStatus',
    'isWiping',
  ]);
}
