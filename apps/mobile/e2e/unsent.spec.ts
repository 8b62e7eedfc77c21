import { HOUR_MS, MINUTE_MS } from '../src/model/timer';
import { expect, test } from './harness/fixtures';
import { failMessages } from './harness/unsent';

test('"Resend all" delivers the failed messages in order', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  await initiator.setTimer('1 day');
  const unblockRelay = await failMessages(initiator, ['one', 'two', 'three'], advanceClock);

  unblockRelay();
  await initiator.tap('Resend all');

  await expect(joiner.getTestId('message-bubble')).toHaveText([/^one/, /^two/, /^three/]);
  await expect(initiator.getControl('Resend all')).toBeHidden();
});

test('Chats and the offline banner say that failed messages wait for the user', async ({
  pair: { initiator },
  advanceClock,
}) => {
  await failMessages(initiator, ['one', 'two'], advanceClock);

  await initiator.tap('Back');

  await expect(initiator.getText('Not sent')).toBeVisible();
  await expect(initiator.getText('Those marked “Not sent” wait for you to resend.')).toBeVisible();
});

test('a message that expires while its sender is offline is unconfirmed, until its receipt arrives', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  await initiator.setTimer('5 minutes');
  await joiner.configure({ isOnline: false });
  await initiator.send('Read in time');
  await expect(initiator.getStatusIcon('Read in time', 'Sent')).toBeVisible();
  await initiator.configure({ isOnline: false });
  await joiner.configure({ isOnline: true });
  await expect(joiner.getBubble('Read in time')).toBeVisible();

  await advanceClock(5 * MINUTE_MS);
  await expect(initiator.getText('Expired · delivery not confirmed')).toBeVisible();

  await initiator.configure({ isOnline: true });
  await expect(initiator.getText('Expired · delivery not confirmed')).toBeHidden();
});

test('a draft keeps its reply target', async ({ pair: { initiator, joiner } }) => {
  await initiator.setTimer('1 hour');
  await initiator.send('Which gate?');
  await joiner.longPress('Which gate?');
  await joiner.tap('Reply');
  await expect(joiner.getControl('Cancel reply')).toBeVisible();
  await joiner.getField('Message').fill('The east one');

  await joiner.tap('Back');
  await joiner.openChat('Kite');
  await expect(joiner.getControl('Cancel reply')).toBeVisible();
  await joiner.tap('Send');

  await expect(initiator.getBubble('The east one')).toContainText('Which gate?');
});

test('"Delete for me" on a pending message says that it stops the sending', async ({
  pair: { initiator },
}) => {
  await initiator.configure({ isOnline: false });
  await initiator.send('On second thoughts');

  await initiator.longPress('On second thoughts');
  await expect(initiator.getControl('Delete for me')).toContainText('Stops sending it');
  await initiator.tap('Delete for me');

  await expect(initiator.getText('Deleted. Mayfly stopped sending it.')).toBeVisible();
});

test('"Delete for both" after the peer has left says that it was not confirmed', async ({
  pair: { initiator, joiner },
}) => {
  await joiner.setTimer('1 hour');
  await joiner.sendUntilRead('Sent by mistake', initiator);
  await joiner.configure({ isOnline: false });
  await initiator.removeContact();

  await joiner.longPress('Sent by mistake');
  await joiner.tap('Delete for both');
  await joiner.configure({ isOnline: true });

  await expect(joiner.getText('Connection ended · deletion not confirmed')).toBeVisible();
});

test('a draft can be copied after the peer has left', async ({ pair: { initiator, joiner } }) => {
  await joiner.configure({ isOnline: false });
  await joiner.send('Still there?');
  await joiner.getField('Message').fill('Half a thought');
  await initiator.removeContact();

  await joiner.configure({ isOnline: true });
  await expect(joiner.getText('Your draft wasn’t sent')).toBeVisible();
  await joiner.tap('Copy it');

  expect(await joiner.page.evaluate(() => navigator.clipboard.readText())).toBe('Half a thought');
});

test('Chats says why a chat closed while the user was typing', async ({
  pair: { initiator },
  advanceClock,
}) => {
  await initiator.tap('Chat menu', 'Connection expiry', 'In 1 hour', 'Start countdown');
  await expect(initiator.getText(/^This connection ends in/)).toBeVisible();
  await initiator.getField('Message').fill('Half a thought');

  await advanceClock(HOUR_MS);

  await expect(initiator.getText('That connection’s time ran out')).toBeVisible();
  await initiator.tap('Dismiss');
  await expect(initiator.getText('That connection’s time ran out')).toBeHidden();
});
