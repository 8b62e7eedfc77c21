import { DAY_MS, SECOND_MS } from '../../../src/model/timer';
import { STALL_PAIRING_CHECKS } from '../helpers';
import { describeStorage, findPlaintext } from '../storageInspection';
import { ERASED_STORAGE, createDeviceWithData } from './wipeFixtures';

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
    const { sender } = await createDeviceWithData();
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
