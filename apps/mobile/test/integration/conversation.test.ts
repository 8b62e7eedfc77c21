import { MAX_TEXT_LENGTH } from '../../src/model/message';
import { MINUTE_MS } from '../../src/model/timer';
import { PAGE_SIZE } from '../../src/services/messages/history';
import { createConversation } from '../createTestEnvironment';
import { listStatuses, reverseQueue, setAppState } from './helpers';

async function createLongConversation(messageCount) {
  const conversation = await createConversation();
  const { environment, sender, recipient, senderId, recipientId: contactId } = conversation;
  for (let index = 0; index < messageCount; index += 1) {
    await sender.services.messages.sendText({ contactId, body: `${index}`, replyToId: null });
  }
  await environment.waitUntilIdle();
  return { ...conversation, ids: (await recipient.listMessages(senderId)).map(({ id }) => id) };
}

describe('composing', () => {
  it('delivers the longest text in 4-byte characters intact', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const body = '😀'.repeat(MAX_TEXT_LENGTH);

    await environment.sendText(sender, recipientId, body);

    expect(await recipient.listBodies(senderId)).toEqual([body]);
  });

  it('stores the same text on both devices for pasted input', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();

    await environment.sendText(sender, recipientId, " a\r\n'); DROP TABLE messages\u0000\ud83d ");

    const expectedBodies = ["a\n'); DROP TABLE messages"];
    expect(await sender.listBodies(recipientId)).toEqual(expectedBodies);
    expect(await recipient.listBodies(senderId)).toEqual(expectedBodies);
  });

  it.each([
    ['empty', ' \n '],
    ['empty', '\u200B'],
    ['empty', '\u3164 \u2800'],
    ['tooLong', 'a'.repeat(MAX_TEXT_LENGTH + 1)],
  ])('refuses text that is %s', async (reason, body) => {
    const { environment, sender, recipientId } = await createConversation();

    await expect(environment.sendText(sender, recipientId, body)).rejects.toMatchObject({ reason });
  });

  it('keeps a draft across a restart', async () => {
    const { sender, recipientId } = await createConversation();
    await sender.services.contacts.saveDraft(recipientId, { text: 'unfinished ', replyToId: null });

    await sender.restart();

    expect((await sender.services.contacts.getDraft(recipientId)).text).toBe('unfinished ');
  });

  it('clears the draft when a text is sent', async () => {
    const { environment, sender, recipientId } = await createConversation();
    await sender.services.contacts.saveDraft(recipientId, { text: 'hello', replyToId: null });

    await environment.sendText(sender, recipientId, 'hello');

    expect((await sender.getContact(recipientId)).hasDraft).toBe(false);
  });
});

describe('reading', () => {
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

describe('paging', () => {
  it('opens around the first unread message', async () => {
    const { recipient, senderId, ids } = await createLongConversation(2 * PAGE_SIZE + 3);
    await recipient.services.messages.markRead(senderId, ids.slice(0, PAGE_SIZE + 1));

    const page = await recipient.services.messages.loadInitialPage(senderId);

    expect(page).toMatchObject({
      firstUnreadId: ids[PAGE_SIZE + 1],
      hasOlder: true,
      hasNewer: true,
    });
    expect(page.messages.map(({ id }) => id)).toEqual(ids.slice(1, -1));
  });

  it('opens at the latest messages when none is unread', async () => {
    const { sender, recipientId, ids } = await createLongConversation(PAGE_SIZE + 1);

    const page = await sender.services.messages.loadInitialPage(recipientId);

    expect(page).toMatchObject({ firstUnreadId: null, hasOlder: true, hasNewer: false });
    expect(page.messages.map(({ id }) => id)).toEqual(ids.slice(1));
  });

  it('continues from a cursor whose message has been deleted', async () => {
    const { sender, recipientId } = await createLongConversation(3);
    const [first, ...laterMessages] = await sender.listMessages(recipientId);
    await sender.services.messages.deleteForMe(first);

    const page = await sender.services.messages.loadPageAfter(recipientId, first);

    expect(page).toEqual({ messages: laterMessages, hasMore: false });
  });
});
