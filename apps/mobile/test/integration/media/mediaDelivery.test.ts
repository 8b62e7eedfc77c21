import { randomBytes } from 'node:crypto';

import { FRAGMENT_BYTES } from '../../../src/model/media';
import { HOUR_MS, MINUTE_MS } from '../../../src/model/timer';
import { createConversation } from '../../createTestEnvironment';
import { flipBit } from '../../flipBit';
import { exhaustRetries, listStatuses } from '../helpers';
import { DOWNLOAD, sendFile, UPLOAD } from '../mediaActions';

const LARGE_FILE = { bytes: randomBytes(12 * FRAGMENT_BYTES), fileName: 'large' };
const SMALL_FILE = { bytes: randomBytes(10), fileName: 'small' };

async function listLabels(device, contactId) {
  const messages = await device.listMessages(contactId);
  return messages.map(({ body, media }) => body ?? media.fileName);
}

describe('the order of files', () => {
  /** A small file waits for a large one, whose upload has stalled. */
  async function sendAfterStalledFile() {
    const conversation = await createConversation('1h');
    const { relay } = conversation.environment;
    relay.injectFault({ operation: UPLOAD, effect: 'stall', fragmentIndex: 1 });
    const { outgoingKey } = await sendFile(conversation, LARGE_FILE);
    const small = await sendFile(conversation, SMALL_FILE);
    return { ...conversation, largeKey: outgoingKey, small };
  }

  it('is kept after time offline, and text does not wait', async () => {
    const conversation = await createConversation('1h');
    const { environment, sender, recipient, senderId, recipientId } = conversation;
    await environment.setOnline(sender, false);
    await sendFile(conversation, LARGE_FILE);
    await sendFile(conversation, SMALL_FILE);
    await environment.sendText(sender, recipientId, 'text');

    await environment.setOnline(sender, true);

    expect(await listLabels(recipient, senderId)).toEqual(['text', 'large', 'small']);
    expect(await listLabels(sender, recipientId)).toEqual(['text', 'large', 'small']);
  });

  it('is kept across a restart', async () => {
    const { environment, sender, recipient, senderId } = await sendAfterStalledFile();

    await sender.restart();
    await environment.waitUntilIdle();

    expect(await listLabels(recipient, senderId)).toEqual(['large', 'small']);
  });

  it('sends a file once the earlier one is cancelled', async () => {
    const { environment, sender, recipient, senderId, largeKey } = await sendAfterStalledFile();

    await sender.services.media.cancelTransfer(largeKey);
    await environment.waitUntilIdle();

    expect(await listLabels(recipient, senderId)).toEqual(['small']);
  });

  it('sends a file once the earlier one has failed', async () => {
    const conversation = await createConversation('1h');
    const { environment, sender, recipientId } = conversation;
    const fault = { operation: UPLOAD, fragmentIndex: 1, count: Infinity } as const;
    environment.relay.injectFault({ ...fault, effect: 'disconnect' });
    await sendFile(conversation, LARGE_FILE);
    await sendFile(conversation, SMALL_FILE);

    await exhaustRetries(environment);

    expect(await listStatuses(sender, recipientId)).toEqual(['failed', 'delivered']);
  });

  it('does not delay the cancellation of a waiting file', async () => {
    const { environment, sender, small } = await sendAfterStalledFile();

    await sender.services.media.cancelTransfer(small.outgoingKey);
    await environment.waitUntilIdle();

    expect(environment.relay.getFragmentCount(small.mediaId)).toBe(0);
  });

  it('does not delay a file to another contact', async () => {
    const { environment, sender } = await sendAfterStalledFile();
    const other = await environment.createDevice();
    await environment.pairDevices(sender, other);
    const senderId = await other.getContactId(sender);
    const recipientId = await sender.getContactId(other);

    await sendFile({ environment, sender, senderId, recipientId }, SMALL_FILE);

    expect(await listLabels(other, senderId)).toEqual(['small']);
  });
});

describe('the status of a file', () => {
  async function sendWithDownloadFault(fault) {
    const conversation = await createConversation('5m');
    conversation.environment.relay.injectFault({ operation: DOWNLOAD, ...fault });
    await sendFile(conversation, SMALL_FILE);
    return conversation;
  }

  it.each([
    ['stalls', { effect: 'stall', count: Infinity }],
    ['is damaged', { effect: 'alterResponse', alter: (bytes) => flipBit(bytes, 0) }],
  ])('is never delivered if its download %s', async (_description, fault) => {
    const { environment, sender, recipientId } = await sendWithDownloadFault(fault);
    expect(await listStatuses(sender, recipientId)).toEqual(['sent']);

    await environment.advance(6 * MINUTE_MS);

    expect(await sender.listBodies(recipientId)).toEqual(['deliveryUnconfirmed']);
  });

  it('becomes delivered when a retried download is verified', async () => {
    const { environment, sender, recipientId } = await sendWithDownloadFault({
      effect: 'disconnect',
    });

    await exhaustRetries(environment);

    expect(await listStatuses(sender, recipientId)).toEqual(['delivered']);
  });
});

describe('the relay’s fragments', () => {
  /** Deletes a file for both during its upload. The relay stores the PUT after the DELETE. */
  async function storeFragmentAfterDeletion() {
    const conversation = await createConversation();
    const { environment, sender } = conversation;
    const { relay } = environment;
    const handleRequest = jest.spyOn(relay, 'handleRequest');
    relay.injectFault({ operation: UPLOAD, effect: 'stall' });
    const { outgoingKey, mediaId } = await sendFile(conversation, SMALL_FILE);
    const [lateRequest] = handleRequest.mock.calls.findLast(([{ method }]) => method === 'PUT');
    await sender.services.messages.deleteForBoth(outgoingKey);
    await environment.waitUntilIdle();
    relay.handleRequest(lateRequest);
    expect(relay.getFragmentCount(mediaId)).toBe(1);
    return { ...conversation, mediaId };
  }

  it('are removed when one is stored after Delete for both', async () => {
    const { environment, mediaId } = await storeFragmentAfterDeletion();

    await environment.advance(3 * MINUTE_MS);

    expect(environment.relay.getFragmentCount(mediaId)).toBe(0);
  });

  it('are removed at the next start if the app was closed meanwhile', async () => {
    const { environment, sender, mediaId } = await storeFragmentAfterDeletion();
    sender.kill();
    await environment.advance(HOUR_MS);

    await sender.start();
    await environment.waitUntilIdle();

    expect(environment.relay.getFragmentCount(mediaId)).toBe(0);
  });

  it('are not deleted again at expiry if the file is delivered after Delete for me', async () => {
    const conversation = await createConversation('1h');
    const { environment, sender, recipient } = conversation;
    await environment.setOnline(recipient, false);
    await sender.services.messages.deleteForMe(
      (await sendFile(conversation, SMALL_FILE)).outgoingKey,
    );
    await environment.setOnline(recipient, true);
    environment.relay.requests.length = 0;

    await environment.advance(2 * HOUR_MS);

    const operations = environment.relay.requests.map(({ operation }) => operation);
    expect(operations).not.toContain('DELETE /media/:id');
  });

  it('are removed when an undelivered file expires after Delete for me', async () => {
    const conversation = await createConversation('1h');
    const { environment, sender, recipient } = conversation;
    await environment.setOnline(recipient, false);
    const { outgoingKey, mediaId } = await sendFile(conversation, SMALL_FILE);
    await sender.services.messages.deleteForMe(outgoingKey);

    await environment.advance(59 * MINUTE_MS);
    expect(environment.relay.getFragmentCount(mediaId)).toBe(1);
    await environment.advance(2 * MINUTE_MS);

    expect(environment.relay.getFragmentCount(mediaId)).toBe(0);
  });
});
