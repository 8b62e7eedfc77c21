import { Buffer } from 'node:buffer';
import { createConversation } from '../../../test/createTestEnvironment';
import { readMediaFixture } from '../../../test/fakes/mediaFakes';
import { setAppState } from '../../../test/integration/helpers';
import {
  listFragmentFiles,
  listTemporaryFiles,
  pickFiles,
} from '../../../test/integration/mediaActions';
import { FRAGMENT_BYTES } from '../../model/media';
import { DAY_MS } from '../../model/timer';
import { createAttachmentPreviewStore } from './attachmentPreviewStore';

const DOCUMENT = { bytes: Buffer.from('notes'), fileName: 'notes.pdf' };
const PHOTO = { kind: 'image', bytes: readMediaFixture('progressive.jpg') };
const VIDEO = { kind: 'video', bytes: readMediaFixture('location.mp4') };
const EMPTY_PHOTO = { kind: 'image', bytes: new Uint8Array(0) };

async function openPreview(selections) {
  const conversation = await createConversation();
  const { environment, sender, recipient, senderId, recipientId: contactId } = conversation;
  sender.platform.compressor.sourceSize = { width: 4096, height: 3072 };
  const pickedItems = await pickFiles(sender, selections);
  const source = { contactId, pickedItems, replyToId: null };
  const store = createAttachmentPreviewStore(sender.services, sender.platform.appState, source);
  return {
    ...conversation,
    ...store.getState(),
    store,
    pickedItems,
    close: store.getState().start(),
    async listReceivedMessages() {
      await environment.waitUntilIdle();
      return recipient.listMessages(senderId);
    },
  };
}

describe('closing the preview', () => {
  it('leaves no file during preparation', async () => {
    const { environment, sender, close } = await openPreview([PHOTO, VIDEO, PHOTO]);

    close();
    await environment.waitUntilIdle();

    expect(sender.platform.files.listFiles()).toEqual([]);
  });

  it('leaves no file after preparation', async () => {
    const { environment, sender, close } = await openPreview([PHOTO, VIDEO, PHOTO]);
    await environment.waitUntilIdle();

    close();
    await environment.waitUntilIdle();

    expect(sender.platform.files.listFiles()).toEqual([]);
  });

  it('cancels a send during encryption', async () => {
    const preview = await openPreview([{ bytes: new Uint8Array(57 * FRAGMENT_BYTES) }]);
    preview.store.subscribe(({ items }) => items[0].progress > 0.1 && preview.close());

    await preview.send('caption');

    expect(await preview.listReceivedMessages()).toEqual([]);
    expect(preview.sender.platform.files.listFiles()).toEqual([]);
  });

  it('keeps only the sent files after a send', async () => {
    const { environment, sender, send, close } = await openPreview([PHOTO, PHOTO]);
    await send('');

    close();
    await environment.waitUntilIdle();

    expect(sender.platform.files.listFiles()).toHaveLength(2);
  });
});

describe('plaintext', () => {
  it('exists only for the selected item once all are prepared', async () => {
    const { environment, sender, selectItem } = await openPreview([PHOTO, PHOTO, VIDEO]);
    await environment.waitUntilIdle();

    selectItem(2);
    await environment.waitUntilIdle();

    expect(listTemporaryFiles(sender)).toEqual([expect.stringMatching(/\.mp4$/)]);
  });

  it('of an item that cannot be sent is deleted at once', async () => {
    const { environment, sender } = await openPreview([{ ...VIDEO, bytes: Buffer.from('text') }]);

    await environment.waitUntilIdle();

    expect(sender.platform.files.listFiles()).toEqual([]);
  });

  it('of one item is deleted before the next is prepared', async () => {
    const { environment, sender, store, pickedItems } = await openPreview([PHOTO, PHOTO, PHOTO]);
    let paths;
    store.subscribe(({ items }) => {
      if (items[1].phase === 'ready') paths ??= listTemporaryFiles(sender);
    });

    await environment.waitUntilIdle();

    expect(paths).toEqual([pickedItems[2].path]);
  });
});

describe('sending', () => {
  it('makes one album of photos and videos, in their order', async () => {
    const { send, listReceivedMessages } = await openPreview([PHOTO, VIDEO, PHOTO]);

    await send('');

    const messages = await listReceivedMessages();
    const media = { albumId: messages[0].media.albumId ?? 'missing' };
    expect(messages).toMatchObject(['image', 'video', 'image'].map((kind) => ({ kind, media })));
  });

  it.each([
    ['documents', [DOCUMENT, DOCUMENT]],
    ['one photo', [PHOTO]],
  ])('makes no album of %s', async (_name, selections) => {
    const { send, listReceivedMessages } = await openPreview(selections);

    await send('');

    const albumIds = (await listReceivedMessages()).map(({ media }) => media.albumId);
    expect(albumIds).toEqual(selections.map(() => null));
  });

  it('skips a failed item, and gives its caption to the next', async () => {
    const { send, listReceivedMessages } = await openPreview([EMPTY_PHOTO, PHOTO, PHOTO]);

    await send('caption');

    expect((await listReceivedMessages()).map(({ body }) => body)).toEqual(['caption', null]);
  });

  it('returns to editing when every item fails', async () => {
    const { send, store } = await openPreview([EMPTY_PHOTO, EMPTY_PHOTO]);

    await send('');

    expect(store.getState().phase).toBe('editing');
  });

  it('sends once on a double tap', async () => {
    const { send, listReceivedMessages } = await openPreview([DOCUMENT]);

    await Promise.all([send(''), send('')]);

    expect(await listReceivedMessages()).toHaveLength(1);
  });

  it('keeps the items when the trial has ended', async () => {
    const { environment, sender, send } = await openPreview([DOCUMENT, DOCUMENT]);
    await environment.advance(8 * DAY_MS);

    await expect(send('')).rejects.toMatchObject({ reason: 'subscriptionRequired' });

    expect(listFragmentFiles(sender)).toHaveLength(2);
  });
});

describe('a disk that fills during encryption', () => {
  async function openPreviewOnFullDisk(selection) {
    const preview = await openPreview([selection]);
    const { files } = preview.sender.platform;
    const createDirectory = files.createDirectory.bind(files);
    jest.spyOn(files, 'createDirectory').mockImplementation((path) => {
      if (path.startsWith(files.mediaDirectory)) files.capacityBytes = 0;
      return createDirectory(path);
    });
    await preview.environment.waitUntilIdle();
    files.createDirectory.mockRestore();
    files.capacityBytes = Infinity;
    expect(preview.store.getState().items).toMatchObject([{ error: { reason: 'diskFull' } }]);
    return preview;
  }

  it.each([
    ['photo', PHOTO],
    ['video', VIDEO],
    ['document', DOCUMENT],
  ])('keeps the %s for a retry', async (_name, selection) => {
    const { retryItems, send, listReceivedMessages } = await openPreviewOnFullDisk(selection);

    retryItems();
    await send('');

    expect(await listReceivedMessages()).toHaveLength(1);
  });

  it('leaves no file once the preview is closed', async () => {
    const { environment, sender, close } = await openPreviewOnFullDisk(VIDEO);

    close();
    await environment.waitUntilIdle();

    expect(sender.platform.files.listFiles()).toEqual([]);
  });
});

describe('removing an item', () => {
  it.each([0, 1])('deletes item %i before it is ready', async (id) => {
    const { sender, removeItem, send, listReceivedMessages } = await openPreview([PHOTO, PHOTO]);
    await Promise.resolve();

    removeItem(id);
    await send('');

    expect(await listReceivedMessages()).toHaveLength(1);
    expect(sender.platform.files.listFiles()).toHaveLength(1);
  });

  it('selects and shows the next item', async () => {
    const { environment, store, removeItem } = await openPreview([PHOTO, PHOTO]);
    await environment.waitUntilIdle();

    removeItem(0);
    await environment.waitUntilIdle();

    expect(store.getState()).toMatchObject({ selectedId: 1, shown: { id: 1 } });
  });
});

describe('quality', () => {
  it.each([
    [[], 2048],
    [['full'], 4096],
    [['full', 'standard'], 2048],
  ])('after the choices %j sends a width of %i', async (qualities, width) => {
    const { environment, setQuality, send, listReceivedMessages } = await openPreview([PHOTO]);
    for (const quality of qualities) {
      await environment.waitUntilIdle();
      setQuality(quality);
    }

    await send('');

    expect(await listReceivedMessages()).toMatchObject([{ media: { width } }]);
  });

  it('applies to a photo that is being prepared', async () => {
    const { store, setQuality, send, listReceivedMessages } = await openPreview([PHOTO]);
    store.subscribe(({ items, quality }) => {
      if (items[0].progress > 0 && quality === 'standard') setQuality('full');
    });

    await send('');

    expect(await listReceivedMessages()).toMatchObject([{ media: { width: 4096 } }]);
  });
});

describe('the selected item', () => {
  async function leaveApp(lockDelayMs = null) {
    const preview = await openPreview([PHOTO]);
    await preview.sender.services.appLock.setDelayMs(lockDelayMs);
    await preview.environment.waitUntilIdle();
    await setAppState(preview.environment, preview.sender, 'background');
    return preview;
  }

  it('has no plaintext in the background', async () => {
    const { sender } = await leaveApp();

    expect(listTemporaryFiles(sender)).toEqual([]);
  });

  it('is shown again on return', async () => {
    const { environment, sender, store } = await leaveApp();

    await setAppState(environment, sender, 'active');

    expect(store.getState().shown).toEqual({ id: 0, uri: expect.any(String) });
  });

  it('has no plaintext after a return to the locked app', async () => {
    const { environment, sender } = await leaveApp(0);

    await setAppState(environment, sender, 'active');

    expect(listTemporaryFiles(sender)).toEqual([]);
  });

  it('is shown again once the app is unlocked', async () => {
    const { environment, sender, store } = await leaveApp(0);
    await setAppState(environment, sender, 'active');

    await sender.services.appLock.unlock();
    await environment.waitUntilIdle();

    expect(store.getState().shown).toEqual({ id: 0, uri: expect.any(String) });
  });
});
