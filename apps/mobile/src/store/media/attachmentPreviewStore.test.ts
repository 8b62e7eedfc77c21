import { createConversation } from '../../../test/createTestEnvironment';
import { listTemporaryFiles } from '../../../test/integration/mediaActions';
import { createAttachmentPreviewStore } from './attachmentPreviewStore';

async function openPreview() {
  const conversation = await createConversation();
  const { sender, recipientId: contactId } = conversation;
  await sender.platform.picker.selectFile(new Uint8Array([1, 2, 3]), 'notes.pdf');
  const file = await sender.services.media.pickFile('document', 'library');
  const store = createAttachmentPreviewStore(sender.services, {
    contactId,
    kind: 'document',
    file,
    replyToId: null,
  });
  return { ...conversation, send: store.getState().send, close: store.getState().start() };
}

describe('attachment preview store', () => {
  it('leaves no plaintext when it closes during preparation', async () => {
    const { environment, sender, close } = await openPreview();

    close();
    await environment.settle();

    expect(listTemporaryFiles(sender)).toEqual([]);
  });

  it('leaves no plaintext when it closes unsent', async () => {
    const { environment, sender, close } = await openPreview();
    await environment.settle();

    close();
    await environment.settle();

    expect(listTemporaryFiles(sender)).toEqual([]);
  });

  it('finishes a send when it closes during encryption', async () => {
    const { environment, recipient, senderId, send, close } = await openPreview();
    await environment.settle();

    const sending = send('caption');
    close();
    await sending;
    await environment.settle();

    expect(await recipient.listBodies(senderId)).toEqual(['caption']);
  });

  it('sends once on a double tap', async () => {
    const { environment, sender, recipientId, send } = await openPreview();
    await environment.settle();

    await Promise.all([send(''), send('')]);

    expect(await sender.listMessages(recipientId)).toHaveLength(1);
  });
});
