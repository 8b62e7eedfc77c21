import { PAGE_SIZE } from '../src/services/messages/history';
import { expect, test } from './harness/fixtures';
import { expectUnreadCount, scrollView } from './harness/reading';

test('a backlog that arrives in an open chat stops at its first message', async ({
  pair: { initiator, joiner },
}) => {
  await joiner.setTimer('1 hour');
  await joiner.send('Send me the list');
  await joiner.configure({ appState: 'background' });
  await initiator.setTimer('1 hour');
  await initiator.sendNumberedTexts(20);

  await joiner.configure({ appState: 'active' });

  await expect(joiner.getControl('Jump to latest')).toBeVisible();
  await expect(joiner.getBubble('Message 1.')).toBeInViewport();
  await joiner.waitPastReadDelay();
  await expect(initiator.getStatusIcon('Message 20.', 'Delivered')).toBeVisible();

  await joiner.tap('Jump to latest');
  await expect(initiator.getStatusIcon('Message 20.', 'Read')).toBeVisible();
});

test('a backlog that arrives in an empty chat stops at its first message', async ({
  pair: { initiator, joiner },
}) => {
  await joiner.configure({ appState: 'background' });
  await initiator.setTimer('1 hour');
  await initiator.sendNumberedTexts(20);

  await joiner.configure({ appState: 'active' });

  await expect(joiner.getControl('Jump to latest')).toBeVisible();
  await expect(joiner.getBubble('Message 1.')).toBeInViewport();
});

test('a new message does not move a list that the user has scrolled up', async ({
  pair: { initiator, joiner },
}) => {
  await initiator.setTimer('1 hour');
  await initiator.sendNumberedTexts(16);
  await scrollView(initiator, 'message-list', -2000);
  await expect(initiator.getBubble('Message 1.')).toBeInViewport();

  await joiner.send('Got them');

  await expectUnreadCount(initiator, 1);
  await expect(initiator.getBubble('Message 1.')).toBeInViewport();
});

test('scrolling up loads older pages until the start of the chat', async ({
  pair: { initiator, joiner },
}) => {
  test.slow();
  await joiner.kill();
  await initiator.sendNumberedTexts(PAGE_SIZE + 10);
  await initiator.tap('Back');
  await initiator.openChat('Wren');
  await expect(initiator.getBubble(`Message ${PAGE_SIZE + 10}.`)).toBeInViewport();

  await expect(async () => {
    await scrollView(initiator, 'message-list', -1000);
    await expect(initiator.getText('End-to-end encrypted')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await expect(initiator.getBubble('Message 1.')).toBeInViewport();
});

test('a short chat shows every message when it is opened again', async ({
  pair: { initiator },
}) => {
  await initiator.setTimer('1 hour');
  await initiator.sendNumberedTexts(8);
  await initiator.tap('Back');

  await initiator.openChat('Wren');

  await expect(initiator.getBubble('Message 1.')).toBeInViewport();
  await expect(initiator.getBubble('Message 8.')).toBeInViewport();
});

test('the list stays at its end after a message is removed', async ({ pair: { initiator } }) => {
  await initiator.setTimer('1 hour');
  await initiator.sendNumberedTexts(14);

  await initiator.longPress('Message 12.');
  await initiator.tap('Delete for me');

  await expect(initiator.getBubble('Message 12.')).toBeHidden();
  await expect(initiator.getBubble('Message 14.')).toBeInViewport({ ratio: 1 });
  await expect(initiator.getControl('Jump to latest')).toBeHidden();
});

test('a fixed-timer message taller than the screen is read', async ({ pair: { initiator } }) => {
  await initiator.setTimer('1 hour');
  await initiator.send(`Start. ${'A line that is long enough to wrap. '.repeat(100)}End.`);

  await expect(initiator.getStatusIcon('Start.', 'Read')).toBeAttached();
});

test('a fixed-timer message behind a sheet is read once the sheet closes', async ({
  pair: { initiator, joiner },
}) => {
  await initiator.setTimer('1 hour');
  await joiner.tap('Disappearing timer:');
  await initiator.send('Hello');
  await joiner.waitPastReadDelay();
  await expect(initiator.getStatusIcon('Hello', 'Delivered')).toBeVisible();

  await joiner.tap('After read');

  await expect(initiator.getStatusIcon('Hello', 'Read')).toBeVisible();
});
