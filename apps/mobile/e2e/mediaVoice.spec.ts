import { MAX_VOICE_DURATION_MS } from '../src/model/media';
import { expect, test } from './harness/fixtures';
import { holdMicrophone, sendVoiceMessage, waitForRecordedSeconds } from './mediaHelpers';

test('a voice message arrives, plays to its end, and only then counts down', async ({
  pair: { kite, wren },
}) => {
  await sendVoiceMessage(kite, 2);
  await expect(wren.getBubble('After played')).toBeVisible();

  await wren.tap('Play voice message');

  await expect(wren.getTestId('message-bubble').getByRole('timer')).toBeVisible();
  await expect(kite.getTestId('message-bubble').getByLabel('Read', { exact: true })).toBeVisible();
});

test('sliding left discards the recording', async ({ pair: { kite } }) => {
  const slide = await holdMicrophone(kite, 1);

  await slide(-160, 0);
  await kite.page.mouse.up();

  await expect(kite.getTestId('recording-duration')).toBeHidden();
  await kite.send('Never mind');
  await expect(kite.getTestId('message-bubble')).toHaveCount(1);
});

test('sliding up keeps recording until Send', async ({ pair: { kite, wren } }) => {
  const slide = await holdMicrophone(kite, 1);

  await slide(0, -120);
  await kite.page.mouse.up();
  await expect(kite.getControl('Discard recording')).toBeVisible();
  await waitForRecordedSeconds(kite, 3);
  await kite.tap('Send');

  await expect(wren.getControl('Play voice message')).toBeVisible();
});

test('a recording stops at 5 minutes and can still be sent', async ({
  pair: { kite, wren },
  advanceClock,
}) => {
  await kite.tap('Attach', 'Voice message');
  await waitForRecordedSeconds(kite, 1);

  await advanceClock(MAX_VOICE_DURATION_MS);

  await expect(kite.getText(/^Voice messages end at 5 minutes/)).toBeVisible();
  await kite.tap('Send');
  await expect(wren.getControl('Play voice message')).toBeVisible();
});

test('leaving the app stops a recording and keeps it', async ({ pair: { kite, wren } }) => {
  await kite.tap('Attach', 'Voice message');
  await waitForRecordedSeconds(kite, 1);

  await kite.configure({ appState: 'background' });
  await expect(kite.page.getByText(/^Recording stopped/)).toBeAttached();
  await kite.configure({ appState: 'active' });

  await kite.tap('Send');
  await expect(wren.getControl('Play voice message')).toBeVisible();
});
