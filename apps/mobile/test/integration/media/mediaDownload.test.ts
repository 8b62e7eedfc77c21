import { randomBytes } from 'node:crypto';
import { FRAGMENT_BYTES } from '../../../src/model/media';
import { RETRY_DELAYS_MS } from '../../../src/model/retry';
import { HOUR_MS } from '../../../src/model/timer';
import { createConversation } from '../../createTestEnvironment';
import { flipBit } from '../../flipBit';
import { exhaustRetries } from '../helpers';
import {
  DOWNLOAD,
  getMessage,
  listFragmentFiles,
  listRequestedIndexes,
  sendFile,
} from '../mediaActions';

const FILE = { bytes: randomBytes(5 * FRAGMENT_BYTES) };
const DELETE = 'DELETE /media/:id';

/** The recipient stays offline until the test calls `connectRecipient`. */
async function sendToOfflineRecipient() {
  const conversation = await createConversation('1h');
  const { environment, recipient } = conversation;
  await environment.setOnline(recipient, false);
  const keys = await sendFile(conversation, FILE);
  return {
    ...conversation,
    ...keys,
    relay: environment.relay,
    connectRecipient: () => environment.setOnline(recipient, true),
    getMedia: async () => (await getMessage(recipient, keys.incomingKey)).media,
  };
}

async function startDownload(fault) {
  const download = await sendToOfflineRecipient();
  download.relay.injectFault({ operation: DOWNLOAD, fragmentIndex: 3, ...fault });
  await download.connectRecipient();
  return download;
}

describe('the relay copy', () => {
  it('is deleted after the download', async () => {
    const { relay, mediaId, connectRecipient } = await sendToOfflineRecipient();
    expect(relay.getFragmentCount(mediaId)).toBe(5);
    await connectRecipient();

    expect(relay.getFragmentCount(mediaId)).toBe(0);
  });

  it("is deleted by the sender on mediaAck if the recipient's request fails", async () => {
    const { relay, recipient, mediaId, connectRecipient } = await sendToOfflineRecipient();
    relay.injectFault({ operation: DELETE, deviceId: recipient.deviceId, effect: 'stall' });
    await connectRecipient();

    expect(relay.getFragmentCount(mediaId)).toBe(0);
  });

  it('is deleted when the message expires undelivered', async () => {
    const { environment, relay, mediaId } = await sendToOfflineRecipient();
    await environment.advance(2 * HOUR_MS);

    expect(relay.getFragmentCount(mediaId)).toBe(0);
  });

  it('is not deleted again at expiry, which would reveal the time', async () => {
    const { environment, relay, connectRecipient } = await sendToOfflineRecipient();
    await connectRecipient();
    relay.requests.length = 0;
    await environment.advance(2 * HOUR_MS);

    expect(relay.requests.map((request) => request.operation)).not.toContain(DELETE);
  });

  it('survives Delete for me by the sender', async () => {
    const { environment, sender, outgoingKey, connectRecipient, getMedia } =
      await sendToOfflineRecipient();
    await sender.services.messages.deleteForMe(outgoingKey);
    await environment.waitUntilIdle();
    await connectRecipient();

    expect((await getMedia()).state).toBe('ready');
  });

  it('is deleted on reconnection after an offline Delete for both', async () => {
    const { environment, relay, sender, outgoingKey, mediaId } = await sendToOfflineRecipient();
    await environment.setOnline(sender, false);
    await sender.services.messages.deleteForBoth(outgoingKey);
    await environment.waitUntilIdle();
    expect(listFragmentFiles(sender)).toEqual([]);
    await environment.setOnline(sender, true);

    expect(relay.getFragmentCount(mediaId)).toBe(0);
  });
});

describe('an interrupted download', () => {
  it('resumes at the stalled fragment after a restart', async () => {
    const { environment, relay, recipient, getMedia } = await startDownload({ effect: 'stall' });
    relay.requests.length = 0;
    await recipient.restart();
    await environment.waitUntilIdle();

    expect(listRequestedIndexes(environment, DOWNLOAD)).toEqual([3, 4]);
    expect((await getMedia()).state).toBe('ready');
  });

  it('stays cancelled across a restart until it is retried', async () => {
    const { environment, recipient, incomingKey, getMedia } = await startDownload({
      effect: 'stall',
    });
    await recipient.services.media.cancelTransfer(incomingKey);
    await recipient.restart();
    await environment.waitUntilIdle();
    expect((await getMedia()).transferError).toBe('cancelled');

    await recipient.services.media.retryDownload(incomingKey);
    await environment.waitUntilIdle();
    expect((await getMedia()).state).toBe('ready');
  });

  it('fails after the last retry and resumes at the next connection', async () => {
    const { environment, recipient, connectRecipient, getMedia } = await startDownload({
      effect: 'disconnect',
      count: 1 + RETRY_DELAYS_MS.length,
    });
    await exhaustRetries(environment);
    expect((await getMedia()).transferError).toBe('network');

    await environment.setOnline(recipient, false);
    await connectRecipient();
    expect((await getMedia()).state).toBe('ready');
  });

  it('leaves no fragment when its message is deleted', async () => {
    const { environment, sender, recipient, outgoingKey } = await startDownload({
      effect: 'stall',
    });
    await sender.services.messages.deleteForBoth(outgoingKey);
    await environment.waitUntilIdle();

    expect(listFragmentFiles(recipient)).toEqual([]);
  });

  it('cannot be opened', async () => {
    const { recipient, incomingKey } = await startDownload({ effect: 'stall' });

    const opening = recipient.services.media.openMedia(incomingKey);
    await expect(opening).rejects.toMatchObject({ reason: 'unavailable' });
  });
});

describe('a failed download', () => {
  it.each([
    ['altered', flipBit],
    ['truncated', (bytes) => bytes.subarray(0, -1)],
  ])('is damaged when a fragment is %s', async (_name, alter) => {
    const { getMedia } = await startDownload({ effect: 'alterResponse', alter });

    expect((await getMedia()).transferError).toBe('damaged');
  });

  it('is damaged when two fragments are swapped', async () => {
    const { relay, connectRecipient, getMedia } = await sendToOfflineRecipient();
    const { fragments } = relay.state.media[0];
    const [first, second] = [fragments.get(0), fragments.get(1)];
    fragments.set(0, second).set(1, first);
    await connectRecipient();

    expect((await getMedia()).transferError).toBe('damaged');
  });

  it('starts again from the first fragment when damage is retried', async () => {
    const { environment, recipient, incomingKey, getMedia } = await startDownload({
      effect: 'alterResponse',
      alter: flipBit,
    });
    await recipient.services.media.retryDownload(incomingKey);
    await environment.waitUntilIdle();

    expect((await getMedia()).state).toBe('ready');
  });

  it('stays unread when damage is on screen and then retried', async () => {
    const { environment, recipient, incomingKey } = await startDownload({
      effect: 'alterResponse',
      alter: flipBit,
    });
    await recipient.services.messages.markRead(incomingKey.contactId, [incomingKey.id]);

    await recipient.services.media.retryDownload(incomingKey);
    await environment.advance(60_000);

    expect(await getMessage(recipient, incomingKey)).toMatchObject({
      status: 'delivered',
      readAt: null,
    });
  });

  it('is missing when the relay has purged the fragments', async () => {
    const { relay, connectRecipient, getMedia } = await sendToOfflineRecipient();
    relay.purgeMedia();
    await connectRecipient();

    expect((await getMedia()).transferError).toBe('missing');
  });
});

describe('missing media on screen', () => {
  async function showMissingMedia() {
    const download = await sendToOfflineRecipient();
    const { environment, recipient, incomingKey } = download;
    download.relay.purgeMedia();
    await download.connectRecipient();
    await recipient.services.messages.markRead(incomingKey.contactId, [incomingKey.id]);
    await environment.waitUntilIdle();
    return download;
  }

  it('is not read', async () => {
    const { recipient, incomingKey } = await showMissingMedia();

    expect((await getMessage(recipient, incomingKey)).status).toBe('delivered');
  });

  it('does not count as unread, since it can never be opened', async () => {
    const { recipient } = await showMissingMedia();

    const [contact] = await recipient.listContacts();
    expect(contact.unreadCount).toBe(0);
  });

  it('is skipped by "Show next"', async () => {
    const { recipient, senderId } = await showMissingMedia();

    expect(await recipient.services.messages.revealNext(senderId)).toBeNull();
  });

  it('sends no read receipt', async () => {
    const { sender, outgoingKey } = await showMissingMedia();

    expect((await getMessage(sender, outgoingKey)).status).toBe('sent');
  });
});

describe('a disk that fills during a download', () => {
  async function fillDisk() {
    const download = await sendToOfflineRecipient();
    download.recipient.platform.files.capacityBytes = 3 * FRAGMENT_BYTES;
    await download.connectRecipient();
    return download;
  }

  it('sets the transfer error diskFull', async () => {
    const { getMedia } = await fillDisk();

    expect((await getMedia()).transferError).toBe('diskFull');
  });

  it('leaves no fragment', async () => {
    const { recipient } = await fillDisk();

    expect(listFragmentFiles(recipient)).toEqual([]);
  });

  it('does not affect later messages', async () => {
    const download = await fillDisk();
    const { incomingKey } = await sendFile(download, { bytes: randomBytes(10) });

    expect((await getMessage(download.recipient, incomingKey)).media.state).toBe('ready');
  });

  it('loses nothing once there is space again', async () => {
    const { environment, recipient, incomingKey, getMedia } = await fillDisk();
    recipient.platform.files.capacityBytes = Infinity;
    await recipient.services.media.retryDownload(incomingKey);
    await environment.waitUntilIdle();

    expect((await getMedia()).state).toBe('ready');
  });
});
