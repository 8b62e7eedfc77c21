import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';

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
  await keyStore.writePrivateKey(decodeBase64(storage.privateKey));
  await databaseFile.save(new Uint8Array(gunzipSync(readFixture(`${name}.sqlite.gz`))));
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
  await environment.settle();
  return device;
}
