import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/model/timer';
import { createConversation } from '../../createTestEnvironment';
import { listStatuses, reverseQueue, setAppState } from '../helpers';
import { getMessage } from '../mediaActions';
import { createLongConversation } from './createLongConversation';

const LONG_TEXT = 'word '.repeat(700).trim();

async function receiveTexts(bodies: string[], timer?) {
  const conversation = await createConversation(timer);
  const { environment, sender, recipient, senderId, recipientId } = conversation;
  for (const body of bodies) await environment.sendText(sender, recipientId, body);
  const [key] = await recipient.listMessages(senderId);
  return {
    ...conversation,
    key,
    messages: recipient.services.messages,
    listCopies: async () => [
      ...(await sender.listBodies(recipientId)),
      ...(await recipient.listBodies(senderId)),
    ],
  };
}

describe('revealing', () => {
  it('counts the limit in UTF-8 bytes', async () => {
    const { recipient, senderId, messages } = await receiveTexts(['é'.repeat(200), 'a']);

    await messages.revealNext(senderId);

    expect(await listStatuses(recipient, senderId)).toEqual(['read', 'delivered']);
  });

  it('returns a long message without opening it', async () => {
    const { recipient, senderId, messages, key } = await receiveTexts([LONG_TEXT, 'a']);

    expect(await messages.revealNext(senderId)).toMatchObject({ id: key.id });
    expect(await listStatuses(recipient, senderId)).toEqual(['delivered', 'delivered']);
  });

  it('does nothing in the background', async () => {
    const { environment, recipient, senderId, messages } = await receiveTexts(['a']);
    await setAppState(environment, recipient, 'background');

    await messages.revealNewest(senderId);

    expect(await listStatuses(recipient, senderId)).toEqual(['delivered']);
  });

  it('leaves an arrival masked while running countdowns fill the limit', async () => {
    const { environment, sender, recipient, senderId, recipientId, messages } = await receiveTexts([
      'a'.repeat(400),
    ]);
    await messages.revealNewest(senderId);
    await environment.sendText(sender, recipientId, 'b');

    await messages.revealNewest(senderId);

    expect(await listStatuses(recipient, senderId)).toEqual(['read', 'delivered']);
  });
});

describe('an opened long message', () => {
  it('is read for the sender, without a countdown', async () => {
    const { environment, sender, recipientId, messages, key } = await receiveTexts([LONG_TEXT]);

    await messages.saveProgress(key, 0.5);
    await messages.markClosed(key);
    await environment.advance(MINUTE_MS);

    expect(await sender.listMessages(recipientId)).toMatchObject([
      { status: 'read', readAt: null },
    ]);
  });

  it('is not quoted until it is finished', async () => {
    const { environment, recipient, senderId, messages, key } = await receiveTexts([LONG_TEXT]);
    await messages.saveProgress(key, 0.5);

    const reply = await environment.sendText(recipient, senderId, 'reply', key.id);

    expect(reply.quote.body).toBeNull();
  });

  it('keeps its position across a kill', async () => {
    const { environment, recipient, messages, key } = await receiveTexts([LONG_TEXT]);
    await messages.saveProgress(key, 0.5);

    await recipient.restart();
    await environment.advance(MINUTE_MS);

    expect(await getMessage(recipient, key)).toMatchObject({ resumeFraction: 0.5, readAt: null });
  });

  it('counts down after a kill if it was finished', async () => {
    const { environment, recipient, messages, key, listCopies } = await receiveTexts([LONG_TEXT]);
    await messages.markFinished(key);

    await recipient.restart();
    await environment.advance(30 * SECOND_MS);

    expect(await listCopies()).toEqual([]);
  });

  it('expires on both devices 24 hours after its first opening, also with a late receipt', async () => {
    const { environment, sender, messages, key, listCopies } = await receiveTexts([LONG_TEXT]);
    await environment.setOnline(sender, false);
    await messages.saveProgress(key, 0.1);
    await environment.advance(HOUR_MS);
    await messages.saveProgress(key, 0.2);
    await environment.setOnline(sender, true);

    await environment.advance(DAY_MS - HOUR_MS - SECOND_MS);
    expect(await listCopies()).toHaveLength(2);
    await environment.advance(SECOND_MS);
    expect(await listCopies()).toEqual([]);
  });

  it('does not outlive 7 days', async () => {
    const { environment, messages, key, listCopies } = await receiveTexts([LONG_TEXT]);
    await environment.advance(7 * DAY_MS - HOUR_MS);
    await messages.saveProgress(key, 0.1);

    await environment.advance(HOUR_MS);

    expect(await listCopies()).toEqual([]);
  });
});

describe('an unread message', () => {
  it.each([
    ['afterRead', 7 * DAY_MS],
    ['5m', 5 * MINUTE_MS],
  ])('with timer=%s becomes a notice on both devices', async (timer, lifetimeMs) => {
    const { environment, listCopies } = await receiveTexts(['hello'], timer);

    await environment.advance(lifetimeMs - SECOND_MS);
    expect(await listCopies()).toEqual(['hello', 'hello']);
    await environment.advance(SECOND_MS);
    expect(await listCopies()).toEqual(['readUnconfirmed', 'expiredUnread']);
  });

  it('has expired for a peer who missed its deletion request for 8 days', async () => {
    const { environment, sender, recipient, senderId, recipientId, key } = await receiveTexts([
      'hello',
    ]);
    recipient.kill();
    await sender.services.messages.deleteForBoth({ contactId: recipientId, id: key.id });
    await environment.advance(8 * DAY_MS);

    await recipient.start();
    await environment.waitUntilIdle();

    expect(await recipient.listBodies(senderId)).toEqual(['expiredUnread']);
  });

  it.each(['sender', 'recipient'])(
    'gets no expiredUnread notice after it was read while the %s was offline',
    async (offlineRole) => {
      const conversation = await receiveTexts(['hello'], '5m');
      const { environment, senderId, messages, key, listCopies } = conversation;
      await environment.setOnline(conversation[offlineRole], false);
      await messages.markRead(senderId, [key.id]);

      await environment.advance(5 * MINUTE_MS);

      expect(await listCopies()).toEqual(['readUnconfirmed']);
    },
  );

  it('has its notice deleted when a late read receipt arrives', async () => {
    const { environment, sender, senderId, messages, key, listCopies } = await receiveTexts(
      ['hello'],
      '5m',
    );
    await environment.setOnline(sender, false);
    await messages.markRead(senderId, [key.id]);
    await environment.advance(5 * MINUTE_MS);

    await environment.setOnline(sender, true);

    expect(await listCopies()).toEqual([]);
  });
});

describe('markRead', () => {
  it('starts no timer and sends no receipt in the background', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await setAppState(environment, recipient, 'background');
    const { id } = await environment.sendText(sender, recipientId, 'hello');
    await recipient.platform.push.fireWake();

    await recipient.services.messages.markRead(senderId, [id]);
    await setAppState(environment, recipient, 'active');
    await environment.advance(MINUTE_MS);

    expect(await listStatuses(recipient, senderId)).toEqual(['delivered']);
    expect(await listStatuses(sender, recipientId)).toEqual(['delivered']);
  });

  it('starts the countdown only of the messages that were read', async () => {
    const { environment, recipient, senderId, ids } = await createLongConversation(40);

    await recipient.services.messages.markRead(senderId, ids.slice(0, 8));
    await environment.advance(MINUTE_MS);

    expect((await recipient.listMessages(senderId)).map(({ id }) => id)).toEqual(ids.slice(8));
    expect((await recipient.getContact(senderId)).unreadCount).toBe(32);
  });

  it('ignores a delivered receipt after a read receipt', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await environment.setOnline(recipient, false);
    const { id } = await environment.sendText(sender, recipientId, 'hello');
    await environment.setOnline(sender, false);
    await environment.setOnline(recipient, true);
    await recipient.services.messages.markRead(senderId, [id]);
    await environment.waitUntilIdle();

    reverseQueue(environment, sender.deviceId);
    await environment.setOnline(sender, true);

    expect(await listStatuses(sender, recipientId)).toEqual(['read']);
  });
});
