import type { Platform } from '../../src/platform';
import { createDeviceFakes } from './deviceFakes';
import { FakeBilling } from './fakeBilling';
import { FakeClock } from './fakeClock';
import { createDatabaseDriver, FakeDatabaseFile } from './fakeDatabaseFile';
import { FakeDisk } from './fakeDisk';
import { InMemoryFileSystem } from './inMemoryFileSystem';
import { createMediaFakes } from './mediaFakes';
import { FakeKeyStore, FakePreferences } from './storageFakes';

export type FakePlatform = Awaited<ReturnType<typeof createFakePlatform>>;

export async function createFakePlatform(clock = new FakeClock()) {
  const disk = new FakeDisk();
  const files = new InMemoryFileSystem(disk);
  const databaseFile = new FakeDatabaseFile();
  const platform = {
    // Never resolved: tests reach the relay through a transport.
    relayUrl: 'https://relay.invalid',
    clock,
    keyStore: new FakeKeyStore(),
    database: createDatabaseDriver(databaseFile, disk),
    preferences: new FakePreferences(disk),
    files,
    ...createDeviceFakes(),
    billing: new FakeBilling(),
    ...createMediaFakes(files),
    views: {
      DirectionView: () => null,
      QrScanner: () => null,
      VideoPlayer: () => null,
    } as Platform['views'],
  } satisfies Platform;
  return { ...platform, databaseFile, disk };
}
