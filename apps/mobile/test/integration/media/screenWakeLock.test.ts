import { randomBytes } from 'node:crypto';
import { FRAGMENT_BYTES } from '../../../src/model/media';
import { createConversation } from '../../createTestEnvironment';
import { readMediaFixture } from '../../fakes/mediaFakes';
import { DOWNLOAD, stageFile, sendFile, UPLOAD } from '../mediaActions';

const FILE = { bytes: randomBytes(2 * FRAGMENT_BYTES) };

const isScreenKeptOn = (device) => device.platform.screenWakeLock.holderCount > 0;

describe('the screen', () => {
  it('stays on while a video is compressed', async () => {
    const { sender } = await createConversation();
    let wasKeptOn = false;
    sender.platform.compressor.transform = (bytes) => {
      wasKeptOn = isScreenKeptOn(sender);
      return bytes;
    };

    await stageFile(sender, { kind: 'video', bytes: readMediaFixture('location.mp4') });

    expect(wasKeptOn).toBe(true);
  });

  it.each([
    [UPLOAD, 'sender'],
    [DOWNLOAD, 'recipient'],
  ])('stays on during %s', async (operation, deviceName) => {
    const conversation = await createConversation();
    conversation.environment.relay.injectFault({ operation, effect: 'stall' });

    await sendFile(conversation, FILE);

    expect(isScreenKeptOn(conversation[deviceName])).toBe(true);
  });

  it('can turn off while a transfer waits for the network', async () => {
    const conversation = await createConversation();
    await conversation.environment.setOnline(conversation.sender, false);

    await sendFile(conversation, FILE);

    expect(isScreenKeptOn(conversation.sender)).toBe(false);
  });

  it('can turn off after a transfer', async () => {
    const conversation = await createConversation();

    await sendFile(conversation, FILE);

    expect([conversation.sender, conversation.recipient].some(isScreenKeptOn)).toBe(false);
  });
});
