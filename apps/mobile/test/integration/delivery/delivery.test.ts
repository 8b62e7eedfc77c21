import { ACK_TIMEOUT_MS } from '../../../src/api/relaySocket';
import { RETRY_DELAYS_MS } from '../../../src/model/retry';
import { DAY_MS, SECOND_MS } from '../../../src/model/timer';
import { createConversation } from '../../createTestEnvironment';
import { listStatuses } from '../helpers';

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
    await environment.waitUntilIdle();
    statuses.push(...(await listStatuses(sender, recipientId)));

    expect(statuses).toEqual(['pending', 'sent', 'delivered', 'read']);
  });

  it('leaves no envelope on the relay after a conversation', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();

    await environment.sendText(sender, recipientId, 'question');
    await environment.sendText(recipient, senderId, 'answer');

    expect(environment.relay.state.envelopes).toEqual([]);
  });

  it('reports no task error during a conversation', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();

    await environment.sendText(sender, recipientId, 'question');
    await environment.sendText(recipient, senderId, 'answer');

    expect([...sender.taskErrors, ...recipient.taskErrors]).toEqual([]);
  });

  it('emits messagesChanged for a sent message before it is encrypted', async () => {
    const { environment, sender, recipientId } = await createConversation();
    const steps: string[] = [];
    sender.services.events.on('messagesChanged', () => steps.push('emitted'));
    sender.onStatement = (sql) => sql.includes('SET envelope') && steps.push('encrypted');

    await environment.sendText(sender, recipientId, 'hello');

    expect(steps.slice(0, 2)).toEqual(['emitted', 'encrypted']);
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
      ({ to }) => to === recipient.deviceId,
    );
    expect(retry).toEqual(first);
    expect(await recipient.listBodies(senderId)).toEqual(['once']);
  });

  it('reconnects and sends after the socket stops responding', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    environment.relay.makeSocketsUnresponsive(sender.deviceId);
    await environment.sendText(sender, recipientId, 'hello');

    await environment.advance(ACK_TIMEOUT_MS);
    await environment.advance(RETRY_DELAYS_MS[0]);

    expect(await recipient.listBodies(senderId)).toEqual(['hello']);
  });

  it('reconnects and sends immediately when the network changes', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    environment.relay.makeSocketsUnresponsive(sender.deviceId);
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
    expect(environment.relay.getEnvelopes(recipient.deviceId)).toHaveLength(1);

    recipient.onStatement = () => undefined;
    await environment.advance(SECOND_MS);

    expect(await recipient.listBodies(senderId)).toEqual(['hello']);
  });

  it('continues after the relay has purged envelopes', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await environment.setOnline(recipient, false);
    await environment.sendText(sender, recipientId, 'purged');
    await environment.advance(8 * DAY_MS);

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
    await environment.waitUntilIdle();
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
    await environment.waitUntilIdle();

    await sender.restart();
    await recipient.restart();
    await environment.waitUntilIdle();

    expect(await recipient.listBodies(senderId)).toEqual(['a']);
    expect(await listStatuses(sender, recipientId)).toEqual(['delivered']);
  });
});
