import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../src/model/timer';
import { expect, test, type Device } from './harness/fixtures';
import {
  createLongText,
  expectUnreadCount,
  getCountdowns,
  getMaskedBubbles,
  openBacklog,
  scrollView,
} from './harness/reading';

const COUNTDOWN_MS = 31 * SECOND_MS;

/** Reveals the next batch, which must be "Message `first`." to "Message `last`.". */
async function showNext(device: Device, first: number, last: number): Promise<void> {
  await device.tap('Show next');
  await expect(device.getBubble(`Message ${first}.`)).toBeInViewport({ ratio: 1 });
  await expect(device.getBubble(`Message ${last}.`)).toBeInViewport({ ratio: 1 });
}

test.describe('a backlog', () => {
  test('stays unread when it is scrolled to its end', async ({ pair, advanceClock }) => {
    const { initiator, joiner } = pair;
    await openBacklog(initiator, joiner, 66);

    await expect(async () => {
      await scrollView(joiner, 'message-list', 400);
      await joiner.waitPastReadDelay();
      await expect(joiner.getControl('Jump to latest')).toBeHidden({ timeout: 100 });
    }).toPass({ intervals: [0] });
    await advanceClock(COUNTDOWN_MS);

    await expectUnreadCount(joiner, 66);
    await expect(initiator.getStatusIcon('Message 66.', 'Delivered')).toBeVisible();
  });

  test('stays unread while nothing is touched', async ({ pair, advanceClock }) => {
    await openBacklog(pair.initiator, pair.joiner, 70);

    for (let round = 0; round < 5; round++) {
      await pair.joiner.waitPastReadDelay();
      await advanceClock(COUNTDOWN_MS);
    }

    await expectUnreadCount(pair.joiner, 70);
    expect(await pair.joiner.page.content()).not.toMatch(/Message \d/);
  });

  test('is found again after a reply and after Jump to latest', async ({ pair }) => {
    const { initiator, joiner } = pair;
    await openBacklog(initiator, joiner, 70);
    await showNext(joiner, 1, 8);

    await joiner.send('Still reading');
    await expectUnreadCount(joiner, 62);
    await showNext(joiner, 9, 16);
    await joiner.tap('Jump to latest');
    await expect(joiner.getBubble('Still reading')).toBeInViewport();

    await expectUnreadCount(joiner, 54);
    await showNext(joiner, 17, 24);
  });

  test('resumes at the next message after the background', async ({ pair, advanceClock }) => {
    const { initiator, joiner } = pair;
    await openBacklog(initiator, joiner, 70);
    await showNext(joiner, 1, 8);
    await showNext(joiner, 9, 16);
    for (const number of [17, 18]) {
      await getMaskedBubbles(joiner)
        .and(joiner.page.locator(':below(:text("unread"))'))
        .first()
        .click();
      await expect(joiner.getBubble(`Message ${number}.`)).toBeVisible();
    }

    await joiner.configure({ appState: 'background' });
    await advanceClock(40 * SECOND_MS);
    await joiner.configure({ appState: 'active' });
    await joiner.waitPastReadDelay();

    await expectUnreadCount(joiner, 52);
    await showNext(joiner, 19, 26);
  });

  test('keeps a revealed batch on screen when the previous one expires', async ({
    pair: { initiator, joiner },
    advanceClock,
  }) => {
    await openBacklog(initiator, joiner, 20);
    await showNext(joiner, 1, 8);
    await advanceClock(20 * SECOND_MS);
    await showNext(joiner, 9, 16);

    await advanceClock(11 * SECOND_MS);
    await joiner.waitPastReadDelay();

    await expect(joiner.getBubble('Message 9.')).toBeInViewport({ ratio: 1 });
    await expect(joiner.getBubble('Message 16.')).toBeInViewport({ ratio: 1 });
  });
});

test('the bar leads to a message that sorts above newer ones', async ({
  pair: { initiator, joiner },
}) => {
  await initiator.configure({ isOnline: false });
  await initiator.send('Written offline');
  await joiner.sendNumberedTexts(12);

  await initiator.configure({ isOnline: true });
  await expectUnreadCount(joiner, 1);
  await joiner.tap('Show next');

  await expect(joiner.getBubble('Written offline')).toBeInViewport({ ratio: 1 });
});

test.describe('an arrival in an open chat', () => {
  test('is shown without a tap', async ({ pair: { initiator, joiner } }) => {
    await initiator.send('Hello');

    await expect(joiner.getBubble('Hello').getByTestId('countdown')).toBeVisible();
  });

  test('waits for a tap after a minute without a touch', async ({ pair, advanceClock }) => {
    const { initiator, joiner } = pair;
    await advanceClock(61 * SECOND_MS);
    await initiator.send('Hello');
    await expectUnreadCount(joiner, 1);

    await getMaskedBubbles(joiner).click();

    await expect(initiator.getStatusIcon('Hello', 'Read')).toBeVisible();
  });

  test('is shown again after a touch', async ({ pair: { initiator, joiner }, advanceClock }) => {
    await advanceClock(61 * SECOND_MS);
    await joiner.getText('No messages').click();

    await initiator.sendUntilRead('Hello', joiner);
  });

  test('behind a sheet stays masked when the sheet closes', async ({ pair }) => {
    const { initiator, joiner } = pair;
    await joiner.tap('Disappearing timer:');
    await initiator.send('Hello');
    await expect(initiator.getStatusIcon('Hello', 'Delivered')).toBeVisible();
    await joiner.waitPastReadDelay();

    await joiner.tap('After read');
    await joiner.waitPastReadDelay();

    await expectUnreadCount(joiner, 1);
  });

  test('does not push running countdowns off the screen', async ({ pair }) => {
    const { initiator, joiner } = pair;

    await initiator.sendNumberedTexts(16);

    await expect(joiner.getControl('Jump to latest')).toBeVisible();
    await expect(joiner.getBubble('Message 1.')).toBeInViewport({ ratio: 1 });
  });
});

test('masked text reaches no label, sheet or quote', async ({ pair: { initiator, joiner } }) => {
  await joiner.configure({ isScreenReaderEnabled: true });
  await initiator.send('Secret');
  await initiator.longPress('Secret');
  await initiator.tap('Reply');
  await initiator.setTimer('1 hour');
  await initiator.send('See above');
  await expect(joiner.getBubble('See above')).toBeVisible();

  await getMaskedBubbles(joiner).click({ delay: SECOND_MS });
  await expect(joiner.getSheet('Message actions')).toBeVisible();
  await expect(joiner.getControl('Copy')).toBeHidden();
  expect(await joiner.page.content()).not.toMatch(/secret/i);
  await joiner.tap('Reply');

  await expect(joiner.getControl('Cancel reply')).toBeVisible();
  expect(await joiner.page.content()).not.toMatch(/secret/i);
});

test('a swipe to reply does not reveal', async ({ pair: { initiator, joiner } }) => {
  await joiner.configure({ isScreenReaderEnabled: true });
  await initiator.send('Secret');
  await expectUnreadCount(joiner, 1);
  await getMaskedBubbles(joiner).hover();
  const box = (await getMaskedBubbles(joiner).boundingBox())!;

  await joiner.page.mouse.down();
  await joiner.page.mouse.move(box.x + box.width / 2 + 80, box.y + box.height / 2, { steps: 8 });
  await joiner.page.mouse.up();

  await expect(joiner.getControl('Cancel reply')).toBeVisible();
  await joiner.waitPastReadDelay();
  await expectUnreadCount(joiner, 1);
});

test.describe('a 700-word message', () => {
  test.beforeEach(async ({ pair: { initiator, joiner } }) => {
    await initiator.send(createLongText('A'));
    await joiner.tap('Long message');
    await expect(joiner.getText('Start A.')).toBeInViewport();
    await expect(initiator.getStatusIcon('Start A.', 'Read')).toBeVisible();
  });

  test('goes 30 seconds after it is finished and closed', async ({ pair, advanceClock }) => {
    const { initiator, joiner } = pair;
    await advanceClock(10 * MINUTE_MS);
    await scrollView(joiner, 'reader-text', 100_000);
    await expect(joiner.getText('End A.')).toBeInViewport();
    await advanceClock(MINUTE_MS);

    await joiner.tap('Close');
    await expect(getCountdowns(joiner)).toHaveText(/^[1-3]\ds$/);
    await expect(getCountdowns(initiator)).toBeAttached();
    await advanceClock(COUNTDOWN_MS);

    await expect(joiner.getText('No messages')).toBeVisible();
    await expect(initiator.getText('No messages')).toBeVisible();
  });

  test('resumes where it stopped, also after a kill', async ({ pair, advanceClock }) => {
    const { joiner } = pair;
    const getOffset = () => joiner.getTestId('reader-text').evaluate((view) => view.scrollTop);
    await scrollView(joiner, 'reader-text', 1200);
    await expect.poll(getOffset).toBe(1200);
    await joiner.tap('Close');
    await expect(joiner.getBubble('Unfinished · goes in')).toContainText('Tap to continue');
    await joiner.waitPastReadDelay();

    await advanceClock(HOUR_MS);
    await joiner.relaunchIntoChat('Kite');
    await joiner.tap('Long message');

    await expect.poll(getOffset).toBeCloseTo(1200, -1);
  });

  test('leaves both phones a day after it was opened', async ({ pair, advanceClock }) => {
    await advanceClock(DAY_MS);

    await expect(pair.joiner.getText('No messages')).toBeVisible();
    await expect(pair.initiator.getText('No messages')).toBeVisible();
  });
});

test('a message that expires unread leaves a notice on both phones', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  await joiner.tap('Back');
  await initiator.setTimer('5 minutes');
  await initiator.send('Never opened');
  await expect(initiator.getStatusIcon('Never opened', 'Delivered')).toBeVisible();

  await advanceClock(5 * MINUTE_MS);
  await joiner.openChat('Kite');

  await expect(initiator.getText('Expired · no read receipt')).toBeVisible();
  await expect(joiner.getText('A message expired unread')).toBeVisible();
  for (const device of [initiator, joiner]) {
    await expect(device.getBubble('Never opened')).toBeHidden();
  }
});
