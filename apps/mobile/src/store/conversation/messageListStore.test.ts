import { createConversation } from '../../../test/createTestEnvironment';
import { HOUR_MS, MINUTE_MS } from '../../model/timer';
import { PAGE_SIZE } from '../../services/messages/history';
import { createMessageListStore, REMOVAL_ANIMATION_MS } from './messageListStore';

async function openList(environment, device, contactId) {
  const store = createMessageListStore(device.services, device.platform.appState, contactId);
  store.getState().start();
  await environment.waitUntilIdle();
  return store;
}

async function sendNumberedTexts({ environment, sender, recipientId }, count) {
  for (let index = 0; index < count; index++) {
    await sender.services.messages.sendText({
      contactId: recipientId,
      body: String(index),
      replyToId: null,
    });
  }
  await environment.waitUntilIdle();
}

const listBodies = (store) =>
  store.getState().messages.map((message) => message.notice ?? message.body);

describe('message list store', () => {
  it('adds a new message and updates its status', async () => {
    const { environment, sender, recipientId } = await createConversation();
    const store = await openList(environment, sender, recipientId);

    await environment.sendText(sender, recipientId, 'hello');

    expect(store.getState().messages).toMatchObject([{ body: 'hello', status: 'delivered' }]);
  });

  it('scrolls to an original outside the window, and leaves it unread', async () => {
    const conversation = await createConversation();
    const { environment, sender, recipient, senderId, recipientId } = conversation;
    const { id } = await environment.sendText(sender, recipientId, 'original');
    await sendNumberedTexts(conversation, PAGE_SIZE + 2);
    const store = await openList(environment, recipient, senderId);
    await store.getState().scrollToLatest();
    expect(store.getState().messages.map((message) => message.id)).not.toContain(id);

    await store.getState().scrollToOriginal(id);
    await environment.waitUntilIdle();

    expect(store.getState()).toMatchObject({ scrollRequest: { messageId: id }, highlightedId: id });
    expect(store.getState().messages[0]).toMatchObject({ id, body: null, status: 'delivered' });
  });

  it('ends a focus request, so that its row does not take the focus again', async () => {
    const { environment, sender, recipientId } = await createConversation();
    const { id } = await environment.sendText(sender, recipientId, 'hello');
    const store = await openList(environment, sender, recipientId);
    await store.getState().requestFocus(id);

    await environment.advance(MINUTE_MS);

    expect(store.getState().focusRequestId).toBeNull();
  });

  it('holds no masked text, loaded or arriving', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await environment.sendText(sender, recipientId, 'secret');
    const store = await openList(environment, recipient, senderId);

    await environment.sendText(sender, recipientId, 'secret');

    expect(listBodies(store)).toEqual([null, null]);
  });

  it('keeps the row of a deleted message until its removal animation ends', async () => {
    const { environment, sender, recipientId } = await createConversation();
    const message = await environment.sendText(sender, recipientId, 'hello');
    const store = await openList(environment, sender, recipientId);

    await sender.services.messages.deleteForMe(message);
    await environment.waitUntilIdle();
    expect(await sender.listBodies(recipientId)).toEqual([]);
    expect([...store.getState().removedIds]).toEqual([message.id]);

    await environment.advance(REMOVAL_ANIMATION_MS);
    expect(listBodies(store)).toEqual([]);
  });

  it('drops a message that expired in the background before any timer fires', async () => {
    const { environment, sender, recipientId } = await createConversation('1h');
    await environment.sendText(sender, recipientId, 'hello');
    const store = await openList(environment, sender, recipientId);
    sender.platform.appState.setState('background');
    sender.platform.clock.shiftWallClock(2 * HOUR_MS);

    sender.platform.appState.setState('active');

    expect(listBodies(store)).toEqual([]);
  });

  it('replaces a message that expired undelivered with its notice', async () => {
    const { environment, sender, recipientId } = await createConversation('5m');
    await environment.setOnline(sender, false);
    await environment.sendText(sender, recipientId, 'hello');
    const store = await openList(environment, sender, recipientId);

    await environment.advance(5 * MINUTE_MS);
    await environment.advance(REMOVAL_ANIMATION_MS);

    expect(listBodies(store)).toEqual(['deliveryUnconfirmed']);
  });

  it('prepends older pages until the start of the conversation', async () => {
    const conversation = await createConversation();
    const { environment, sender, recipientId } = conversation;
    await sendNumberedTexts(conversation, PAGE_SIZE + 5);
    const store = await openList(environment, sender, recipientId);
    expect(listBodies(store)).toHaveLength(PAGE_SIZE);

    await store.getState().loadOlderPage();

    expect(listBodies(store)).toEqual(await sender.listBodies(recipientId));
    expect(store.getState().olderCursor).toBeNull();
  });

  it('leaves no gap when a message arrives beyond the loaded range', async () => {
    const conversation = await createConversation('1h');
    const { environment, sender, recipient, senderId, recipientId } = conversation;
    await sendNumberedTexts(conversation, PAGE_SIZE + 5);
    const store = await openList(environment, recipient, senderId);

    await environment.sendText(sender, recipientId, 'latest');
    expect(listBodies(store)).not.toContain('latest');

    await store.getState().loadNewerPage();
    expect(listBodies(store)).toEqual(await recipient.listBodies(senderId));
  });

  it('replaces the range with the latest page on a jump', async () => {
    const conversation = await createConversation('1h');
    const { environment, recipient, senderId } = conversation;
    await sendNumberedTexts(conversation, PAGE_SIZE + 5);
    const store = await openList(environment, recipient, senderId);

    await store.getState().scrollToLatest();

    expect(listBodies(store)).toEqual((await recipient.listBodies(senderId)).slice(-PAGE_SIZE));
  });

  it('recovers from a failed read when it loads again', async () => {
    const { environment, sender, recipientId } = await createConversation();
    await environment.sendText(sender, recipientId, 'hello');
    jest.spyOn(sender.services.messages, 'loadInitialPage').mockRejectedValueOnce(new Error('I/O'));
    const store = await openList(environment, sender, recipientId);
    expect(store.getState().status).toBe('failed');

    await store.getState().loadInitialPage();

    expect(store.getState()).toMatchObject({ status: 'ready', messages: [{ body: 'hello' }] });
  });
});
