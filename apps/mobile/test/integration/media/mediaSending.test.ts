import { Buffer } from 'node:buffer';
import { randomBytes } from 'node:crypto';
import { FRAGMENT_BYTES, MAX_FILE_BYTES } from '../../../src/model/media';
import { DAY_MS } from '../../../src/model/timer';
import { createConversation } from '../../createTestEnvironment';
import { readMediaFixture } from '../../fakes/mediaFakes';
import {
  getMessage,
  hashBytes,
  listFragmentFiles,
  listRequestedIndexes,
  listTemporaryFiles,
  stageFile,
  readOpenedFile,
  sendAttachment,
  sendFile,
  UPLOAD,
} from '../mediaActions';

const DOCUMENT = { bytes: Buffer.from('SecretDocument') };

describe('file sizes', () => {
  it.each([1, FRAGMENT_BYTES, FRAGMENT_BYTES + 1, MAX_FILE_BYTES])(
    'delivers %i bytes intact',
    async (sizeBytes) => {
      const conversation = await createConversation();
      const bytes = randomBytes(sizeBytes);
      const { incomingKey } = await sendFile(conversation, { bytes });

      const receivedBytes = await readOpenedFile(conversation.recipient, incomingKey);
      expect(hashBytes(receivedBytes)).toBe(hashBytes(bytes));
    },
  );

  it.each([
    [0, 'empty'],
    [MAX_FILE_BYTES + 1, 'tooLarge'],
  ])('refuses %i bytes as %s before any upload', async (sizeBytes, reason) => {
    const conversation = await createConversation();
    const sending = sendFile(conversation, { bytes: new Uint8Array(sizeBytes) });

    await expect(sending).rejects.toMatchObject({ reason });
    expect(listRequestedIndexes(conversation.environment, UPLOAD)).toEqual([]);
  });
});

describe('file names', () => {
  describe.each([
    ['报告 #1 100%.pdf', '报告 #1 100%.pdf', '报告 #1 100%.pdf'],
    ['../../a.db', '../../a.db', '_.._a.db'],
    ['a.pdf/../../b', 'a.pdf/../../b', 'a.pdf_.._.._b.bin'],
    ['..', '..', 'Document.bin'],
    ['invoice\u202Efdp.exe', 'invoicefdp.exe', 'invoicefdp.exe'],
    ['تقرير.DOCX', 'تقرير.DOCX', 'تقرير.docx'],
    [
      `${'a'.repeat(296)}.txt`,
      `${'a'.repeat(234)}…${'a'.repeat(16)}.txt`,
      `${'a'.repeat(200)}.txt`,
    ],
    [`${'报'.repeat(100)}.txt`, `${'报'.repeat(100)}.txt`, `${'报'.repeat(66)}.txt`],
    [null, null, 'Document.bin'],
  ])('%s', (fileName, expectedDisplayName, expectedPathName) => {
    it('is displayed as plain text', async () => {
      const conversation = await createConversation();

      const { incomingKey } = await sendFile(conversation, { ...DOCUMENT, fileName });

      const { media } = await getMessage(conversation.recipient, incomingKey);
      expect(media.fileName).toBe(expectedDisplayName);
    });

    it('opens under a sanitized name in its own directory', async () => {
      const conversation = await createConversation();
      const { recipient } = conversation;
      const { incomingKey } = await sendFile(conversation, { ...DOCUMENT, fileName });
      const mediaId = (await getMessage(recipient, incomingKey)).media.id;

      const { path } = await recipient.services.media.openMedia(incomingKey);

      expect(recipient.platform.files.listFiles()).toEqual([`/media/${mediaId}/0`, path]);
      expect(path.replace(/^\/temporary\/[0-9a-f-]{36}\//, '')).toBe(expectedPathName);
    });
  });

  it("deletes a document's directory when its viewer closes", async () => {
    const conversation = await createConversation();
    const { services, platform } = conversation.recipient;
    const { incomingKey } = await sendFile(conversation, DOCUMENT);

    await (await services.media.openMedia(incomingKey)).close();

    expect(await platform.files.listDirectory(platform.files.temporaryDirectory)).toEqual([]);
  });

  it('takes the extension of an unnamed document from its type', async () => {
    const conversation = await createConversation();
    const { incomingKey } = await sendFile(conversation, { ...DOCUMENT, mime: 'application/pdf' });

    const { path } = await conversation.recipient.services.media.openMedia(incomingKey);
    expect(path).toMatch(/\.pdf$/);
  });
});

describe('metadata', () => {
  it.each([
    ['image', 'gps-orientation-6.jpg'],
    ['image', 'gps.png'],
    ['image', 'animated.gif'],
    ['video', 'location.mp4'],
    ['video', 'timed-metadata.mov'],
  ])('delivers the %s %s without its metadata or name', async (kind, fixtureName) => {
    const conversation = await createConversation('1h');
    const selection = { kind, bytes: readMediaFixture(fixtureName), fileName: 'IMG_0042' };
    const { incomingKey } = await sendFile(conversation, selection);

    const { media } = await getMessage(conversation.recipient, incomingKey);
    const receivedBytes = await readOpenedFile(conversation.recipient, incomingKey);
    expect(media.fileName).toBeNull();
    expect(receivedBytes.toString('latin1')).not.toMatch(/Secret|Exif|48\.858/);
    expect(Buffer.from(media.thumbnail, 'base64').toString('latin1')).not.toMatch(/Secret|Exif/);
  });

  it('delivers a document unchanged', async () => {
    const conversation = await createConversation();
    const bytes = Buffer.from(readMediaFixture('gps-orientation-6.jpg'));
    const { incomingKey } = await sendFile(conversation, { bytes });

    expect(await readOpenedFile(conversation.recipient, incomingKey)).toEqual(bytes);
  });

  it('sends no thumbnail with the After read timer', async () => {
    const conversation = await createConversation('afterRead');
    const selection = { kind: 'image', bytes: readMediaFixture('progressive.jpg') };
    const { incomingKey } = await sendFile(conversation, selection);

    expect((await getMessage(conversation.recipient, incomingKey)).media.thumbnail).toBeNull();
  });
});

describe('plaintext', () => {
  it('is on neither device after delivery', async () => {
    const conversation = await createConversation();
    await sendFile(conversation, DOCUMENT);

    for (const { platform } of [conversation.sender, conversation.recipient]) {
      const [fragmentPath, ...otherPaths] = platform.files.listFiles();
      const fragment = Buffer.from(await platform.files.readFile(fragmentPath));
      expect(fragment.includes(DOCUMENT.bytes)).toBe(false);
      expect(otherPaths).toEqual([]);
    }
  });

  it('is deleted once the attachment is prepared', async () => {
    const { sender } = await createConversation();
    await stageFile(sender, DOCUMENT);

    expect(listTemporaryFiles(sender)).toEqual([]);
  });

  it('is deleted at the next start after a kill while picking', async () => {
    const { sender } = await createConversation();
    await sender.platform.picker.selectFiles([DOCUMENT]);
    await sender.restart();

    expect(listTemporaryFiles(sender)).toEqual([]);
  });
});

describe('a refused send', () => {
  it('keeps a recording when the trial has ended', async () => {
    const conversation = await createConversation();
    const { environment, sender } = conversation;
    await environment.advance(8 * DAY_MS);
    const attachment = await (await sender.services.media.startRecording(jest.fn())).stop();

    const sending = sendAttachment(conversation, attachment);
    await expect(sending).rejects.toMatchObject({ reason: 'subscriptionRequired' });
    expect(listFragmentFiles(sender)).toHaveLength(1);
  });

  it('keeps the picked file and no fragment when the disk fills', async () => {
    const conversation = await createConversation();
    const { files } = conversation.sender.platform;
    files.capacityBytes = 5 * FRAGMENT_BYTES;

    const sending = sendFile(conversation, { bytes: randomBytes(3 * FRAGMENT_BYTES) });
    await expect(sending).rejects.toMatchObject({ reason: 'diskFull' });
    expect(files.listFiles()).toEqual([expect.stringContaining(files.temporaryDirectory)]);
  });

  it('leaves no fragment after a kill between encryption and the commit', async () => {
    const { sender } = await createConversation();
    await stageFile(sender, DOCUMENT);
    expect(listFragmentFiles(sender)).toHaveLength(1);

    await sender.restart();
    expect(listFragmentFiles(sender)).toEqual([]);
  });
});
