import { DAY_MS, SECOND_MS } from '../../src/model/timer';
import { createConversation, createTestEnvironment } from '../createTestEnvironment';
import { writeTemporaryFile } from '../fakes/mediaFakes';
import { setAppState } from './helpers';

function describeStorage({ platform }) {
  return {
    privateKey: platform.keyStore.privateKey,
    database: platform.databaseFile.bytes,
    files: platform.files.listFiles(),
    preferenceKeys: [...platform.preferences.items.keys()].sort(),
  };
}

const ERASED_STORAGE = {
  privateKey: null,
  database: null,
  files: [],
  preferenceKeys: ['pendingPurges', 'trial'],
};

describe('start-up', () => {
  it('creates an identity without a network', async () => {
    const environment = createTestEnvironment();
    const device = await environment.createDevice({ hasIdentity: false });
    await environment.setOnline(device, false);

    await device.runtime.createIdentity('  Kite ');

    expect(device.services.profile.getNickname()).toBe('Kite');
    expect(device.services.connection.getStatus()).toBe('offline');
  });

  it('creates one identity when asked twice', async () => {
    const { runtime } = await createTestEnvironment().createDevice({ hasIdentity: false });
    const listener = jest.fn();
    runtime.events.on('stateChanged', listener);

    await Promise.all([runtime.createIdentity(''), runtime.createIdentity('')]);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('keeps the identity, nickname and appearance across a restart', async () => {
    const device = await createTestEnvironment().createDevice();
    const { deviceId } = device;
    await device.services.profile.setNickname('Kite');
    await device.runtime.setAppearance('light');

    await device.restart();

    expect(device.deviceId).toBe(deviceId);
    expect(device.services.profile.getNickname()).toBe('Kite');
    expect(device.runtime.getAppearance()).toBe('light');
  });

  it.each([
    ['a key without a database', (platform) => platform.databaseFile.save(null)],
    ['a database without a key', (platform) => platform.keyStore.deletePrivateKey()],
  ])('erases %s', async (_name, removePart) => {
    const device = await createTestEnvironment().createDevice({ nickname: 'Kite' });
    device.kill();
    await removePart(device.platform);

    await device.start();

    expect(device.runtime.getState()).toEqual({ phase: 'firstLaunch' });
    expect(describeStorage(device)).toMatchObject({ privateKey: null, database: null });
    expect(device.platform.preferences.items.has('nickname')).toBe(false);
  });

  it('keeps the identity when the keystore throws, and loads it on retry', async () => {
    const device = await createTestEnvironment().createDevice();
    const { deviceId } = device;
    device.platform.keyStore.failingReadCount = 1;
    await device.restart();
    expect(device.runtime.getState()).toEqual({ phase: 'failed', reason: 'keyStore' });

    await device.runtime.start();

    expect(device.deviceId).toBe(deviceId);
  });

  it('retries a failed start when the app becomes active', async () => {
    const environment = createTestEnvironment();
    const device = await environment.createDevice();
    device.platform.keyStore.failingReadCount = 1;
    await device.restart();

    await setAppState(environment, device, 'active');

    expect(device.runtime.getState().phase).toBe('ready');
  });

  it('keeps a damaged database and reports the failure', async () => {
    const device = await createTestEnvironment().createDevice();
    const damagedBytes = new Uint8Array(4096).fill(7);
    device.kill();
    device.platform.databaseFile.bytes = damagedBytes;

    await device.start();

    expect(device.runtime.getState()).toEqual({ phase: 'failed', reason: 'storage' });
    expect(device.platform.databaseFile.bytes).toBe(damagedBytes);
  });
});

describe('wipe', () => {
  async function createUsedDevice() {
    const conversation = await createConversation();
    const { environment, sender, recipientId } = conversation;
    await environment.sendText(sender, recipientId, 'hello');
    await sender.runtime.setAppearance('dark');
    await writeTemporaryFile(sender.platform.files, Uint8Array.of(1));
    return conversation;
  }

  it('erases everything but the trial date and pending purges', async () => {
    const { environment, sender } = await createUsedDevice();

    await sender.runtime.wipeIdentity();
    await environment.advance(DAY_MS);

    expect(sender.runtime.getState()).toEqual({ phase: 'firstLaunch' });
    expect(describeStorage(sender)).toEqual(ERASED_STORAGE);
  });

  it('cancels the notification and the app lock', async () => {
    const { sender } = await createUsedDevice();
    await sender.services.appLock.setDelayMs(0);
    sender.platform.notifier.isShowing = true;

    await sender.runtime.wipeIdentity();

    expect(sender.platform.notifier.isShowing).toBe(false);
    expect(sender.platform.authenticator.isEnrolled).toBe(false);
  });

  it('makes the relay refuse messages to the old identity', async () => {
    const { environment, sender, recipient, senderId } = await createUsedDevice();
    const { deviceId } = sender;
    await sender.runtime.wipeIdentity();
    await environment.settle();

    await environment.sendText(recipient, senderId, 'anyone there?');

    expect(environment.relay.getEnvelopes(deviceId)).toEqual([]);
    expect((await recipient.getContact(senderId)).hasEnded).toBe(true);
  });

  it('purges the relay after a restart if it was done offline', async () => {
    const { environment, sender } = await createUsedDevice();
    await environment.setOnline(sender, false);
    await sender.runtime.wipeIdentity();
    await sender.restart();

    await environment.setOnline(sender, true);

    expect(environment.relay.state.pairings).toEqual([]);
    expect(sender.platform.preferences.items.get('pendingPurges')).toBe('[]');
  });

  it('retries a purge that the relay refused', async () => {
    const { environment, sender } = await createUsedDevice();
    const { relay } = environment;
    relay.injectFault({ operation: 'DELETE /device', effect: 'refuse', code: 'unavailable' });

    await sender.runtime.wipeIdentity();
    await environment.advance(SECOND_MS);

    expect(relay.state.pairings).toEqual([]);
  });

  it('does not wait for a stalled request', async () => {
    const { environment, sender, recipientId } = await createUsedDevice();
    environment.relay.injectFault({ operation: 'envelope:send', effect: 'stall' });
    await environment.sendText(sender, recipientId, 'stalled');

    await sender.runtime.wipeIdentity();

    expect(sender.runtime.getState()).toEqual({ phase: 'firstLaunch' });
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
    'finishes at the next start when killed after %i writes',
    async (writeCount) => {
      const { environment, sender } = await createUsedDevice();
      sender.killAfterWrites(writeCount);
      await sender.runtime.wipeIdentity();
      expect(sender.isKilled).toBe(true);

      await sender.start();
      await environment.settle();

      expect(describeStorage(sender)).toEqual(ERASED_STORAGE);
      expect(environment.relay.state.pairings).toEqual([]);
    },
  );
});
