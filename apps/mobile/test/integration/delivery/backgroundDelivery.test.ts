import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../src/model/timer';
import { createConversation, createTestEnvironment } from '../../createTestEnvironment';
import { listStatuses, setAppState } from '../helpers';

/** The recipient has chosen `mode` and left the app. Messages last 5 minutes. */
async function createBackgroundRecipient(mode) {
  const conversation = await createConversation('5m');
  const { environment, recipient } = conversation;
  await recipient.services.delivery.chooseMode(mode);
  await setAppState(environment, recipient, 'background');
  const { background, notifier, push } = recipient.platform;
  const { relay } = environment;
  return {
    ...conversation,
    service: background.foregroundService,
    notifier,
    push,
    isConnected: () => relay.hasSocket(recipient.deviceId),
    sendMessage: () => environment.sendText(conversation.sender, conversation.recipientId, 'hello'),
    /** Fires a wake and advances past its timeout in steps of one second. */
    async runWake() {
      const wake = push.fireWake();
      for (let second = 0; second <= 20; second += 1) await environment.advance(SECOND_MS);
      await wake;
    },
  };
}

describe('the delivery mode', () => {
  it('is periodic until the user chooses', async () => {
    const { delivery } = (await createTestEnvironment().createDevice()).services;

    expect([delivery.getMode(), delivery.hasChosenMode()]).toEqual(['periodic', false]);
  });

  it('survives a restart', async () => {
    const device = await createTestEnvironment().createDevice();
    await device.services.delivery.chooseMode('whenOpen');

    await device.restart();

    expect(device.services.delivery.getMode()).toBe('whenOpen');
  });

  it.each([
    ['instant', ['notifications']],
    ['periodic', ['notifications']],
    ['whenOpen', []],
  ] as const)('%s requests the permissions %j', async (mode, expectedRequests) => {
    const device = await createTestEnvironment().createDevice();

    await device.services.delivery.chooseMode(mode);

    expect(device.platform.permissions.requests).toEqual(expectedRequests);
  });

  it('cannot be instant without a foreground service', async () => {
    const device = await createTestEnvironment().createDevice();
    device.platform.background.foregroundService = null;

    await device.restart();

    expect(device.services.delivery.modes).toEqual(['periodic', 'whenOpen']);
  });
});

describe('periodic delivery', () => {
  it.each([
    { operation: 'POST /auth/nonce', effect: 'disconnect' },
    { operation: 'POST /auth/nonce', effect: 'stall' },
    { operation: 'envelope:pull', effect: 'disconnect' },
    { operation: 'envelope:pull', effect: 'refuse', code: 'rate_limited' },
  ] as const)('notifies after one $effect of $operation', async (fault) => {
    const { environment, notifier, sendMessage, runWake } =
      await createBackgroundRecipient('periodic');
    await sendMessage();
    environment.relay.injectFault(fault);

    await runWake();

    expect(notifier.isShowing).toBe(true);
  });

  it('notifies when the network returns during the wake', async () => {
    const { environment, recipient, notifier, push, sendMessage } =
      await createBackgroundRecipient('periodic');
    await environment.setOnline(recipient, false);
    await sendMessage();
    const wake = push.fireWake();
    await environment.advance(5 * SECOND_MS);

    await environment.setOnline(recipient, true);
    await wake;

    expect(notifier.isShowing).toBe(true);
  });

  it('removes an expired message and its notification in an offline wake', async () => {
    const { environment, recipient, notifier, sendMessage, runWake } =
      await createBackgroundRecipient('periodic');
    await sendMessage();
    await runWake();
    await environment.setOnline(recipient, false);
    // A sleeping phone fires no timer.
    recipient.platform.clock.shiftWallClock(15 * MINUTE_MS);

    await runWake();

    expect(recipient.platform.databaseFile.includes('hello')).toBe(false);
    expect(notifier.isShowing).toBe(false);
  });
});

describe('instant delivery', () => {
  it('notifies without a wake', async () => {
    const { environment, notifier, sendMessage } = await createBackgroundRecipient('instant');
    await environment.advance(MINUTE_MS);

    await sendMessage();

    expect(notifier.isShowing).toBe(true);
  });

  it('sends the receipt without a wake', async () => {
    const { environment, sender, recipientId, sendMessage } =
      await createBackgroundRecipient('instant');
    await environment.advance(MINUTE_MS);

    await sendMessage();

    expect(await listStatuses(sender, recipientId)).toEqual(['delivered']);
  });

  it('notifies after the phone has slept, which pauses its monotonic clock', async () => {
    const { environment, sender, recipient, notifier, sendMessage } =
      await createBackgroundRecipient('instant');
    environment.clock.advance(MINUTE_MS);
    sender.platform.clock.advance(MINUTE_MS);
    recipient.platform.clock.shiftWallClock(MINUTE_MS);

    await sendMessage();

    expect(notifier.isShowing).toBe(true);
  });

  it('reconnects in the background when the network returns', async () => {
    const { environment, recipient, notifier, sendMessage } =
      await createBackgroundRecipient('instant');
    await environment.setOnline(recipient, false);
    await sendMessage();

    await environment.setOnline(recipient, true);

    expect(notifier.isShowing).toBe(true);
  });

  it('falls back to wakes while Android refuses to restart the service', async () => {
    const { recipient, notifier, isConnected, sendMessage, runWake } =
      await createBackgroundRecipient('instant');
    await recipient.restart();
    await sendMessage();

    await runWake();

    expect(notifier.isShowing).toBe(true);
    expect(isConnected()).toBe(false);
  });

  it('restarts the service in a wake once the battery exemption allows it', async () => {
    const { recipient, service, isConnected, runWake } = await createBackgroundRecipient('instant');
    await recipient.restart();
    await runWake();
    service.hasBatteryExemption = true;

    await runWake();

    expect(service.isRunning).toBe(true);
    expect(isConnected()).toBe(true);
  });

  it('stops the service and closes the socket when another mode is chosen', async () => {
    const { environment, recipient, service, isConnected } =
      await createBackgroundRecipient('instant');

    await recipient.services.delivery.chooseMode('periodic');
    await environment.waitUntilIdle();

    expect(service.isRunning).toBe(false);
    expect(isConnected()).toBe(false);
  });

  it('stops the service in a wipe', async () => {
    const { recipient, service } = await createBackgroundRecipient('instant');

    await recipient.runtime.wipeIdentity();

    expect(service.isRunning).toBe(false);
  });
});

describe('delivery only when open', () => {
  it('does not contact the relay in a wake', async () => {
    const { environment, sendMessage, runWake } = await createBackgroundRecipient('whenOpen');
    await sendMessage();
    const expectedCount = environment.relay.requests.length;

    await runWake();

    expect(environment.relay.requests).toHaveLength(expectedCount);
  });

  it('deletes expired messages in a wake, without the relay', async () => {
    const { environment, recipient, push, sendMessage } =
      await createBackgroundRecipient('whenOpen');
    await setAppState(environment, recipient, 'active');
    await sendMessage();
    await setAppState(environment, recipient, 'background');
    recipient.platform.clock.shiftWallClock(15 * MINUTE_MS);
    const expectedCount = environment.relay.requests.length;

    await push.fireWake();
    await environment.waitUntilIdle();

    expect(recipient.platform.databaseFile.includes('hello')).toBe(false);
    expect(environment.relay.requests).toHaveLength(expectedCount);
  });
});

describe('a 1-day pairing on a phone whose date is 2 days later', () => {
  async function moveDatePastDeadline(mode) {
    const conversation = await createBackgroundRecipient(mode);
    const { environment, recipient, senderId } = conversation;
    await recipient.services.contacts.setLocalName(senderId, 'Local name');
    await recipient.services.contacts.setPairingLifetime(senderId, '1d');
    await environment.advance(MINUTE_MS);
    recipient.platform.clock.shiftWallClock(2 * DAY_MS);
    const isStored = () => recipient.platform.databaseFile.includes('Local name');
    return { ...conversation, isStored };
  }

  it('is deleted by a wake that does not contact the relay', async () => {
    const { runWake, isStored } = await moveDatePastDeadline('whenOpen');

    await runWake();

    expect(isStored()).toBe(false);
  });

  it('is deleted by a wake that cannot reach the relay', async () => {
    const { environment, runWake, isStored } = await moveDatePastDeadline('periodic');
    environment.relay.setReachable(false);

    await runWake();

    expect(isStored()).toBe(false);
  });

  it.each(['periodic', 'instant'])('survives a %s wake that corrects the date', async (mode) => {
    const { runWake, isStored } = await moveDatePastDeadline(mode);

    await runWake();

    expect(isStored()).toBe(true);
  });
});
