import { MINUTE_MS } from '../src/model/timer';
import { expect, test, type Device } from './harness/fixtures';
import { getOpenPhoto } from './harness/images';
import { createDocument, readMediaFixture, sendFile, sendVoiceMessage } from './harness/media';
import { createLongText, expectUnreadCount, getCountdowns, scrollView } from './harness/reading';

const MESSAGE_COUNT = 100;

/** A kind that "Show next" stops at: how it is sent, its card, and how it is read to its end. */
interface Card {
  send: (sender: Device) => Promise<void>;
  controlName: string;
  read: (recipient: Device) => Promise<void>;
}

const LONG_MESSAGE: Card = {
  send: (sender) => sender.send(createLongText('A')),
  controlName: 'Long message',
  async read(recipient) {
    await expect(recipient.getText('Start A.')).toBeInViewport();
    await scrollView(recipient, 'reader-text', 100_000);
    await expect(recipient.getText('End A.')).toBeInViewport();
    await recipient.tap('Close');
  },
};

const PHOTO: Card = {
  send: async (sender) =>
    sendFile(
      sender,
      'Photos and videos',
      await readMediaFixture('gps.png', 'image/png'),
      'The bridge',
    ),
  controlName: 'Photo',
  async read(recipient) {
    await expect(getOpenPhoto(recipient)).toBeAttached();
    await expect(recipient.getText('The bridge')).toBeVisible();
    await recipient.waitPastReadDelay();
    await recipient.tap('Close');
  },
};

const VIDEO: Card = {
  send: async (sender) =>
    sendFile(sender, 'Photos and videos', await readMediaFixture('location.mp4', 'video/mp4')),
  controlName: 'Video',
  async read(recipient) {
    await expect(recipient.getControl('Play again')).toBeVisible();
    await recipient.tap('Close');
  },
};

const DOCUMENT: Card = {
  send: (sender) => sendFile(sender, 'Document', createDocument('notes.pdf', '%PDF-1.7')),
  controlName: 'notes.pdf',
  async read(recipient) {
    const download = recipient.page.waitForEvent('download');
    await recipient.tap('Open with…');
    await download;
    await recipient.tap('Close');
  },
};

const VOICE: Card = {
  send: (sender) => sendVoiceMessage(sender, 1),
  controlName: 'Play voice message',
  read: (recipient) => expect(getCountdowns(recipient)).toBeVisible(),
};

const CARDS_BY_NUMBER = new Map([
  [12, LONG_MESSAGE],
  [30, PHOTO],
  [47, VOICE],
  [65, VIDEO],
  [66, DOCUMENT],
]);

/** From 10 to 370 bytes. */
function createText(number: number): string {
  const sentenceCount = [0, 0, 1, 0, 3, 0, 0, 0, 0, 0, 0, 0, 12][number % 13];
  return `Message ${number}.${' The tide turns at about noon.'.repeat(sentenceCount)}`;
}

async function countUnread(device: Device): Promise<number> {
  const bar = device.getControl('Show next').locator('..');
  return (await bar.count()) === 0 ? 0 : parseInt(await bar.innerText());
}

test('100 unread messages of mixed length and kind are all read at a slow pace', async ({
  pair: { initiator: sender, joiner: recipient },
  advanceClock,
}) => {
  test.slow();
  await recipient.tap('Back');
  for (let number = 1; number <= MESSAGE_COUNT; number++) {
    const card = CARDS_BY_NUMBER.get(number);
    await (card ? card.send(sender) : sender.send(createText(number)));
    // Media gets its position when its upload completes.
    if (card) await expect(recipient.getText(`${number} new messages`)).toBeVisible();
  }
  await expect(sender.getStatusIcon('Message 100.', 'Delivered')).toBeVisible();
  await recipient.openChat('Kite');

  let readCount = 0;
  while (readCount < MESSAGE_COUNT) {
    const unreadCount = MESSAGE_COUNT - readCount;
    await expectUnreadCount(recipient, unreadCount);
    await recipient.tap('Show next');

    const card = CARDS_BY_NUMBER.get(readCount + 1);
    if (card) {
      await expect(recipient.getControl(card.controlName)).toBeInViewport({ ratio: 1 });
      await recipient.tap(card.controlName);
      await card.read(recipient);
    }
    await expect.poll(() => countUnread(recipient)).toBeLessThan(unreadCount);
    const newReadCount = MESSAGE_COUNT - (await countUnread(recipient));
    for (let number = readCount + 1; !card && number <= newReadCount; number++) {
      const bubble = recipient.getBubble(createText(number));
      // A batch starts on screen, but it can be taller than the list.
      if (number > readCount + 1) await bubble.scrollIntoViewIfNeeded();
      await expect(bubble).toBeInViewport({ ratio: 0.95 });
    }
    await expect(getCountdowns(recipient)).toHaveCount(newReadCount - readCount);
    readCount = newReadCount;

    await advanceClock(5 * MINUTE_MS);
    await expect(recipient.page.locator('[role="timer"]:visible')).toHaveCount(0);
  }

  await expect(recipient.getText('No messages')).toBeVisible();
  await expect(sender.getText('No messages')).toBeVisible();
});
