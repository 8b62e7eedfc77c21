import { MINUTE_MS } from '../../../src/model/timer';
import { createConversation } from '../../createTestEnvironment';

describe('a reply', () => {
  it('quotes the original on both devices', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const { id } = await environment.sendText(sender, recipientId, 'question');
    await recipient.services.messages.markRead(senderId, [id]);

    await environment.sendText(recipient, senderId, 'answer', id);

    const quote = { kind: 'text', body: 'question' };
    expect((await sender.listMessages(recipientId))[1].quote).toEqual({
      ...quote,
      direction: 'out',
    });
    expect((await recipient.listMessages(senderId))[1].quote).toEqual({
      ...quote,
      direction: 'in',
    });
  });

  it('does not reveal the text of an unread original', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const { id } = await environment.sendText(sender, recipientId, 'unread');

    await environment.sendText(sender, recipientId, 'addition', id);

    expect((await recipient.listMessages(senderId))[1].quote.body).toBeNull();
  });

  describe('whose original expires', () => {
    async function replyToReadMessage() {
      const conversation = await createConversation();
      const { environment, sender, recipient, senderId, recipientId } = conversation;
      const { id } = await environment.sendText(sender, recipientId, 'question');
      await recipient.services.messages.markRead(senderId, [id]);
      const reply = await environment.sendText(recipient, senderId, 'answer', id);
      return { ...conversation, originalId: id, reply };
    }

    it('has no quote', async () => {
      const { environment, sender, recipientId, originalId } = await replyToReadMessage();

      await environment.advance(MINUTE_MS);

      expect(await sender.listMessages(recipientId)).toMatchObject([
        { replyToId: originalId, quote: null },
      ]);
    });

    it('is included in messagesChanged', async () => {
      const { environment, sender, reply } = await replyToReadMessage();
      const changedIds = [];
      sender.services.events.on('messagesChanged', ({ ids }) => changedIds.push(...ids));

      await environment.advance(MINUTE_MS);

      expect(changedIds).toContain(reply.id);
    });
  });
});
