import { PAGE_SIZE } from '../../../src/services/messages/history';
import { createLongConversation } from './createLongConversation';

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
