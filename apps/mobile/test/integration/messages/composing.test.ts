import { MAX_TEXT_LENGTH } from '../../../src/model/message';
import { createConversation } from '../../createTestEnvironment';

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
});
