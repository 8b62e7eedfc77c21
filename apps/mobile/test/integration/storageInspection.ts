import { Buffer } from 'node:buffer';

import type { TestDevice } from '../createTestDevice';

export function describeStorage({ platform }: TestDevice) {
  return {
    privateKey: platform.keyStore.privateKey,
    database: platform.databaseFile.bytes,
    files: platform.files.listFiles(),
    preferenceKeys: [...platform.preferences.items.keys()].sort(),
  };
}

/** The `texts` that occur in the bytes of any storage but the keystore, which the system encrypts. */
export async function findPlaintext({ platform }: TestDevice, texts: string[]): Promise<string[]> {
  const { databaseFile, files, preferences } = platform;
  const paths = files.listFiles();
  const bytes = Buffer.concat([
    Buffer.from(JSON.stringify([...preferences.items, paths])),
    databaseFile.bytes ?? new Uint8Array(),
    ...databaseFile.journals,
    ...(await Promise.all(paths.map((path) => files.readFile(path)))),
  ]);
  return texts.filter((text) => bytes.includes(text));
}
