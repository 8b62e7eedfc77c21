import { HOUR_MS } from '../../src/model/timer';
import { expect, test } from '../harness/fixtures';
import { failMessages } from '../harness/unsent';
import { captureVariants } from './variants';

test('failed messages', async ({ pair: { initiator }, advanceClock }) => {
  test.slow();
  await initiator.setTimer('1 day');
  const texts = ['I’m at the east gate.', 'Where are you?', 'I’ll wait ten minutes.'];
  await failMessages(initiator, texts, advanceClock);
  await captureVariants(initiator, 'unsent-chat');

  await initiator.configure({ isOnline: false });
  await initiator.send('Going home now.');
  await initiator.longPress('Going home now.');
  await initiator.captureScreenshot('unsent-actions');
  await initiator.tap('Delete for me', 'Back');
  await initiator.captureScreenshot('unsent-chats');
});

test('a pairing that ends during a draft', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  test.slow();
  await joiner.tap('Chat menu', 'Connection expiry', 'In 1 hour', 'Start countdown');
  await joiner.setTimer('1 hour');
  await joiner.sendUntilRead('Wrong chat, sorry', initiator);
  await joiner.getField('Message').fill('Are you still');
  await joiner.longPress('Wrong chat, sorry');
  await joiner.configure({ isOnline: false });
  await joiner.tap('Delete for both');
  await initiator.removeContact();
  await joiner.configure({ isOnline: true });
  await expect(joiner.getText('Your draft wasn’t sent')).toBeVisible();
  await captureVariants(joiner, 'unsent-draft');

  await advanceClock(HOUR_MS);
  await expect(joiner.getText('No connections yet')).toBeVisible();
  await captureVariants(joiner, 'unsent-pairing-expired');
});
