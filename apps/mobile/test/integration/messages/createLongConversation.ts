import { createConversation } from '../../createTestEnvironment';

export async function createLongConversation(messageCount) {
  const conversation = await createConversation();
  const { environment, sender, recipient, senderId, recipientId: contactId } = conversation;
  for (let index = 0; index < messageCount; index += 1) {
    await sender.services.messages.sendText({ contactId, body: `${index}`, replyToId: null });
  }
  await environment.waitUntilIdle();
  return { ...conversation, ids: (await recipient.listMessages(senderId)).map(({ id }) => id) };
}
