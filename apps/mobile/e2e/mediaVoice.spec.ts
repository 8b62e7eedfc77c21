import { MAX_VOICE_DURATION_MS } from '../src/model/media';
import { expect, test } from './harness/fixtures';
import { holdMicrophone, sendVoiceMessage, waitForRecordedSeconds } from './harness/media';

test('a voice message arrives, plays to its end, and only then counts down', async ({
  pair: { initiator, joiner },
}) => {
  await sendVoiceMessage(initiator, 2);
  await expect(joiner.getBubble('After played')).toBeVisible();

  await joiner.tap('Play voice message');

  await expect(joiner.getTestId('message-bubble').getByTestId('countdown')).toBeVisible();
  await expect(
    initiator.getTestId('message-bubble').getByLabel('Read', { exact: true }),
  ).toBeVisible();
});

test('sliding towards the start of the row discards the recording', async ({
  pair: { initiator },
}) => {
  const dragPointer = await holdMicrophone(initiator, 1);

  await dragPointer(-160, 0);
  await initiator.page.mouse.up();

  await expect(initiator.getTestId('recording-duration')).toBeHidden();
  await initiator.send('Never mind');
  await expect(initiator.getTestId('message-bubble')).toHaveCount(1);
});

test('sliding up keeps recording until Send', async ({ pair: { initiator, joiner } }) => {
  const dragPointer = await holdMicrophone(initiator, 1);

  await dragPointer(0, -120);
  await initiator.page.mouse.up();
  await expect(initiator.getControl('Discard recording')).toBeVisible();
  await waitForRecordedSeconds(initiator, 3);
  await initiator.tap('Send');

  await expect(joiner.getControl('Play voice message')).toBeVisible();
});

test('a recording stops at 5 minutes and can still be sent', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  await initiator.tap('Attach', 'Voice message');
  await waitForRecordedSeconds(initiator, 1);

  await advanceClock(MAX_VOICE_DURATION_MS);

  await expect(initiator.getText(/^Voice messages end at 5 minutes/)).toBeVisible();
  await initiator.tap('Send');
  await expect(joiner.getControl('Play voice message')).toBeVisible();
});

test('leaving the app stops a recording and keeps it', async ({ pair: { initiator, joiner } }) => {
  await initiator.tap('Attach', 'Voice message');
  await waitForRecordedSeconds(initiator, 1);

  await initiator.configure({ appState: 'background' });
  await expect(initiator.page.getByText(/^Recording stopped/)).toBeAttached();
  await initiator.configure({ appState: 'active' });

  await initiator.tap('Send');
  await expect(joiner.getControl('Play voice message')).toBeVisible();
});
