import { DAY_MS, SECOND_MS } from '../../src/model/timer';
import { createConversation } from '../createTestEnvironment';
import { STALL_PAIRING_CHECKS } from './helpers';
import { writeTemporaryFile } from '../fakes/mediaFakes';
import { sendFile } from './mediaActions';
import { describeStorage, findPlaintext } from './storageInspection';

const ERASED_STORAGE = { privateKey: null, database: null, files: [], preferenceKeys: ['trial'] };

/** The first test of "a failing wipe" keeps this equal to the number of writes. */
const WIPE_WRITE_COUNT = 13;
const WRITE_INDEXES = [...Array(WIPE_WRITE_COUNT).keys()];

async function createDeviceWithData() {
  const conversation = await createConversation('1d');
  const { environment, sender, recipientId } = conversation;
  await environment.sendText(sender, recipientId, 'hello');
  await sendFile(conversation, { bytes: Uint8Array.of(1, 2, 3) });
  await sender.runtime.setAppearance('dark');
  await writeTemporaryFile(sender.platform.files, Uint8Array.of(1));
  return conversation;
}

function failWrites(device, shouldFail: (methodName: string, writeIndex: number) => boolean) {
  let writeIndex = 0;
  device.onWrite = (methodName) => {
    if (shouldFail(methodName, writeIndex++)) throw new Error(`Write failed: ${methodName}`);
  };
}

/** The recipient is offline, so the request waits on the relay. */
async function createUnconfirmedDeletion() {
  const conversation = await createConversation('1d');
  const { environment, sender, recipient, recipientId } = conversation;
  const message = await environment.sendText(sender, recipientId, 'regret');
  await environment.setOnline(recipient, false);
  await sender.services.messages.deleteForBoth(message);
  await environment.waitUntilIdle();
  return conversation;
}

describe('wipe', () => {
  it('erases everything but the trial date', async () => {
    const { environment, sender } = await createDeviceWithData();

    await sender.runtime.wipeIdentity();
    await environment.advance(DAY_MS);

    expect(sender.runtime.getState()).toEqual({ phase: 'firstLaunch' });
    expect(describeStorage(sender)).toEqual(ERASED_STORAGE);
  });

  it('cancels the notification', async () => {
    const { sender } = await createDeviceWithData();
    sender.platform.notifier.isShowing = true;

    await sender.runtime.wipeIdentity();

    expect(sender.platform.notifier.isShowing).toBe(false);
  });

  it('removes the enrollment of the app lock', async () => {
    const { sender } = await createDeviceWithData();
    await sender.services.appLock.setDelayMs(0);

    await sender.runtime.wipeIdentity();

    expect(sender.platform.authenticator.isEnrolled).toBe(false);
  });

  it("returns to the phone's language", async () => {
    const { sender } = await createUsedDevice();
    await sender.runtime.setLanguageChoice('ar');

    await sender.runtime.wipeIdentity();

    expect(sender.runtime.getLanguageChoice()).toBe('system');
  });

  it('makes the relay refuse messages to the old identity', async () => {
    const { environment, sender, recipient, senderId } = await createDeviceWithData();
    const { deviceId } = sender;
    environment.relay.injectFault(STALL_PAIRING_CHECKS);
    await sender.runtime.wipeIdentity();
    await environment.waitUntilIdle();

    await environment.sendText(recipient, senderId, 'anyone there?');

    expect(environment.relay.getEnvelopes(deviceId)).toEqual([]);
    expect((await recipient.getContact(senderId)).hasEnded).toBe(true);
  });

  it('purges the relay after a restart if it was done offline', async () => {
    const { environment, sender } = await createDeviceWithData();
    await environment.setOnline(sender, false);
    await sender.runtime.wipeIdentity();
    await sender.restart();

    await environment.setOnline(sender, true);

    expect(environment.relay.state.pairings).toEqual([]);
    expect(sender.platform.keyStore.pendingPurges).toBeNull();
  });

  it('retries a purge that the relay refused', async () => {
    const { environment, sender } = await createDeviceWithData();
    const { relay } = environment;
    relay.injectFault({ operation: 'DELETE /device', effect: 'refuse', code: 'unavailable' });

    await sender.runtime.wipeIdentity();
    await environment.advance(SECOND_MS);

    expect(relay.state.pairings).toEqual([]);
  });

  it('does not wait for a stalled request', async () => {
    const { environment, sender, recipientId } = await createDeviceWithData();
    environment.relay.injectFault({ operation: 'envelope:send', effect: 'stall' });
    await environment.sendText(sender, recipientId, 'stalled');

    await sender.runtime.wipeIdentity();

    expect(sender.runtime.getState()).toEqual({ phase: 'firstLaunch' });
  });

  it('reports a pending purge until the relay has accepted it', async () => {
    const { environment, sender } = await createDeviceWithData();
    await environment.setOnline(sender, false);
    await sender.runtime.wipeIdentity();
    await sender.restart();
    await environment.waitUntilIdle();
    expect(sender.runtime.hasPendingPurges()).toBe(true);

    await environment.setOnline(sender, true);

    expect(sender.runtime.hasPendingPurges()).toBe(false);
  });

  it('keeps the ID of a pending purge out of plaintext storage', async () => {
    const { environment, sender } = await createDeviceWithData();
    const { deviceId } = sender;
    await environment.setOnline(sender, false);

    await sender.runtime.wipeIdentity();

    expect(await findPlaintext(sender, [deviceId])).toEqual([]);
  });

  it('purges every identity that was wiped offline', async () => {
    const { environment, sender, recipient } = await createDeviceWithData();
    const { relay } = environment;
    const fault = { operation: 'DELETE /device', effect: 'refuse', code: 'unavailable' } as const;
    relay.injectFault({ ...fault, count: Infinity });
    await sender.runtime.wipeIdentity();
    await sender.runtime.createIdentity('');
    await environment.pairDevices(sender, recipient);
    await sender.runtime.wipeIdentity();
    sender.kill();
    relay.clearFaults();

    await sender.start();
    await environment.waitUntilIdle();

    expect(relay.state.pairings).toEqual([]);
  });
});

describe('a wipe with unconfirmed deletion requests', () => {
  it('leaves the request for the peer', async () => {
    const { environment, sender, recipient, senderId } = await createUnconfirmedDeletion();

    await sender.runtime.wipeIdentity();
    await environment.waitUntilIdle();
    await environment.setOnline(recipient, true);

    expect(await recipient.listBodies(senderId)).toEqual([]);
  });

  it('leaves no other envelope on the relay', async () => {
    const { environment, sender, recipient, recipientId } = await createUnconfirmedDeletion();
    await environment.sendText(sender, recipientId, 'undelivered');

    await sender.runtime.wipeIdentity();
    await environment.waitUntilIdle();

    expect(environment.relay.getEnvelopes(recipient.deviceId)).toHaveLength(1);
  });

  it('leaves the request of a removed contact', async () => {
    const { environment, sender, recipient, recipientId } = await createUnconfirmedDeletion();
    await sender.services.contacts.removeContact(recipientId);
    await environment.waitUntilIdle();

    await sender.runtime.wipeIdentity();
    await environment.waitUntilIdle();

    expect(environment.relay.getEnvelopes(recipient.deviceId)).toHaveLength(1);
  });

  it('leaves the request when a later start has to delete the key', async () => {
    const { environment, sender, recipient } = await createUnconfirmedDeletion();
    failWrites(sender, (methodName) => methodName === 'deletePrivateKey');
    await sender.runtime.wipeIdentity();
    await environment.waitUntilIdle();
    failWrites(sender, () => false);

    await sender.restart();
    await environment.waitUntilIdle();

    expect(environment.relay.getEnvelopes(recipient.deviceId)).toHaveLength(1);
  });

  it('counts the requests that stay and those that cannot be sent', async () => {
    const { environment, sender, recipientId } = await createUnconfirmedDeletion();
    const message = await environment.sendText(sender, recipientId, 'another');
    await environment.setOnline(sender, false);
    await sender.services.messages.deleteForBoth(message);

    const counts = await sender.services.messages.countDeletionRequests();

    expect(counts).toEqual({ keptCount: 1, lostCount: 1 });
  });

  it('stops counting a request once the peer has confirmed it', async () => {
    const { environment, sender, recipient } = await createUnconfirmedDeletion();

    await environment.setOnline(recipient, true);

    expect((await sender.services.messages.countDeletionRequests()).keptCount).toBe(0);
  });
});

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
