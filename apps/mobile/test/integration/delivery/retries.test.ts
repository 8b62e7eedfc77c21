import { RETRY_DELAYS_MS } from '../../../src/model/retry';
import { SECOND_MS } from '../../../src/model/timer';
import { createConversation } from '../../createTestEnvironment';
import { exhaustRetries, listStatuses, REFUSE_SENDS } from '../helpers';

describe('retries', () => {
  it('retries a refused message after 2, 4, 8, 16 and 32 seconds', async () => {
    const { environment, sender, recipientId } = await createConversation();
    const { relay } = environment;
    relay.injectFault(REFUSE_SENDS);
    await environment.sendText(sender, recipientId, 'hello');

    const retrySeconds = [];
    for (let second = 1; second <= 70; second += 1) {
      relay.requests.length = 0;
      await environment.advance(SECOND_MS);
      if (relay.requests.some(({ operation }) => operation === 'envelope:send')) {
        retrySeconds.push(second);
      }
    }

    expect(retrySeconds).toEqual([2, 6, 14, 30, 62]);
    expect(await listStatuses(sender, recipientId)).toEqual(['failed']);
  });

  it('fails a message after five retries while the relay is unreachable', async () => {
    const { environment, sender, recipientId } = await createConversation();
    environment.relay.setReachable(false);
    await environment.sendText(sender, recipientId, 'hello');

    const statuses = [];
    for (const delayMs of RETRY_DELAYS_MS) {
      await environment.advance(delayMs);
      statuses.push(...(await listStatuses(sender, recipientId)));
    }

    expect(statuses).toEqual(['pending', 'pending', 'pending', 'pending', 'failed']);
  });

  it('uses no retry without a network', async () => {
    const { environment, sender, recipientId } = await createConversation();
    await environment.setOnline(sender, false);
    await environment.sendText(sender, recipientId, 'hello');

    await exhaustRetries(environment);
    await exhaustRetries(environment);

    expect(await listStatuses(sender, recipientId)).toEqual(['pending']);
  });

  it('sends a new message after one that waits for a retry', async () => {
    const { environment, sender, recipient, recipientId } = await createConversation();
    environment.relay.injectFault({ ...REFUSE_SENDS, count: 1 });
    const first = await environment.sendText(sender, recipientId, 'one');

    const second = await environment.sendText(sender, recipientId, 'two');

    const envelopes = environment.relay.acceptedEnvelopes.filter(
      ({ to }) => to === recipient.deviceId,
    );
    expect(envelopes.map(({ sentAt }) => sentAt)).toEqual([first.sentAt, second.sentAt]);
  });

  it('delivers a failed message after a manual resend', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    environment.relay.injectFault(REFUSE_SENDS);
    const message = await environment.sendText(sender, recipientId, 'hello');
    await exhaustRetries(environment);
    environment.relay.clearFaults();

    await sender.services.messages.resend(message);
    await environment.waitUntilIdle();

    expect(await recipient.listBodies(senderId)).toEqual(['hello']);
  });

  it('keeps a control message through all retries until the next connection', async () => {
    const { environment, sender, recipient, recipientId } = await createConversation();
    environment.relay.injectFault({ ...REFUSE_SENDS, deviceId: recipient.deviceId });
    await environment.sendText(sender, recipientId, 'hello');
    await exhaustRetries(environment);
    environment.relay.clearFaults();

    await environment.setOnline(recipient, true);

    expect(await listStatuses(sender, recipientId)).toEqual(['delivered']);
  });

  it('keeps retrying a control message on the same connection', async () => {
    const { environment, sender, recipient, recipientId } = await createConversation();
    environment.relay.injectFault({ ...REFUSE_SENDS, deviceId: recipient.deviceId });
    await environment.sendText(sender, recipientId, 'hello');
    await exhaustRetries(environment);
    environment.relay.clearFaults();

    await environment.advance(32 * SECOND_MS);

    expect(await listStatuses(sender, recipientId)).toEqual(['delivered']);
  });

  it('keeps one copy, in the same order on both devices, after a redundant resend', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const { relay } = environment;
    await environment.setOnline(recipient, false);
    relay.injectFault({ operation: 'envelope:send', effect: 'loseResponse' });
    const message = await environment.sendText(sender, recipientId, 'resent');
    relay.setReachable(false);
    await exhaustRetries(environment);
    relay.setReachable(true);

    await environment.sendText(sender, recipientId, 'other');
    await sender.services.messages.resend(message);
    await environment.waitUntilIdle();
    await environment.setOnline(recipient, true);

    expect(await sender.listBodies(recipientId)).toEqual(['other', 'resent']);
    expect(await recipient.listBodies(senderId)).toEqual(['other', 'resent']);
  });

  it('marks a failed message delivered when a late receipt arrives', async () => {
    const { environment, sender, recipient, recipientId } = await createConversation();
    await environment.setOnline(recipient, false);
    environment.relay.injectFault({ operation: 'envelope:send', effect: 'loseResponse' });
    await environment.sendText(sender, recipientId, 'hello');
    environment.relay.setReachable(false);
    await exhaustRetries(environment);

    environment.relay.setReachable(true);
    await environment.setOnline(recipient, true);
    await environment.setOnline(sender, true);

    expect(await listStatuses(sender, recipientId)).toEqual(['delivered']);
  });
});
