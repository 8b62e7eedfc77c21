import { RETRY_DELAYS_MS } from '../../src/model/retry';
import { HOUR_MS, SECOND_MS } from '../../src/model/timer';
import { ACK_TIMEOUT_MS } from '../../src/api/relaySocket';
import { createConversation } from '../createTestEnvironment';

async function listStatuses(device, contactId) {
  return (await device.listMessages(contactId)).map((message) => message.status);
}

async function exhaustRetries(environment) {
  for (const delayMs of RETRY_DELAYS_MS) await environment.advance(delayMs);
}

const REFUSE_SENDS = {
  operation: 'envelope:send',
  effect: 'refuse',
  code: 'rate_limited',
  count: Infinity,
} as const;

describe('delivery', () => {
  it('moves a message through pending, sent, delivered and read', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await environment.setOnline(sender, false);
    await environment.setOnline(recipient, false);
    const { id } = await environment.sendText(sender, recipientId, 'hello');
    const statuses = await listStatuses(sender, recipientId);

    await environment.setOnline(sender, true);
    statuses.push(...(await listStatuses(sender, recipientId)));
    await environment.setOnline(recipient, true);
    statuses.push(...(await listStatuses(sender, recipientId)));
    await recipient.services.messages.markRead(senderId, [id]);
    await environment.settle();
    statuses.push(...(await listStatuses(sender, recipientId)));

    expect(statuses).toEqual(['pending', 'sent', 'delivered', 'read']);
  });

  it('leaves nothing on the relay and no task error after a conversation', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await environment.sendText(sender, recipientId, 'question');
    await environment.sendText(recipient, senderId, 'answer');

    expect(environment.relay.state.envelopes).toEqual([]);
    expect([...sender.taskErrors, ...recipient.taskErrors]).toEqual([]);
  });

  it('announces a sent message before it is encrypted', async () => {
    const { environment, sender, recipientId } = await createConversation();
    const steps: string[] = [];
    sender.services.events.on('messagesChanged', () => steps.push('announced'));
    sender.onStatement = (sql) => sql.includes('SET envelope') && steps.push('encrypted');

    await environment.sendText(sender, recipientId, 'hello');

    expect(steps.slice(0, 2)).toEqual(['announced', 'encrypted']);
  });

  it('delivers messages queued offline once and in order after a restart', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await environment.setOnline(sender, false);
    await environment.sendText(sender, recipientId, 'one');
    await environment.sendText(sender, recipientId, 'two');

    await sender.restart();
    await environment.setOnline(sender, true);

    expect(await recipient.listBodies(senderId)).toEqual(['one', 'two']);
  });

  it('sends later messages without waiting for an acknowledgment', async () => {
    const { environment, sender, recipientId } = await createConversation();
    environment.relay.injectFault({ operation: 'envelope:send', effect: 'loseResponse' });

    await environment.sendText(sender, recipientId, 'one');
    await environment.sendText(sender, recipientId, 'two');

    expect(await listStatuses(sender, recipientId)).toEqual(['delivered', 'delivered']);
  });

  it('stores one message when an acknowledgment is lost', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    environment.relay.injectFault({ operation: 'envelope:send', effect: 'loseResponse' });
    await environment.sendText(sender, recipientId, 'once');

    await environment.advance(ACK_TIMEOUT_MS);
    await environment.advance(RETRY_DELAYS_MS[0]);

    const [first, retry] = environment.relay.acceptedEnvelopes.filter(
      ({ to }) => to === recipientId,
    );
    expect(retry).toEqual(first);
    expect(await recipient.listBodies(senderId)).toEqual(['once']);
  });

  it('reconnects and sends after the socket stops responding', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    environment.relay.makeSocketsUnresponsive(senderId);
    await environment.sendText(sender, recipientId, 'hello');

    await environment.advance(ACK_TIMEOUT_MS);
    await environment.advance(RETRY_DELAYS_MS[0]);

    expect(await recipient.listBodies(senderId)).toEqual(['hello']);
  });

  it('reconnects and sends at once when the network changes', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    environment.relay.makeSocketsUnresponsive(senderId);
    await environment.sendText(sender, recipientId, 'hello');

    await environment.setOnline(sender, true);

    expect(await recipient.listBodies(senderId)).toEqual(['hello']);
  });

  it('keeps an envelope on the relay until it can be stored', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    recipient.onStatement = (sql) => {
      if (sql === 'COMMIT') throw new Error('disk I/O error');
    };
    await environment.sendText(sender, recipientId, 'hello');
    expect(environment.relay.getEnvelopes(recipientId)).toHaveLength(1);

    recipient.onStatement = () => undefined;
    await environment.advance(SECOND_MS);

    expect(await recipient.listBodies(senderId)).toEqual(['hello']);
  });

  it('continues after the relay has purged envelopes', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await environment.setOnline(recipient, false);
    await environment.sendText(sender, recipientId, 'purged');
    await environment.advance(8 * 24 * HOUR_MS);

    await sender.services.subscription.subscribe();
    await environment.sendText(sender, recipientId, 'later');
    await environment.setOnline(recipient, true);

    expect(await recipient.listBodies(senderId)).toEqual(['later']);
  });

  it('receives a backlog in order, with batched receipts', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const bodies = Array.from({ length: 250 }, (_, index) => `message ${index}`);
    await environment.setOnline(recipient, false);
    for (const body of bodies) {
      await sender.services.messages.sendText({ contactId: recipientId, body, replyToId: null });
    }
    await environment.settle();
    const envelopeCount = environment.relay.acceptedEnvelopes.length;

    await environment.setOnline(recipient, true);

    expect(await recipient.listBodies(senderId)).toEqual(bodies);
    expect(environment.relay.acceptedEnvelopes.length - envelopeCount).toBeLessThan(10);
  });

  it.each([0, 1, 2, 3])('delivers once if both are killed after %i writes', async (writeCount) => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await sender.services.messages.sendText({ contactId: recipientId, body: 'a', replyToId: null });
    sender.killAfterWrites(writeCount);
    recipient.killAfterWrites(writeCount);
    await environment.settle();

    await sender.restart();
    await recipient.restart();
    await environment.settle();

    expect(await recipient.listBodies(senderId)).toEqual(['a']);
    expect(await listStatuses(sender, recipientId)).toEqual(['delivered']);
  });
});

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

  it('does not let a new message overtake one that waits for a retry', async () => {
    const { environment, sender, recipientId } = await createConversation();
    environment.relay.injectFault({ ...REFUSE_SENDS, count: 1 });
    const first = await environment.sendText(sender, recipientId, 'one');

    const second = await environment.sendText(sender, recipientId, 'two');

    const envelopes = environment.relay.acceptedEnvelopes.filter(({ to }) => to === recipientId);
    expect(envelopes.map(({ sentAt }) => sentAt)).toEqual([first.sentAt, second.sentAt]);
  });

  it('delivers a failed message after a manual resend', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    environment.relay.injectFault(REFUSE_SENDS);
    const message = await environment.sendText(sender, recipientId, 'hello');
    await exhaustRetries(environment);
    environment.relay.clearFaults();

    await sender.services.messages.resend(message);
    await environment.settle();

    expect(await recipient.listBodies(senderId)).toEqual(['hello']);
  });

  it('keeps a control message through all retries until the next connection', async () => {
    const { environment, sender, recipient, recipientId } = await createConversation();
    environment.relay.injectFault({ ...REFUSE_SENDS, deviceId: recipientId });
    await environment.sendText(sender, recipientId, 'hello');
    await exhaustRetries(environment);
    environment.relay.clearFaults();

    await environment.setOnline(recipient, true);

    expect(await listStatuses(sender, recipientId)).toEqual(['delivered']);
  });
});

describe('connection status', () => {
  it('is offline while the relay is unreachable', async () => {
    const { environment, sender } = await createConversation();
    environment.relay.setReachable(false);
    await environment.settle();

    expect(sender.services.connection.getStatus()).toBe('offline');
  });

  it('is never offline during a return to the foreground', async () => {
    const { environment, sender } = await createConversation();
    const statuses: string[] = [];
    sender.services.events.on('connectionChanged', (status) => statuses.push(status));

    sender.platform.appState.setState('background');
    await environment.settle();
    sender.platform.appState.setState('active');
    await environment.settle();

    expect(statuses).toEqual(['connecting', 'online']);
  });

  it('sends what is queued before it disconnects in the background', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await sender.services.messages.sendText({ contactId: recipientId, body: 'a', replyToId: null });

    sender.platform.appState.setState('background');
    await environment.settle();

    expect(await recipient.listBodies(senderId)).toEqual(['a']);
    expect(environment.relay.hasSocket(senderId)).toBe(false);
  });
});
