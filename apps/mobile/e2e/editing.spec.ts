import { TRIAL_DURATION_MS } from '../src/model/subscription';
import { MINUTE_MS } from '../src/model/timer';
import { editMessage, startEdit } from './harness/editing';
import { expect, test } from './harness/fixtures';
import { getMaskedBubbles } from './harness/reading';
import { isTextStored } from './harness/storage';

test('an edit is pending, then marked on both phones, and keeps no earlier text', async ({
  pair: { initiator, joiner },
}) => {
  await initiator.setTimer('1 hour');
  await initiator.sendUntilRead('Meet at nine', joiner);
  await joiner.configure({ isOnline: false });

  await editMessage(initiator, 'Meet at nine', 'Meet at ten');
  await expect(initiator.getBubble('Meet at ten')).toContainText('Edit pending');
  await joiner.configure({ isOnline: true });

  for (const device of [initiator, joiner]) {
    await expect(device.getBubble('Meet at ten')).toContainText('Edited');
    await expect.poll(() => isTextStored(device, 'Meet at nine')).toBe(false);
  }
});

test('an edit leaves the draft as it was', async ({ pair: { initiator } }) => {
  await initiator.setTimer('1 hour');
  await initiator.send('Meet at nine');
  await initiator.getField('Message').fill('Half a thought');

  await editMessage(initiator, 'Meet at nine', 'Meet at ten');

  await expect(initiator.getField('Message')).toHaveValue('Half a thought');
});

test('an edited "After read" message stays masked, and is final once read', async ({
  pair: { initiator, joiner },
}) => {
  await joiner.configure({ isScreenReaderEnabled: true });
  await initiator.send('Meet at nine');
  await editMessage(initiator, 'Meet at nine', 'Meet at ten');
  await expect(initiator.getBubble('Meet at ten')).toContainText('Edited');
  await startEdit(initiator, 'Meet at ten');

  await getMaskedBubbles(joiner).click();

  await expect(joiner.getBubble('Meet at ten')).toContainText('Edited');
  await expect(initiator.getText(/^They’ve read it/)).toBeVisible();
  await expect(initiator.getControl('Save edit')).toBeDisabled();
});

test('the sender sees a warning if the message is read before its edit arrives', async ({
  pair: { initiator, joiner },
}) => {
  await joiner.configure({ isScreenReaderEnabled: true });
  await initiator.send('Meet at nine');
  await expect(getMaskedBubbles(joiner)).toBeVisible();
  await initiator.configure({ isOnline: false });
  await editMessage(initiator, 'Meet at nine', 'Meet at ten');
  await getMaskedBubbles(joiner).click();

  await initiator.configure({ isOnline: true });

  await expect(initiator.getText('Read before your edit was confirmed')).toBeVisible();
  await expect(joiner.getBubble('Meet at nine')).toBeVisible();
});

test('the editor closes with its message', async ({ pair: { initiator }, advanceClock }) => {
  await initiator.setTimer('5 minutes');
  await initiator.send('Meet at nine');
  await startEdit(initiator, 'Meet at nine');

  await advanceClock(5 * MINUTE_MS);

  await expect(initiator.getText('The message you were editing is gone.')).toBeVisible();
  await expect(initiator.getField('Message')).toHaveValue('');
});

test('an edit after the trial opens the Paywall, and is kept', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  await advanceClock(TRIAL_DURATION_MS - 30 * MINUTE_MS);
  await initiator.setTimer('1 day');
  await initiator.send('Meet at nine');
  await advanceClock(60 * MINUTE_MS);

  await editMessage(initiator, 'Meet at nine', 'Meet at ten');
  await initiator.tap('Subscribe', 'Save edit');

  await expect(joiner.getBubble('Meet at ten')).toBeVisible();
});
