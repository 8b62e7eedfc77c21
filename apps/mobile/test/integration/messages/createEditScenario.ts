import { createConversation } from '../../createTestEnvironment';
import { stageFile } from '../mediaActions';

export const ORIGINAL = 'Meet at nine';

export const EDITED = 'Meet at ten';

export async function createEditScenario(timer = '1h') {
  const conversation = await createConversation(timer);
  const { environment, sender, recipient, senderId, recipientId } = conversation;
  const getSent = async () => (await sender.listMessages(recipientId))[0];
  const getReceived = async () => (await recipient.listMessages(senderId))[0];
  return {
    ...conversation,
    getSent,
    getReceived,
    sendOriginal: () => environment.sendText(sender, recipientId, ORIGINAL),
    async sendCaption() {
      const attachment = await stageFile(sender, { bytes: Uint8Array.of(1) });
      const message = { contactId: recipientId, caption: ORIGINAL, replyToId: null };
      await sender.services.media.sendStagedAttachments({ ...message, attachments: [attachment] });
      await environment.waitUntilIdle();
    },
    async editMessage(input = EDITED) {
      await sender.services.messages.editMessage(await getSent(), input);
      await environment.waitUntilIdle();
    },
    async readMessage() {
      await recipient.services.messages.markRead(senderId, [(await getReceived()).id]);
      await environment.waitUntilIdle();
    },
  };
}
