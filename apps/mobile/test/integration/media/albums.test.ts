import { MINUTE_MS } from '../../../src/model/timer';
import { createAlbumViewerStore } from '../../../src/store/media/albumViewerStore';
import { createConversation } from '../../createTestEnvironment';
import { readMediaFixture } from '../../fakes/mediaFakes';
import { sendFiles, UPLOAD } from '../mediaActions';

const PHOTO = { kind: 'image', bytes: readMediaFixture('progressive.jpg') };

async function openAlbum() {
  const conversation = await createConversation('afterRead');
  const { environment, recipient, senderId } = conversation;
  await sendFiles(conversation, [PHOTO, PHOTO, PHOTO]);
  const items = await recipient.listMessages(senderId);
  const store = createAlbumViewerStore(recipient.services, items[0]);
  const close = store.getState().start();
  await environment.waitUntilIdle();
  return { ...conversation, items, store, close };
}

describe('an album', () => {
  it('delivers the other items when one fails to upload', async () => {
    const conversation = await createConversation();
    const { environment, sender, recipientId } = conversation;
    const fault = { operation: UPLOAD, effect: 'refuse', code: 'media_quota_exceeded' };
    environment.relay.injectFault(fault);

    await sendFiles(conversation, [PHOTO, PHOTO, PHOTO]);

    const statuses = (await sender.listMessages(recipientId)).map(({ status }) => status);
    expect(statuses).toEqual(['failed', 'delivered', 'delivered']);
  });

  it('starts the countdown of only the finished items, when its viewer closes', async () => {
    const { environment, recipient, senderId, items, store, close } = await openAlbum();
    store.getState().getRecorder(items[0].id).recordFinish();
    store.getState().getRecorder(items[1].id);
    await environment.advance(MINUTE_MS);
    expect(await recipient.listMessages(senderId)).toHaveLength(3);

    close();
    await environment.advance(MINUTE_MS);

    expect(await recipient.listMessages(senderId)).toEqual(items.slice(1));
  });

  it('stays on the page of a deleted item', async () => {
    const { environment, recipient, items, store } = await openAlbum();

    await recipient.services.messages.deleteForMe(items[0]);
    await environment.waitUntilIdle();

    expect(store.getState()).toMatchObject({
      phase: 'ready',
      currentId: items[0].id,
      pages: [{ message: null }, { message: items[1] }, { message: items[2] }],
    });
  });

  it('is revoked with its last item', async () => {
    const { environment, recipient, items, store } = await openAlbum();

    for (const item of items) await recipient.services.messages.deleteForMe(item);
    await environment.waitUntilIdle();

    expect(store.getState().phase).toBe('revoked');
  });
});
