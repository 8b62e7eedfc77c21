import { createConversation } from '../../../test/createTestEnvironment';
import { sendFile } from '../../../test/integration/mediaActions';
import { DAY_MS, SECOND_MS } from '../../model/timer';
import { createComposerStore } from './composerStore';

async function openComposer() {
  const conversation = await createConversation();
  const { environment, sender, recipientId } = conversation;
  const store = createComposerStore(sender.services, sender.platform.appState, recipientId);
  const stop = store.getState().start();
  await environment.waitUntilIdle();
  const readStoredDraft = async () => {
    await environment.waitUntilIdle();
    return (await sender.services.contacts.getDraft(recipientId)).text;
  };
  const reopen = async () => {
    stop();
    const next = createComposerStore(sender.services, sender.platform.appState, recipientId);
    next.getState().start();
    await environment.waitUntilIdle();
    return next.getState();
  };
  return { ...conversation, reopen, store, composer: store.getState(), stop, readStoredDraft };
}

describe('composer store', () => {
  it('saves the draft when the chat closes', async () => {
    const { composer, stop, readStoredDraft } = await openComposer();
    composer.setDraft('Half a thought');

    stop();

    expect(await readStoredDraft()).toBe('Half a thought');
  });

  it('keeps a draft whose send failed on a full disk', async () => {
    const { composer, sender, reopen } = await openComposer();
    sender.platform.disk.setFull(true);
    composer.setDraft('Half a thought');

    await expect(composer.sendDraft()).rejects.toMatchObject({ name: 'DiskFullError' });

    expect((await reopen()).draft).toBe('Half a thought');
  });

  it('clears an open composer when its draft expires', async () => {
    const { environment, composer, store } = await openComposer();
    composer.setDraft('Half a thought');
    await environment.advance(SECOND_MS);

    await environment.advance(DAY_MS);

    expect(store.getState().draft).toBe('');
  });

  it('saves the draft when the app leaves the foreground', async () => {
    const { composer, sender, readStoredDraft } = await openComposer();
    composer.setDraft('Half a thought');

    sender.platform.appState.setState('background');

    expect(await readStoredDraft()).toBe('Half a thought');
  });

  it('clears the reply once an attachment is sent', async () => {
    const conversation = await openComposer();
    const { environment, composer, store, sender, recipientId } = conversation;
    composer.startReply(await environment.sendText(sender, recipientId, 'original'));

    await sendFile(conversation, { bytes: new Uint8Array(1) });

    expect(store.getState().reply).toBeNull();
  });

  it('keeps the reply target when the chat closes', async () => {
    const { environment, composer, reopen, sender, recipientId } = await openComposer();
    const original = await environment.sendText(sender, recipientId, 'original');
    composer.startReply(original);

    expect((await reopen()).reply).toMatchObject({ id: original.id, quote: { body: 'original' } });
  });

  it('does not quote a stored reply target that is unread', async () => {
    const { environment, composer, reopen, recipient, senderId, sender, recipientId } =
      await openComposer();
    await environment.sendText(recipient, senderId, 'unread');
    composer.startReply((await sender.listMessages(recipientId))[0]);

    expect((await reopen()).reply.quote).toMatchObject({ kind: 'text', body: null });
  });

  it.each(['cancelReply', 'sendDraft'] as const)(
    'clears a stored reply target after %s',
    async (action) => {
      const { environment, composer, reopen, sender, recipientId } = await openComposer();
      composer.startReply(await environment.sendText(sender, recipientId, 'original'));
      composer.setDraft('answer');
      await environment.advance(SECOND_MS);

      await composer[action]();

      expect((await reopen()).reply).toBeNull();
    },
  );

  it('sends once on a double tap', async () => {
    const { composer, sender, recipientId } = await openComposer();
    composer.setDraft('hello');

    await Promise.all([composer.sendDraft(), composer.sendDraft()]);

    expect(await sender.listBodies(recipientId)).toEqual(['hello']);
  });

  it('does not store a sent message as a draft', async () => {
    const { composer, stop, readStoredDraft } = await openComposer();
    composer.setDraft('hello');

    await composer.sendDraft();
    stop();

    expect(await readStoredDraft()).toBe('');
  });

  it('keeps what is typed while a send is in progress', async () => {
    const { composer, store } = await openComposer();
    composer.setDraft('hello');

    const sending = composer.sendDraft();
    composer.setDraft('and');
    await sending;

    expect(store.getState().draft).toBe('and');
  });

  it('restores and saves the draft after a gated send', async () => {
    const { environment, composer, store, readStoredDraft } = await openComposer();
    await environment.advance(8 * DAY_MS);
    composer.setDraft('hello');

    await expect(composer.sendDraft()).rejects.toMatchObject({ reason: 'subscriptionRequired' });

    expect(store.getState().draft).toBe('hello');
    expect(await readStoredDraft()).toBe('hello');
  });

  it('drops the quoted text when the original is deleted', async () => {
    const { environment, composer, store, sender, recipientId } = await openComposer();
    const original = await environment.sendText(sender, recipientId, 'secret');
    composer.startReply(original);

    await sender.services.messages.deleteForBoth(original);
    await environment.waitUntilIdle();

    expect(store.getState().reply).toEqual({ id: original.id, quote: null });
  });
});
