import { MINUTE_MS } from '../../../src/model/timer';
import { createTestEnvironment } from '../../createTestEnvironment';
import { DURESS_PASSCODE, PASSCODE } from '../../passcodes';
import { sendFile } from '../mediaActions';
import { describeStorage, findPlaintext } from '../storageInspection';

/** A locked device with a contact, a message and a file. `secrets` must not outlive its wipe. */
async function createCoercedDevice() {
  const environment = createTestEnvironment();
  const device = await environment.createDevice({ nickname: 'Kestrel' });
  const peer = await environment.createDevice({ nickname: 'Sparrow' });
  await environment.pairDevices(device, peer);
  const recipientId = await device.getContactId(peer);
  const senderId = await peer.getContactId(device);
  await environment.sendText(device, recipientId, 'meet at the harbour');
  await sendFile(
    { environment, sender: device, senderId, recipientId },
    { bytes: Uint8Array.of(1), fileName: 'ledger.pdf' },
  );

  const { appLock } = device.services;
  await device.runtime.setAppearance('light');
  await appLock.setPasscode(PASSCODE);
  await appLock.setDelayMs(MINUTE_MS);
  await appLock.setDuressPasscode(DURESS_PASSCODE);
  await appLock.setErasesAfterFailures(true);
  await device.restart();
  await environment.waitUntilIdle();

  async function enterDuressPasscode(): Promise<void> {
    await device.services.appLock.unlockWithPasscode(DURESS_PASSCODE);
    await environment.waitUntilIdle();
  }
  const secrets = ['Kestrel', 'Sparrow', 'harbour', 'ledger', device.deviceId, peer.deviceId];
  return { environment, device, secrets, enterDuressPasscode };
}

describe('the duress passcode', () => {
  it('opens an unlocked, empty identity', async () => {
    const { device, enterDuressPasscode } = await createCoercedDevice();
    const { deviceId } = device;

    await enterDuressPasscode();

    expect(device.deviceId).not.toBe(deviceId);
    expect(device.services.appLock.isLocked()).toBe(false);
    expect(await device.listContacts()).toEqual([]);
    expect(device.services.profile.getNickname()).toBeNull();
  });

  it('changes to no other phase than ready', async () => {
    const { device, enterDuressPasscode } = await createCoercedDevice();
    const phases = [];
    device.runtime.events.on('stateChanged', ({ phase }) => phases.push(phase));

    await enterDuressPasscode();

    expect(phases).toEqual(['ready']);
  });

  it('never unlocks the old identity', async () => {
    const { device, enterDuressPasscode } = await createCoercedDevice();
    const { appLock } = device.services;

    await enterDuressPasscode();

    expect(appLock.isLocked()).toBe(true);
  });

  it('never stops the foreground service, whose notification is visible', async () => {
    const { device, enterDuressPasscode } = await createCoercedDevice();
    await device.services.delivery.chooseMode('instant');
    const stop = jest.spyOn(device.platform.background.foregroundService, 'stop');

    await enterDuressPasscode();

    expect(stop).not.toHaveBeenCalled();
  });

  it('stops the foreground service if the empty identity cannot be stored', async () => {
    const { device, enterDuressPasscode } = await createCoercedDevice();
    await device.services.delivery.chooseMode('instant');
    device.platform.keyStore.writePrivateKey = () => Promise.reject(new Error('Write failed'));

    await enterDuressPasscode();

    expect(device.platform.background.foregroundService.isRunning).toBe(false);
  });

  it('becomes the only passcode', async () => {
    const { device, enterDuressPasscode } = await createCoercedDevice();
    await enterDuressPasscode();
    await device.restart();
    const { appLock } = device.services;

    expect(await appLock.unlockWithPasscode(PASSCODE)).toBe('wrong');
    await appLock.unlockWithPasscode(DURESS_PASSCODE);
    expect(appLock.isLocked()).toBe(false);
  });

  it('keeps the appearance', async () => {
    const { device, enterDuressPasscode } = await createCoercedDevice();

    await enterDuressPasscode();

    expect(device.runtime.getAppearance()).toBe('light');
  });

  it('keeps the lock delay', async () => {
    const { device, enterDuressPasscode } = await createCoercedDevice();

    await enterDuressPasscode();

    expect(device.services.appLock.getDelayMs()).toBe(MINUTE_MS);
  });

  it('leaves no trace of itself', async () => {
    const { device, enterDuressPasscode } = await createCoercedDevice();

    await enterDuressPasscode();

    expect(device.services.appLock.getPasscodeStatus()).toMatchObject({
      hasDuressPasscode: false,
      failureCount: 0,
    });
    expect(describeStorage(device).preferenceKeys).toEqual([
      'appearance',
      'billingStatus',
      'trial',
    ]);
  });

  it('keeps the language', async () => {
    const { device, enterDuressPasscode } = await createCoercedDevice();
    await device.runtime.setLanguageChoice('ar');

    await enterDuressPasscode();

    expect(device.runtime.getLanguageChoice()).toBe('ar');
  });

  it('offline, leaves no contact, nickname, message or earlier ID in any storage', async () => {
    const { environment, device, secrets, enterDuressPasscode } = await createCoercedDevice();
    await environment.setOnline(device, false);

    await enterDuressPasscode();

    expect(await findPlaintext(device, secrets)).toEqual([]);
    expect(secrets.filter((secret) => device.platform.databaseFile.includes(secret))).toEqual([]);
    expect(device.platform.files.listFiles()).toEqual([]);
  });

  it('writes nothing to the unencrypted preferences about its wipe', async () => {
    const { device, enterDuressPasscode } = await createCoercedDevice();
    const setItem = jest.spyOn(device.platform.preferences, 'setItem');

    await enterDuressPasscode();

    expect(setItem.mock.calls.map(([key]) => key)).not.toContain('pendingWipe');
  });

  it('is finished as an ordinary wipe after a kill if the keystore refuses its record', async () => {
    const { device, enterDuressPasscode } = await createCoercedDevice();
    device.platform.keyStore.writeSuccessor = () => Promise.reject(new Error('Write failed'));
    device.killAfterWrites(3);
    await enterDuressPasscode();

    await device.start();

    expect(device.runtime.getState()).toEqual({ phase: 'firstLaunch' });
  });

  it('purges the relay once online, and then deletes the earlier ID', async () => {
    const { environment, device, enterDuressPasscode } = await createCoercedDevice();
    await environment.setOnline(device, false);
    await enterDuressPasscode();

    await environment.setOnline(device, true);

    expect(environment.relay.state.pairings).toEqual([]);
    expect(device.platform.keyStore.pendingPurges).toBeNull();
  });

  it('works on a full disk', async () => {
    const { device, enterDuressPasscode } = await createCoercedDevice();
    device.platform.disk.setFull(true);

    await enterDuressPasscode();

    expect(await device.listContacts()).toEqual([]);
  });

  it('works on a full disk without the reserve', async () => {
    const { device, enterDuressPasscode } = await createCoercedDevice();
    await device.platform.disk.releaseReserve();
    device.platform.disk.setFull(true);

    await enterDuressPasscode();

    expect(await device.listContacts()).toEqual([]);
  });

  it('overwrites a key that cannot be deleted', async () => {
    const { device, enterDuressPasscode } = await createCoercedDevice();
    const { keyStore } = device.platform;
    const { privateKey } = keyStore;
    keyStore.deletePrivateKey = () => Promise.reject(new Error('Deletion failed'));

    await enterDuressPasscode();

    expect(device.runtime.getState().phase).toBe('ready');
    expect(keyStore.privateKey).not.toEqual(privateKey);
  });

  // The first two writes count the attempt and record the wipe.
  it.each([2, 4, 7, 10, 12, 13, 14])(
    'is finished by the next start after a kill at write %i',
    async (writeCount) => {
      const { environment, device, enterDuressPasscode } = await createCoercedDevice();
      device.killAfterWrites(writeCount);
      await enterDuressPasscode();
      expect(device.isKilled).toBe(true);

      await device.start();
      await environment.waitUntilIdle();

      expect(await device.listContacts()).toEqual([]);
      expect(await device.services.appLock.verifyPasscode(DURESS_PASSCODE)).toBe('accepted');
    },
  );

  it.each([...Array(16).keys()])('erases the old identity when write %i fails', async (index) => {
    const { device, enterDuressPasscode, secrets } = await createCoercedDevice();
    const { databaseFile, keyStore } = device.platform;
    const { privateKey } = keyStore;
    let writeIndex = 0;
    device.onWrite = () => {
      if (writeIndex++ === index) throw new Error(`Write failed: index=${index}`);
    };

    await enterDuressPasscode();

    expect(writeIndex).toBeGreaterThan(index);
    expect(keyStore.privateKey).not.toEqual(privateKey);
    expect(secrets.filter((secret) => databaseFile.includes(secret))).toEqual([]);
    expect(['ready', 'failed']).toContain(device.runtime.getState().phase);
  });

  it('is only a wrong passcode in the settings', async () => {
    const { device } = await createCoercedDevice();

    expect(await device.services.appLock.verifyPasscode(DURESS_PASSCODE)).toBe('wrong');
  });
});
