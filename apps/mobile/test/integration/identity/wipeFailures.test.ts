import { describeStorage } from '../storageInspection';
import { ERASED_STORAGE, createDeviceWithData, failWrites } from './wipeFixtures';

/** The first test of "a failing wipe" keeps this equal to the number of writes. */
const WIPE_WRITE_COUNT = 13;

const WRITE_INDEXES = [...Array(WIPE_WRITE_COUNT).keys()];

describe('a failing wipe', () => {
  it('makes WIPE_WRITE_COUNT writes', async () => {
    const { sender } = await createDeviceWithData();
    const onWrite = jest.spyOn(sender, 'onWrite');

    await sender.runtime.wipeIdentity();

    expect(onWrite).toHaveBeenCalledTimes(WIPE_WRITE_COUNT);
  });

  it.each(WRITE_INDEXES)('erases the key and the content when write %i fails', async (index) => {
    const { environment, sender } = await createDeviceWithData();
    failWrites(sender, (_methodName, writeIndex) => writeIndex === index);

    await sender.runtime.wipeIdentity();
    await environment.waitUntilIdle();

    expect(describeStorage(sender)).toMatchObject({ privateKey: null, database: null, files: [] });
    expect(environment.relay.state.pairings).toEqual([]);
    expect(['firstLaunch', 'wipeIncomplete']).toContain(sender.runtime.getState().phase);
  });

  it.each(WRITE_INDEXES.slice(1))(
    'finishes at the next start when killed after %i writes',
    async (writeCount) => {
      const { environment, sender } = await createDeviceWithData();
      sender.killAfterWrites(writeCount);
      await sender.runtime.wipeIdentity();
      expect(sender.isKilled).toBe(true);

      await sender.start();
      await environment.waitUntilIdle();

      expect(describeStorage(sender)).toEqual(ERASED_STORAGE);
      expect(environment.relay.state.pairings).toEqual([]);
    },
  );

  it.each([
    ['deletePrivateKey', 'key', { privateKey: expect.any(Uint8Array) }],
    ['save', 'database', { database: expect.anything() }],
    ['deletePath', 'files', { files: [expect.any(String)] }],
    ['removeItem', 'preferences', {}],
  ])('erases everything else while %s fails', async (failingMethod, remnant, expectedStorage) => {
    const { sender } = await createDeviceWithData();
    failWrites(sender, (methodName) => methodName === failingMethod);

    await sender.runtime.wipeIdentity();

    expect(sender.runtime.getState()).toEqual({ phase: 'wipeIncomplete', remnants: [remnant] });
    expect(describeStorage(sender)).toMatchObject({
      privateKey: null,
      database: null,
      files: [],
      ...expectedStorage,
    });
  });

  it('purges the relay while the keystore fails', async () => {
    const { environment, sender } = await createDeviceWithData();
    failWrites(sender, (methodName) => /PrivateKey|PendingPurges/.test(methodName));

    await sender.runtime.wipeIdentity();
    await environment.waitUntilIdle();

    expect(environment.relay.state.pairings).toEqual([]);
  });

  it('finishes on a retry after every write has failed', async () => {
    const { sender } = await createDeviceWithData();
    failWrites(sender, () => true);
    await sender.runtime.wipeIdentity();
    failWrites(sender, () => false);

    await sender.runtime.start();

    expect(describeStorage(sender)).toEqual(ERASED_STORAGE);
  });
});
