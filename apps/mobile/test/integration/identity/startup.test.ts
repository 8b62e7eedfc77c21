import { KEY_STORE_TIMEOUT_MS } from '../../../src/services/identity/keyStoreAccess';
import { createTestEnvironment } from '../../createTestEnvironment';
import { setAppState } from '../helpers';
import { describeStorage, findPlaintext } from '../storageInspection';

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

  it('keeps the identity across a restart', async () => {
    const device = await createTestEnvironment().createDevice();
    const { deviceId } = device;

    await device.restart();

    expect(device.deviceId).toBe(deviceId);
  });

  it('keeps the nickname across a restart', async () => {
    const device = await createTestEnvironment().createDevice();
    await device.services.profile.setNickname('Kite');

    await device.restart();

    expect(device.services.profile.getNickname()).toBe('Kite');
  });

  it('keeps the appearance across a restart', async () => {
    const device = await createTestEnvironment().createDevice();
    await device.runtime.setAppearance('light');

    await device.restart();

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

  it('erases a damaged database on request, and purges the relay', async () => {
    const environment = createTestEnvironment();
    const { sender } = await environment.createPairedDevices();
    sender.kill();
    sender.platform.databaseFile.bytes = new Uint8Array(4096).fill(7);
    await sender.start();

    await sender.runtime.wipeIdentity();
    await environment.waitUntilIdle();

    expect(sender.runtime.getState()).toEqual({ phase: 'firstLaunch' });
    expect(environment.relay.state.pairings).toEqual([]);
  });

  it('times out a keystore read that hangs', async () => {
    const environment = createTestEnvironment();
    const device = await environment.createDevice();
    device.platform.keyStore.readPrivateKey = () => new Promise(() => undefined);

    void device.restart();
    await environment.advance(KEY_STORE_TIMEOUT_MS);

    expect(device.runtime.getState()).toEqual({ phase: 'failed', reason: 'keyStore' });
  });

  it('erases a key that cannot be read on request', async () => {
    const device = await createTestEnvironment().createDevice();
    device.platform.keyStore.failingReadCount = Infinity;
    await device.restart();

    await device.runtime.wipeIdentity();

    expect(device.runtime.getState()).toEqual({ phase: 'firstLaunch' });
    expect(describeStorage(device)).toMatchObject({ privateKey: null, database: null });
  });

  it('stores the nickname only in the encrypted database', async () => {
    const device = await createTestEnvironment().createDevice({ nickname: 'Kestrel' });

    await device.services.profile.setNickname('Sparrow');

    expect(await findPlaintext(device, ['Kestrel', 'Sparrow'])).toEqual([]);
  });
});
