import { Buffer } from 'node:buffer';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { Database } from '@signalapp/sqlcipher';

import { deriveDatabaseKey, formatSqlCipherKey } from '../src/crypto/keys';
import { decodeBase64 } from '../src/model/encoding';
import type { TestDevice } from './createTestDevice';
import { createTestEnvironment } from './createTestEnvironment';
import relayState from './fixtures/released/relay.json';
import scenario from './fixtures/released/scenario.json';
import type { TestEnvironment } from './testEnvironment';

export type ReleasedDevice = 'owner' | 'peer' | 'removed' | 'silent' | 'joiner';

interface DeviceStorage {
  privateKey: string;
  preferences: Record<string, string>;
  files: Record<string, string>;
}

function readFixture(fileName: string): Buffer {
  return readFileSync(join(__dirname, 'fixtures/released', fileName));
}

/** The fixtures are stored unencrypted, so that they compress and can be inspected. */
function encryptDatabase(plaintext: Buffer, privateKey: Uint8Array): Buffer {
  const directory = mkdtempSync(join(tmpdir(), 'mayfly-released-'));
  const plaintextPath = join(directory, 'plaintext.db');
  const encryptedPath = join(directory, 'encrypted.db');
  writeFileSync(plaintextPath, plaintext);
  const database = new Database(plaintextPath);
  try {
    const key = formatSqlCipherKey(deriveDatabaseKey(privateKey));
    database.prepare('ATTACH ? AS encrypted KEY ?').run([encryptedPath, key]);
    database.exec("SELECT sqlcipher_export('encrypted')");
    // The export copies everything but the version.
    database.pragma(
      `encrypted.user_version = ${database.pragma('user_version', { simple: true })}`,
    );
    return readFileSync(encryptedPath);
  } finally {
    database.close();
    rmSync(directory, { recursive: true });
  }
}

/** The relay of fixtures/released, at the time of the snapshot. */
export async function restoreRelay(): Promise<TestEnvironment> {
  const environment = createTestEnvironment();
  await environment.advance(scenario.savedAt - environment.clock.getTime());
  const media = relayState.media.map(({ fragments, ...stored }) => ({
    ...stored,
    fragments: new Map(fragments.map(decodeBase64).entries()),
  }));
  Object.assign(environment.relay.state, JSON.parse(JSON.stringify(relayState)), { media });
  return environment;
}

/** Starts the current app on the storage that the release left on a device. */
export async function restoreDevice(
  environment: TestEnvironment,
  name: ReleasedDevice,
  { isOnline = true } = {},
): Promise<TestDevice> {
  const device = await environment.createDevice({ hasIdentity: false });
  device.kill();

  const { billing, databaseFile, files, keyStore, network, preferences } = device.platform;
  const storage: DeviceStorage = JSON.parse(readFixture(`${name}.json`).toString());
  const privateKey = decodeBase64(storage.privateKey);
  await keyStore.writePrivateKey(privateKey);
  await databaseFile.save(
    encryptDatabase(gunzipSync(readFixture(`${name}.sqlite.gz`)), privateKey),
  );
  preferences.items.clear();
  for (const [key, value] of Object.entries(storage.preferences)) {
    await preferences.setItem(key, value);
  }
  for (const [path, content] of Object.entries(storage.files)) {
    await files.createDirectory(dirname(path));
    await files.writeFile(path, decodeBase64(content));
  }
  network.setConnected(isOnline);
  if (!isOnline) billing.failure = 'unavailable';

  await device.start();
  await environment.waitUntilIdle();
  return device;
}
