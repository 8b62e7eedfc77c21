import { DAY_MS, MINUTE_MS } from '../../../src/model/timer';
import { createConversation, createTestEnvironment } from '../../createTestEnvironment';
import { listStatuses, setAppState } from '../helpers';

async function createNotifiedRecipient() {
  const conversation = await createConversation('5m');
  const { environment, sender, recipient, recipientId } = conversation;
  await setAppState(environment, recipient, 'background');
  const message = await environment.sendText(sender, recipientId, 'hello');
  await recipient.platform.push.fireWake();
  await environment.waitUntilIdle();
  return { ...conversation, message, notifier: recipient.platform.notifier };
}

describe('push registration', () => {
  it('gives the gateway and the relay the same token', async () => {
    const environment = createTestEnvironment();
    const { deviceId, platform } = await environment.createDevice();

    expect(platform.push.token).toMatch(/^[0-9a-f]{64}$/);
    expect(environment.relay.state.pushTokens.get(deviceId)).toBe(platform.push.token);
  });

  it('stores no token without a push service', async () => {
    const environment = createTestEnvironment();
    const device = await environment.createDevice({ hasIdentity: false });
    device.platform.push.isAvailable = false;
    await device.runtime.createIdentity('');

    await environment.pairDevices(device, await environment.createDevice());

    expect(environment.relay.state.pushTokens.has(device.deviceId)).toBe(false);
  });
});

describe('a push token that has expired on the relay', () => {
  async function createIdleDevice() {
    const environment = createTestEnvironment();
    const device = await environment.createDevice();
    await environment.advance(7 * DAY_MS);
    const peer = await environment.createDevice();
    const getRelayToken = () => environment.relay.state.pushTokens.get(device.deviceId);
    expect(getRelayToken()).toBeUndefined();
    return { environment, device, peer, getRelayToken };
  }

  it('is registered again when the device creates a code', async () => {
    const { environment, device, getRelayToken } = await createIdleDevice();

    await device.services.pairing.createCode('Kite');
    await environment.waitUntilIdle();

    expect(getRelayToken()).toBe(device.platform.push.token);
  });

  it('is registered again when the device claims a code', async () => {
    const { environment, device, peer, getRelayToken } = await createIdleDevice();

    await environment.pairDevices(peer, device);

    expect(getRelayToken()).toBe(device.platform.push.token);
  });
});

describe('a wake', () => {
  it('shows a notification for a new message', async () => {
    const { notifier } = await createNotifiedRecipient();

    expect(notifier.isShowing).toBe(true);
  });

  it('sends the delivered receipt', async () => {
    const { sender, recipientId } = await createNotifiedRecipient();

    expect(await listStatuses(sender, recipientId)).toEqual(['delivered']);
  });

  it('closes the socket afterwards', async () => {
    const { environment, recipient } = await createNotifiedRecipient();

    expect(environment.relay.hasSocket(recipient.deviceId)).toBe(false);
  });

  it('works in a process that has just started in the background', async () => {
    const { environment, sender, recipient, recipientId } = await createConversation();
    recipient.kill();
    recipient.platform.appState.setState('background');
    await environment.sendText(sender, recipientId, 'hello');
    await recipient.start();

    await recipient.platform.push.fireWake();

    expect(recipient.platform.notifier.isShowing).toBe(true);
  });

  it('shows nothing for a message that the same pull deletes', async () => {
    const { environment, sender, recipient, recipientId } = await createConversation();
    const showNewMessage = jest.spyOn(recipient.platform.notifier, 'showNewMessage');
    await setAppState(environment, recipient, 'background');
    await sender.services.messages.deleteForBoth(
      await environment.sendText(sender, recipientId, 'a'),
    );
    await environment.waitUntilIdle();

    await recipient.platform.push.fireWake();

    expect(environment.relay.getEnvelopes(recipient.deviceId)).toEqual([]);
    expect(showNewMessage).not.toHaveBeenCalled();
  });

  it('ends and disconnects when the relay does not respond', async () => {
    const { environment, recipient } = await createConversation();
    await setAppState(environment, recipient, 'background');
    environment.relay.injectFault({ operation: 'envelope:pull', effect: 'stall' });

    const wake = recipient.platform.push.fireWake();
    await environment.advance(MINUTE_MS / 2);
    await wake;

    expect(environment.relay.hasSocket(recipient.deviceId)).toBe(false);
  });
});

describe('the notification', () => {
  it('is cancelled when the only unread message expires', async () => {
    const { environment, recipient, senderId, notifier } = await createNotifiedRecipient();

    await environment.advance(5 * MINUTE_MS);

    expect(notifier.isShowing).toBe(false);
    expect((await recipient.getContact(senderId)).unreadCount).toBe(0);
  });

  it('is cancelled when the only unread message is deleted by its sender', async () => {
    const { environment, sender, recipient, message, notifier } = await createNotifiedRecipient();
    await sender.services.messages.deleteForBoth(message);
    await environment.waitUntilIdle();

    await recipient.platform.push.fireWake();

    expect(notifier.isShowing).toBe(false);
  });

  it('times out at the latest deadline of the unread messages', async () => {
    const { environment, sender, recipient, recipientId } = await createNotifiedRecipient();
    const showNewMessage = jest.spyOn(recipient.platform.notifier, 'showNewMessage');
    await environment.advance(MINUTE_MS);
    await environment.sendText(sender, recipientId, 'later');

    await recipient.platform.push.fireWake();

    expect(showNewMessage).toHaveBeenLastCalledWith(5 * MINUTE_MS);
  });

  it('is cancelled when the app is opened', async () => {
    const { environment, recipient, notifier } = await createNotifiedRecipient();

    await setAppState(environment, recipient, 'active');

    expect(notifier.isShowing).toBe(false);
  });
});
