import { RETRY_DELAYS_MS } from '../../src/model/retry';
import { MINUTE_MS } from '../../src/model/timer';
import { createAlbumViewerStore } from '../../src/store/media/albumViewerStore';
import { createConversation } from '../createTestEnvironment';
import { readMediaFixture } from '../fakes/mediaFakes';
import { DOWNLOAD, getMessage, sendFile, sendFiles, UPLOAD } from './mediaActions';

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

describe.each([
  [UPLOAD, 'sender', 'outgoingKey'],
  [DOWNLOAD, 'recipient', 'incomingKey'],
])('%s with a Retry-After', (operation, deviceName, keyName) => {
  async function refuseTransfer(retryAfter) {
    const conversation = await createConversation();
    const device = conversation[deviceName];
    const fault = { operation, effect: 'refuse', code: 'rate_limited', retryAfter };
    conversation.environment.relay.injectFault(fault);
    const keys = await sendFile(conversation, PHOTO);
    const getMedia = async () => (await getMessage(device, keys[keyName])).media;
    return { ...conversation, device, getMedia };
  }

  it('stores the reason and the end time of the pause', async () => {
    const { device, getMedia } = await refuseTransfer('1800');

    const endsAt = device.services.clock.getTime() + 30 * MINUTE_MS;
    expect((await getMedia()).pause).toEqual({
      reason: 'rateLimited',
      endsAt: expect.closeTo(endsAt, -3),
    });
  });

  it('resumes at that time', async () => {
    const { environment, getMedia } = await refuseTransfer('1800');

    await environment.advance(30 * MINUTE_MS);

    expect(await getMedia()).toMatchObject({ pause: null, nextFragmentIndex: 1 });
  });

  it('clears the pause and repeats the request at a restart', async () => {
    const { environment, device, getMedia } = await refuseTransfer('1800');

    await device.restart();
    await environment.waitUntilIdle();

    expect(await getMedia()).toMatchObject({ pause: null, nextFragmentIndex: 1 });
  });

  it('records no pause as short as a backoff', async () => {
    const { getMedia } = await refuseTransfer(String(RETRY_DELAYS_MS[0] / 1000));

    expect((await getMedia()).pause).toBeNull();
  });
});
