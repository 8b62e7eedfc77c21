import { createConversation } from '../../../test/createTestEnvironment';
import { MINUTE_MS } from '../../model/timer';
import { createEditStore } from './editStore';

async function openEdit() {
  const conversation = await createConversation('5m');
  const { environment, sender, recipientId } = conversation;
  const store = createEditStore(sender.services);
  store.getState().openEdit(await environment.sendText(sender, recipientId, 'Meet at nine'));
  store.getState().setText('Meet at ten');
  await environment.waitUntilIdle();
  return { ...conversation, store };
}

describe('edit store', () => {
  it('saves the text and closes', async () => {
    const { store, sender, recipientId } = await openEdit();

    await store.getState().saveEdit();

    expect(await sender.listBodies(recipientId)).toEqual(['Meet at ten']);
    expect(store.getState().editing).toEqual({ phase: 'closed' });
  });

  it('keeps the text when the save is rejected', async () => {
    const { store } = await openEdit();
    const text = 'a'.repeat(10_001);
    store.getState().setText(text);

    await expect(store.getState().saveEdit()).rejects.toMatchObject({ reason: 'tooLong' });

    expect(store.getState().editing).toMatchObject({ phase: 'open', text });
  });

  it('drops the text when the message expires', async () => {
    const { environment, store } = await openEdit();

    await environment.advance(5 * MINUTE_MS);

    expect(store.getState().editing).toEqual({ phase: 'revoked' });
  });
});
