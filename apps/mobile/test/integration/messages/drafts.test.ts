import { DAY_MS, HOUR_MS } from '../../../src/model/timer';
import { createConversation } from '../../createTestEnvironment';

describe('a draft', () => {
  const DRAFT = { text: 'Half a thought', replyToId: null };

  it('is kept across a restart', async () => {
    const { sender, recipientId } = await createConversation();
    await sender.services.contacts.saveDraft(recipientId, { text: 'unfinished ', replyToId: null });

    await sender.restart();

    expect((await sender.services.contacts.getDraft(recipientId)).text).toBe('unfinished ');
  });

  it('is cleared when a text is sent', async () => {
    const { environment, sender, recipientId } = await createConversation();
    await sender.services.contacts.saveDraft(recipientId, { text: 'hello', replyToId: null });

    await environment.sendText(sender, recipientId, 'hello');

    expect((await sender.getContact(recipientId)).hasDraft).toBe(false);
  });

  it('is erased after 1 day', async () => {
    const { environment, sender, recipientId } = await createConversation();
    await sender.services.contacts.saveDraft(recipientId, DRAFT);

    await environment.advance(DAY_MS);

    expect((await sender.getContact(recipientId)).hasDraft).toBe(false);
    expect(sender.platform.databaseFile.includes(DRAFT.text)).toBe(false);
  });

  it('lasts 1 day from its last edit', async () => {
    const { environment, sender, recipientId } = await createConversation();
    await sender.services.contacts.saveDraft(recipientId, { ...DRAFT, text: 'Half' });
    await environment.advance(23 * HOUR_MS);
    await sender.services.contacts.saveDraft(recipientId, DRAFT);

    await environment.advance(23 * HOUR_MS);

    expect(await sender.services.contacts.getDraft(recipientId)).toEqual(DRAFT);
  });
});
