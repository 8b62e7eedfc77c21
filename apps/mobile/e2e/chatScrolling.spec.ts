import { PAGE_SIZE } from '../src/services/messages/history';
import { expect, test, type Device } from './harness/fixtures';

async function sendNumberedTexts(device: Device, count: number): Promise<void> {
  for (let number = 1; number <= count; number++) {
    await device.send(`Message ${number}.`);
  }
}

async function scrollList(device: Device, deltaY: number): Promise<void> {
  await device.getTestId('message-list').hover();
  await device.page.mouse.wheel(0, deltaY);
}

test('a backlog that arrives in an open chat stops at its first message', async ({
  pair: { kite, wren },
}) => {
  await wren.setTimer('1 hour');
  await wren.send('Send me the list');
  await wren.configure({ appState: 'background' });
  await sendNumberedTexts(kite, 20);

  await wren.configure({ appState: 'active' });

  await expect(wren.getControl('Jump to latest')).toBeVisible();
  await expect(wren.getBubble('Message 1.')).toBeInViewport();
  await wren.waitPastReadDelay();
  await expect(kite.getStatusIcon('Message 20.', 'Delivered')).toBeVisible();

  await wren.tap('Jump to latest');
  await expect(kite.getStatusIcon('Message 20.', 'Read')).toBeVisible();
});

test('a backlog that arrives in an empty chat stops at its first message', async ({
  pair: { kite, wren },
}) => {
  await wren.configure({ appState: 'background' });
  await sendNumberedTexts(kite, 20);

  await wren.configure({ appState: 'active' });

  await expect(wren.getControl('Jump to latest')).toBeVisible();
  await expect(wren.getBubble('Message 1.')).toBeInViewport();
});

test('a new message does not move a list that the user has scrolled up', async ({
  pair: { kite, wren },
}) => {
  await kite.setTimer('1 hour');
  await sendNumberedTexts(kite, 16);
  await scrollList(kite, -2000);
  await expect(kite.getBubble('Message 1.')).toBeInViewport();

  await wren.send('Got them');

  await expect(kite.page.getByLabel('1 unread')).toBeVisible();
  await expect(kite.getBubble('Message 1.')).toBeInViewport();
});

test('scrolling up loads older pages until the start of the chat', async ({
  pair: { kite, wren },
}) => {
  test.slow();
  await wren.kill();
  await sendNumberedTexts(kite, PAGE_SIZE + 10);
  await kite.tap('Back');
  await kite.openChat('Wren');
  await expect(kite.getBubble(`Message ${PAGE_SIZE + 10}.`)).toBeInViewport();

  await expect(async () => {
    await scrollList(kite, -1000);
    await expect(kite.getText('End-to-end encrypted')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await expect(kite.getBubble('Message 1.')).toBeInViewport();
});

test('a short chat shows every message when it is opened again', async ({ pair: { kite } }) => {
  await kite.setTimer('1 hour');
  await sendNumberedTexts(kite, 8);
  await kite.tap('Back');

  await kite.openChat('Wren');

  await expect(kite.getBubble('Message 1.')).toBeInViewport();
  await expect(kite.getBubble('Message 8.')).toBeInViewport();
});

test('the list stays at its end after a message is removed', async ({ pair: { kite } }) => {
  await kite.setTimer('1 hour');
  await sendNumberedTexts(kite, 14);

  await kite.longPress('Message 12.');
  await kite.tap('Delete for me');

  await expect(kite.getBubble('Message 12.')).toBeHidden();
  await expect(kite.getBubble('Message 14.')).toBeInViewport({ ratio: 1 });
  await expect(kite.getControl('Jump to latest')).toBeHidden();
});

test('a message taller than the screen is read', async ({ pair: { kite, wren } }) => {
  await kite.send(`Start. ${'A line that is long enough to wrap. '.repeat(100)}End.`);

  await expect(wren.getBubble('Start.').getByRole('timer')).toBeAttached();
});

test('a message that arrives behind a sheet is read once the sheet closes', async ({
  pair: { kite, wren },
}) => {
  await wren.tap('Disappearing timer:');
  await kite.send('Hello');
  await wren.waitPastReadDelay();
  await expect(kite.getStatusIcon('Hello', 'Delivered')).toBeVisible();

  await wren.tap('After read');

  await expect(kite.getStatusIcon('Hello', 'Read')).toBeVisible();
});
