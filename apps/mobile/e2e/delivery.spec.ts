import { MINUTE_MS } from '../src/model/timer';
import { expect, test } from './harness/fixtures';
import { fetchEnvelopes } from './harness/relay';

test('acceptance 7: an offline message goes from pending to sent to delivered', async ({
  pair: { kite, wren },
}) => {
  await wren.tap('Back');
  await Promise.all([kite.configure({ isOnline: false }), wren.configure({ isOnline: false })]);

  await kite.send('On my way');
  await expect(kite.getText('Offline — messages will send when connected')).toBeVisible();
  await expect(kite.getStatusIcon('On my way', 'Pending')).toBeVisible();

  await kite.configure({ isOnline: true });
  await expect(kite.getStatusIcon('On my way', 'Sent')).toBeVisible();

  await wren.configure({ isOnline: true });
  await expect(kite.getStatusIcon('On my way', 'Delivered')).toBeVisible();
});

test('acceptance 9: an envelope on the relay does not contain the plaintext', async ({
  pair: { kite, wren },
  relayUrl,
}) => {
  const plaintext = 'The key is under the blue pot';
  await wren.configure({ isOnline: false });
  await kite.send(plaintext);
  await expect(kite.getStatusIcon(plaintext, 'Sent')).toBeVisible();

  const envelopes = await fetchEnvelopes(relayUrl, wren.deviceId);

  expect(envelopes).not.toEqual([]);
  expect(JSON.stringify(envelopes)).not.toContain(plaintext);
  for (const { ciphertext } of envelopes) {
    expect(Buffer.from(ciphertext, 'base64').includes(plaintext)).toBe(false);
  }
});

test('messages queued offline survive a restart and arrive once, in order', async ({
  pair: { kite, wren },
}) => {
  await kite.configure({ isOnline: false });
  await kite.send('one');
  await kite.send('two');

  await kite.launch({ isOnline: true });

  await expect(wren.getTestId('message-bubble')).toHaveText([/^one/, /^two/]);
});

test('a conversation continues after both apps restart', async ({ pair: { kite, wren } }) => {
  await kite.setTimer('1 hour');
  await kite.sendUntilRead('Before the restart', wren);

  await Promise.all([kite.relaunchIntoChat('Wren'), wren.relaunchIntoChat('Kite')]);

  await expect(kite.getStatusIcon('Before the restart', 'Read')).toBeVisible();
  await expect(wren.getBubble('Before the restart')).toBeVisible();
  await wren.sendUntilRead('After the restart', kite);
});

test('a draft survives a restart', async ({ pair: { kite } }) => {
  await kite.getField('Message').fill('Half a thought');
  await kite.tap('Back');
  await expect(kite.getText('Draft')).toBeVisible();

  await kite.relaunchIntoChat('Wren');

  await expect(kite.getField('Message')).toHaveValue('Half a thought');
});

test('a message fails while the relay is unreachable, and Resend delivers it', async ({
  pair: { kite, wren },
  advanceClock,
}) => {
  const unblockRelay = await kite.blockRelay();
  await kite.openChat('Wren');
  await kite.send('Second try');

  // Each retry schedules the next one, so the clock advances in steps.
  await expect(async () => {
    await advanceClock(MINUTE_MS);
    expect(await kite.getControl('Not sent · Tap to resend').isVisible()).toBe(true);
  }).toPass({ intervals: [250], timeout: 30_000 });

  unblockRelay();
  await kite.tap('Not sent · Tap to resend');
  await expect(wren.getBubble('Second try')).toBeVisible();
});

test('the relay\'s push wake delivers the message and shows only "New message"', async ({
  pair: { kite, wren },
}) => {
  await wren.configure({ appState: 'background' });

  await kite.send('Private words');

  await expect.poll(async () => (await wren.getState()).notification).toBe('New message');
  await expect(kite.getStatusIcon('Private words', 'Delivered')).toBeVisible();
});
