import { randomBytes } from 'node:crypto';
import { FRAGMENT_BYTES } from '../../../src/model/media';
import { MINUTE_MS, SECOND_MS } from '../../../src/model/timer';
import { createConversation } from '../../createTestEnvironment';
import {
  getMessage,
  listFragmentFiles,
  listTemporaryFiles,
  sendAttachment,
  sendFile,
} from '../mediaActions';

async function deliverFile(timer?) {
  const conversation = await createConversation(timer);
  const keys = await sendFile(conversation, { bytes: randomBytes(3 * FRAGMENT_BYTES) });
  return { ...conversation, ...keys, media: conversation.recipient.services.media };
}

describe('a 2-minute After read voice message', () => {
  async function startPlayback() {
    const conversation = await createConversation('afterRead');
    const { sender, recipient } = conversation;
    sender.platform.recorder.durationMs = 2 * MINUTE_MS;
    const recording = await sender.services.media.startRecording(() => undefined);
    const keys = await sendAttachment(conversation, await recording.stop());
    const opened = await recipient.services.media.openMedia(keys.incomingKey);
    await conversation.environment.advance(2 * MINUTE_MS);
    return { ...conversation, ...keys, opened };
  }

  it('plays to the end', async () => {
    const { recipient, opened } = await startPlayback();

    expect(listTemporaryFiles(recipient)).toEqual([opened.path]);
  });

  it('expires on both devices 30 seconds after playback ends', async () => {
    const { environment, sender, recipient, opened, incomingKey } = await startPlayback();
    const countFragmentFiles = () => [sender, recipient].flatMap(listFragmentFiles).length;
    await recipient.services.messages.markFinished(incomingKey);
    await recipient.services.messages.markClosed(incomingKey);
    await opened.close();

    await environment.advance(30 * SECOND_MS - 1);
    expect(countFragmentFiles()).toBe(2);
    await environment.advance(1);
    expect(countFragmentFiles()).toBe(0);
  });
});

describe('opening media', () => {
  it('leaves the message unread until it is shown', async () => {
    const { environment, sender, media, incomingKey, outgoingKey } = await deliverFile();
    await media.openMedia(incomingKey);
    await environment.waitUntilIdle();

    expect((await getMessage(sender, outgoingKey)).status).toBe('delivered');
  });

  it("starts no countdown on the sender's own copy", async () => {
    const { sender, outgoingKey } = await deliverFile();
    await sender.services.messages.markFinished(outgoingKey);
    await sender.services.messages.markClosed(outgoingKey);

    expect(await getMessage(sender, outgoingKey)).toMatchObject({
      status: 'delivered',
      readAt: null,
    });
  });

  it('gives each viewer its own file', async () => {
    const { recipient, media, incomingKey } = await deliverFile();
    const [first, second] = await Promise.all([1, 2].map(() => media.openMedia(incomingKey)));
    await first.close();

    expect(listTemporaryFiles(recipient)).toEqual([second.path]);
  });

  it.each([
    ['cancelled', ({ controller }) => controller.abort()],
    ['diskFull', ({ files }) => (files.capacityBytes = 0)],
    ['damaged', ({ files, mediaId }) => files.writeFile(`/media/${mediaId}/2`, randomBytes(99))],
  ])('leaves no plaintext and the message unread when it ends as %s', async (reason, interrupt) => {
    const { recipient, media, incomingKey } = await deliverFile();
    const mediaId = (await getMessage(recipient, incomingKey)).media.id;
    const controller = new AbortController();
    const onProgress = () => interrupt({ controller, files: recipient.platform.files, mediaId });

    const opening = media.openMedia(incomingKey, { signal: controller.signal, onProgress });
    await expect(opening).rejects.toMatchObject({ reason });
    expect(listTemporaryFiles(recipient)).toEqual([]);
    expect((await getMessage(recipient, incomingKey)).status).toBe('delivered');
  });
});

describe('leaving the app during decryption', () => {
  async function leaveWhileOpening(lockDelayMs) {
    const delivery = await deliverFile();
    const { environment, recipient, media, incomingKey } = delivery;
    await recipient.services.appLock.setDelayMs(lockDelayMs);
    const onProgress = jest.fn().mockImplementationOnce(() => {
      recipient.platform.appState.setState('background');
    });
    const opening = media.openMedia(incomingKey, { onProgress });
    await environment.waitUntilIdle();
    return { ...delivery, opening };
  }

  async function returnToApp({ environment, recipient }) {
    recipient.platform.appState.setState('active');
    await environment.waitUntilIdle();
  }

  it('keeps the message unread and encrypted until the user returns', async () => {
    const viewing = await leaveWhileOpening(MINUTE_MS);
    const { recipient, incomingKey, opening } = viewing;
    expect((await getMessage(recipient, incomingKey)).status).toBe('delivered');
    expect(listTemporaryFiles(recipient)).toEqual([]);

    await returnToApp(viewing);
    expect(listTemporaryFiles(recipient)).toEqual([(await opening).path]);
  });

  it('keeps the file encrypted until the app is unlocked', async () => {
    const viewing = await leaveWhileOpening(0);
    const { recipient, opening } = viewing;
    await returnToApp(viewing);
    expect(listTemporaryFiles(recipient)).toEqual([]);

    await recipient.services.appLock.unlock();
    const { path } = await opening;
    expect(listTemporaryFiles(recipient)).toEqual([path]);
  });
});

describe('an open viewer', () => {
  it.each([
    [
      'a deletion request',
      ({ sender, outgoingKey }) => sender.services.messages.deleteForBoth(outgoingKey),
    ],
    ['its deadline', ({ environment }) => environment.advance(6 * MINUTE_MS)],
    [
      'removing the contact',
      ({ recipient, senderId }) => recipient.services.contacts.removeContact(senderId),
    ],
    ['a wipe', ({ recipient }) => recipient.runtime.wipeIdentity()],
  ])('is revoked, and its files deleted, by %s', async (_name, deleteMessage) => {
    const delivery = await deliverFile('5m');
    const onRevoked = jest.fn();
    await delivery.media.openMedia(delivery.incomingKey, { onRevoked });
    await deleteMessage(delivery);
    await delivery.environment.waitUntilIdle();

    expect(onRevoked).toHaveBeenCalledTimes(1);
    expect(delivery.recipient.platform.files.listFiles()).toEqual([]);
  });

  it('is not revoked by the deletion of another message', async () => {
    const delivery = await deliverFile();
    const { environment, recipient, media, incomingKey } = delivery;
    const opened = await media.openMedia(incomingKey);
    const other = await sendFile(delivery, { bytes: randomBytes(10) });
    await recipient.services.messages.deleteForMe(other.incomingKey);
    await environment.waitUntilIdle();

    expect(listTemporaryFiles(recipient)).toEqual([opened.path]);
  });

  it('leaves no plaintext when the message is deleted during decryption', async () => {
    const { environment, recipient, media, incomingKey } = await deliverFile();
    const { files } = recipient.platform;
    const appendFile = files.appendFile.bind(files);
    jest.spyOn(files, 'appendFile').mockImplementationOnce(async (path, bytes) => {
      await recipient.services.messages.deleteForMe(incomingKey);
      await environment.waitUntilIdle();
      await appendFile(path, bytes);
    });

    await expect(media.openMedia(incomingKey)).rejects.toMatchObject({ reason: 'unavailable' });
    expect(listTemporaryFiles(recipient)).toEqual([]);
  });

  it('leaves no plaintext at the next start after a kill', async () => {
    const { recipient, media, incomingKey } = await deliverFile();
    await media.openMedia(incomingKey);
    await recipient.restart();

    expect(listTemporaryFiles(recipient)).toEqual([]);
  });
});
