import { DELIVERED_RECEIPT_DELAY_MS } from '../../../src/services/outbox/outbox';
import { createConversation } from '../../createTestEnvironment';
import { ANSWER_TIMEOUT_MS } from '../../relay/directChannel';
import type { TestEnvironment } from '../../testEnvironment';
import { listStatuses } from '../helpers';

function countPulls({ relay }: TestEnvironment): number {
  return relay.requests.filter(({ operation }) => operation === 'envelope:pull').length;
}

describe('direct delivery', () => {
  it('delivers a message and its receipt without a pull', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    environment.relay.requests.length = 0;

    await environment.sendText(sender, recipientId, 'hello');

    expect(await recipient.listBodies(senderId)).toEqual(['hello']);
    expect(await listStatuses(sender, recipientId)).toEqual(['delivered']);
    expect(countPulls(environment)).toBe(0);
  });

  it('stores a message once when the recipient is killed between its commit and its answer', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const { relay } = environment;
    const { deviceId } = recipient;
    relay.injectFault({ operation: 'envelope:new', deviceId, effect: 'loseResponse' });
    await environment.sendText(sender, recipientId, 'hello');
    expect(await recipient.listBodies(senderId)).toEqual(['hello']);

    recipient.kill();
    await environment.advance(ANSWER_TIMEOUT_MS);
    expect(relay.getEnvelopes(deviceId)).toHaveLength(1);
    await recipient.start();
    await environment.waitUntilIdle();

    expect(await recipient.listBodies(senderId)).toEqual(['hello']);
    expect(relay.getEnvelopes(deviceId)).toEqual([]);
  });

  it('declines an envelope that it cannot commit', async () => {
    const { environment, sender, recipient, recipientId } = await createConversation();
    recipient.onStatement = (sql) => {
      if (sql.includes('INTO messages')) throw new Error('The disk is full');
    };

    await environment.sendText(sender, recipientId, 'hello');

    expect(environment.relay.getEnvelopes(recipient.deviceId)).toHaveLength(1);
    expect(recipient.taskErrors).not.toEqual([]);
  });

  it('declines while it has a backlog', async () => {
    const { environment, sender, recipient, recipientId } = await createConversation();
    const { deviceId } = recipient;
    await environment.setOnline(recipient, false);
    await environment.sendText(sender, recipientId, 'first');
    environment.relay.injectFault({ operation: 'envelope:pull', deviceId, effect: 'stall' });
    await environment.setOnline(recipient, true);

    await environment.sendText(sender, recipientId, 'second');

    expect(environment.relay.getEnvelopes(deviceId)).toHaveLength(2);
  });

  it('returns to direct delivery after an envelope had to be stored', async () => {
    const { environment, sender, recipientId } = await createConversation();
    environment.relay.injectFault({ operation: 'envelope:new', effect: 'stall' });
    await environment.sendText(sender, recipientId, 'stored');
    environment.relay.requests.length = 0;

    await environment.sendText(sender, recipientId, 'direct');

    expect(await listStatuses(sender, recipientId)).toEqual(['delivered', 'delivered']);
    expect(countPulls(environment)).toBe(0);
  });

  it('keeps the order of messages when an accepted one arrives before a stored one', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    environment.relay.injectFault({ operation: 'envelope:new', effect: 'stall' });
    await environment.setOnline(sender, false);
    await environment.sendText(sender, recipientId, 'first');
    await environment.sendText(sender, recipientId, 'second');

    await environment.setOnline(sender, true);

    expect(await recipient.listBodies(senderId)).toEqual(['first', 'second']);
  });
});

describe('a message that arrives in a visible chat', () => {
  async function receiveInVisibleChat() {
    const conversation = await createConversation();
    const { environment, sender, recipient, senderId, recipientId } = conversation;
    recipient.services.messages.setChatVisible(senderId, true);
    environment.relay.acceptedEnvelopes.length = 0;
    return { ...conversation, message: await environment.sendText(sender, recipientId, 'hello') };
  }

  it('gets one receipt if it is read immediately', async () => {
    const { environment, sender, recipient, senderId, recipientId, message } =
      await receiveInVisibleChat();

    await recipient.services.messages.markRead(senderId, [message.id]);
    await environment.advance(DELIVERED_RECEIPT_DELAY_MS);

    expect(await listStatuses(sender, recipientId)).toEqual(['read']);
    expect(environment.relay.acceptedEnvelopes).toHaveLength(2);
  });

  it('is reported as delivered if it stays unread', async () => {
    const { environment, sender, recipientId } = await receiveInVisibleChat();

    await environment.advance(DELIVERED_RECEIPT_DELAY_MS);

    expect(await listStatuses(sender, recipientId)).toEqual(['delivered']);
  });

  it('is reported as delivered if the user leaves the app immediately', async () => {
    const { environment, sender, recipient, recipientId } = await receiveInVisibleChat();

    recipient.platform.appState.setState('background');
    await environment.waitUntilIdle();

    expect(await listStatuses(sender, recipientId)).toEqual(['delivered']);
  });
});
