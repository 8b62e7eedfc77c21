import { randomBytes } from 'node:crypto';
import { FRAGMENT_BYTES } from '../../../src/model/media';
import { HOUR_MS, MINUTE_MS } from '../../../src/model/timer';
import { WINDOW_SIZE } from '../../../src/services/media/fragmentWindow';
import { createConversation } from '../../createTestEnvironment';
import { exhaustRetries, STALL_PAIRING_CHECKS } from '../helpers';
import {
  getMessage,
  hashBytes,
  listFragmentFiles,
  listRequestedIndexes,
  readOpenedFile,
  sendFile,
  UPLOAD,
} from '../mediaActions';

const LARGE_FILE = { bytes: randomBytes(7 * FRAGMENT_BYTES) };
const SMALL_FILE = { bytes: randomBytes(10) };

async function startStalledUpload(timer?) {
  const conversation = await createConversation(timer);
  const { relay } = conversation.environment;
  relay.injectFault({ operation: UPLOAD, effect: 'stall', fragmentIndex: 3 });
  return { ...conversation, ...(await sendFile(conversation, LARGE_FILE)) };
}

/** Every request for `fault` fails until the message has failed. */
async function failSend(fault) {
  const conversation = await createConversation();
  const { environment } = conversation;
  environment.relay.injectFault({
    effect: 'refuse',
    code: 'unavailable',
    count: Infinity,
    ...fault,
  });
  const keys = await sendFile(conversation, LARGE_FILE);
  await exhaustRetries(environment);
  environment.relay.clearFaults();
  return { ...conversation, ...keys };
}

describe('a stalled upload', () => {
  it('reports the fragments before the stalled one as progress', async () => {
    const { sender, outgoingKey } = await startStalledUpload();

    expect(await getMessage(sender, outgoingKey)).toMatchObject({
      status: 'pending',
      media: { state: 'uploading', nextFragmentIndex: 3 },
    });
  });

  it('sends no fragment beyond its window', async () => {
    const { environment } = await startStalledUpload();

    expect(listRequestedIndexes(environment, UPLOAD)).toHaveLength(3 + WINDOW_SIZE);
  });

  it('does not delay a text', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await startStalledUpload();
    await environment.sendText(sender, recipientId, 'hello');

    expect(await recipient.listBodies(senderId)).toEqual(['hello']);
  });

  it('delays the message of a later file, but not its upload', async () => {
    const upload = await startStalledUpload();
    const { incomingKey, mediaId } = await sendFile(upload, SMALL_FILE);

    expect(upload.environment.relay.getFragmentCount(mediaId)).toBe(1);
    expect(await getMessage(upload.recipient, incomingKey)).toBeUndefined();
  });

  it('resumes at the stalled fragment after a restart', async () => {
    const { environment, sender, recipient, incomingKey } = await startStalledUpload();
    environment.relay.requests.length = 0;
    await sender.restart();
    await environment.waitUntilIdle();

    expect(listRequestedIndexes(environment, UPLOAD)).toEqual([3, 4, 5, 6]);
    expect(hashBytes(await readOpenedFile(recipient, incomingKey))).toBe(
      hashBytes(LARGE_FILE.bytes),
    );
  });

  it('continues immediately when the network changes', async () => {
    const { environment, sender, outgoingKey } = await startStalledUpload();
    await environment.setOnline(sender, true);

    expect((await getMessage(sender, outgoingKey)).status).toBe('delivered');
  });

  it('starts its timer only when it completes', async () => {
    const { environment, sender, recipient, incomingKey } = await startStalledUpload('5m');
    await environment.setOnline(sender, false);
    await environment.advance(HOUR_MS);
    await environment.setOnline(sender, true);

    const { expiresAt } = await getMessage(recipient, incomingKey);
    expect(expiresAt).toBe(environment.clock.getTime() + 5 * MINUTE_MS);
  });

  it('is deleted everywhere when it is cancelled', async () => {
    const { environment, sender, recipientId, outgoingKey, mediaId } = await startStalledUpload();
    await sender.services.media.cancelTransfer(outgoingKey);
    await environment.waitUntilIdle();

    expect(await sender.listMessages(recipientId)).toEqual([]);
    expect(listFragmentFiles(sender)).toEqual([]);
    expect(environment.relay.getFragmentCount(mediaId)).toBe(0);
  });

  it('leaves no file after a wipe', async () => {
    const { environment, sender } = await startStalledUpload();
    await sender.runtime.wipeIdentity();
    await environment.waitUntilIdle();

    expect(sender.platform.files.listFiles()).toEqual([]);
  });
});

describe('upload retries', () => {
  it('repeats a fragment after 2, 4, 8, 16 and 32 seconds', async () => {
    const conversation = await createConversation();
    const { environment } = conversation;
    environment.relay.injectFault({ operation: UPLOAD, effect: 'disconnect', count: Infinity });
    await sendFile(conversation, SMALL_FILE);

    for (const [retryIndex, seconds] of [2, 4, 8, 16, 32].entries()) {
      await environment.advance(seconds * 1000 - 1);
      expect(listRequestedIndexes(environment, UPLOAD)).toHaveLength(retryIndex + 1);
      await environment.advance(1);
      expect(listRequestedIndexes(environment, UPLOAD)).toHaveLength(retryIndex + 2);
    }
  });

  it('uses no attempt while offline', async () => {
    const conversation = await createConversation();
    const { environment, sender } = conversation;
    await environment.setOnline(sender, false);
    const { outgoingKey } = await sendFile(conversation, SMALL_FILE);
    await exhaustRetries(environment);
    await environment.setOnline(sender, true);

    expect((await getMessage(sender, outgoingKey)).status).toBe('delivered');
  });

  it('fails the message after the last retry', async () => {
    const { sender, outgoingKey } = await failSend({ operation: UPLOAD, fragmentIndex: 3 });

    expect(await getMessage(sender, outgoingKey)).toMatchObject({
      status: 'failed',
      media: { transferError: 'network' },
    });
  });

  it('fails immediately when the quota is exceeded', async () => {
    const conversation = await createConversation();
    const fault = { operation: UPLOAD, effect: 'refuse', code: 'media_quota_exceeded' };
    conversation.environment.relay.injectFault(fault);
    const { outgoingKey } = await sendFile(conversation, SMALL_FILE);

    expect(await getMessage(conversation.sender, outgoingKey)).toMatchObject({
      status: 'failed',
      media: { transferError: 'quota' },
    });
  });

  it('ends the pairing when the peer has unpaired', async () => {
    const conversation = await createConversation();
    const { environment, sender, recipient, senderId, recipientId } = conversation;
    environment.relay.injectFault(STALL_PAIRING_CHECKS);
    await recipient.services.contacts.removeContact(senderId);
    await environment.waitUntilIdle();
    await sendFile(conversation, SMALL_FILE);

    expect(await sender.getContact(recipientId)).toMatchObject({ hasEnded: true, failedCount: 1 });
  });
});

describe('resending media', () => {
  it('uploads only from the failed fragment', async () => {
    const { environment, sender, outgoingKey } = await failSend({
      operation: UPLOAD,
      fragmentIndex: 5,
    });
    environment.relay.requests.length = 0;
    await sender.services.messages.resend(outgoingKey);
    await environment.waitUntilIdle();

    expect(listRequestedIndexes(environment, UPLOAD)).toEqual([5, 6]);
    expect((await getMessage(sender, outgoingKey)).status).toBe('delivered');
  });

  it.each([
    ['the upload', { operation: UPLOAD, fragmentIndex: 5 }],
    ['the envelope', { operation: 'envelope:send' }],
  ])('replaces the fragments that the relay purged after %s failed', async (_name, fault) => {
    const { environment, sender, recipient, outgoingKey, incomingKey } = await failSend(fault);
    environment.relay.purgeMedia();
    await sender.services.messages.resend(outgoingKey);
    await environment.waitUntilIdle();

    expect(hashBytes(await readOpenedFile(recipient, incomingKey))).toBe(
      hashBytes(LARGE_FILE.bytes),
    );
  });
});
