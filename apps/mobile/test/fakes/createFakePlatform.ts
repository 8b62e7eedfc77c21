import type { Platform } from '../../src/platform';
import { createDeviceFakes } from './deviceFakes';
import { FakeBilling } from './fakeBilling';
import { FakeClock } from './fakeClock';
import { createDatabaseDriver, FakeDatabaseFile } from './fakeDatabaseFile';
import { InMemoryFileSystem } from './inMemoryFileSystem';
import { createMediaFakes } from './mediaFakes';
import { FakeKeyStore, FakePreferences } from './storageFakes';

export type FakePlatform = Awaited<ReturnType<typeof createFakePlatform>>;

export async function createFakePlatform(clock = new FakeClock()) {
  const files = new InMemoryFileSystem();
  const databaseFile = new FakeDatabaseFile();
  const platform = {
    // Never resolved: tests reach the relay through a transport.
    relayUrl: 'https://relay.invalid',
    clock,
    keyStore: new FakeKeyStore(),
    database: createDatabaseDriver(databaseFile),
    preferences: new FakePreferences(),
    files,
    ...createDeviceFakes(),
    billing: new FakeBilling(),
    ...createMediaFakes(files),
    views: { QrScanner: () => null, VideoPlayer: () => null } as Platform['views'],
  } satisfies Platform;
  return { ...platform, databaseFile };
}
