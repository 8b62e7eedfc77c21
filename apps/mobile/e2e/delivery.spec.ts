import { MINUTE_MS } from '../src/model/timer';
import { expect, test } from './harness/fixtures';
import { fetchEnvelopes } from './harness/relay';

test('acceptance 7: an offline message goes from pending to sent to delivered', async ({
  pair: { initiator, joiner },
}) => {
  await joiner.tap('Back');
  await Promise.all([
    initiator.configure({ isOnline: false }),
    joiner.configure({ isOnline: false }),
  ]);

  await initiator.send('On my way');
  await expect(initiator.getText('Offline — messages will send when connected')).toBeVisible();
  await expect(initiator.getStatusIcon('On my way', 'Pending')).toBeVisible();

  await initiator.configure({ isOnline: true });
  await expect(initiator.getStatusIcon('On my way', 'Sent')).toBeVisible();

  await joiner.configure({ isOnline: true });
  await expect(initiator.getStatusIcon('On my way', 'Delivered')).toBeVisible();
});

test('acceptance 9: an envelope on the relay does not contain the plaintext', async ({
  pair: { initiator, joiner },
  relayUrl,
}) => {
  const plaintext = 'The key is under the blue pot';
  await joiner.configure({ isOnline: false });
  await initiator.send(plaintext);
  await expect(initiator.getStatusIcon(plaintext, 'Sent')).toBeVisible();

  const envelopes = await fetchEnvelopes(relayUrl, joiner.deviceId);

  expect(envelopes).not.toEqual([]);
  expect(JSON.stringify(envelopes)).not.toContain(plaintext);
  for (const { ciphertext } of envelopes) {
    expect(Buffer.from(ciphertext, 'base64').includes(plaintext)).toBe(false);
  }
});

test('messages queued offline survive a restart and arrive once, in order', async ({
  pair: { initiator, joiner },
}) => {
  await initiator.configure({ isOnline: false });
  await initiator.send('one');
  await initiator.send('two');

  await initiator.launch({ isOnline: true });

  await expect(joiner.getTestId('message-bubble')).toHaveText([/^one/, /^two/]);
});

test('a conversation continues after both apps restart', async ({
  pair: { initiator, joiner },
}) => {
  await initiator.setTimer('1 hour');
  await initiator.sendUntilRead('Before the restart', joiner);

  await Promise.all([initiator.relaunchIntoChat('Wren'), joiner.relaunchIntoChat('Kite')]);

  await expect(initiator.getStatusIcon('Before the restart', 'Read')).toBeVisible();
  await expect(joiner.getBubble('Before the restart')).toBeVisible();
  await joiner.sendUntilRead('After the restart', initiator);
});

test('a draft survives a restart', async ({ pair: { initiator } }) => {
  await initiator.getField('Message').fill('Half a thought');
  await initiator.tap('Back');
  await expect(initiator.getText('Draft')).toBeVisible();

  await initiator.relaunchIntoChat('Wren');

  await expect(initiator.getField('Message')).toHaveValue('Half a thought');
});

test('a message fails while the relay is unreachable, and Resend delivers it', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  await initiator.setTimer('1 day');
  const unblockRelay = await initiator.blockRelay();
  await initiator.openChat('Wren');
  await initiator.send('Second try');

  // Each retry schedules the next one, so the clock advances in steps.
  await expect(async () => {
    await advanceClock(MINUTE_MS);
    expect(await initiator.getControl('Not sent · Tap to resend').isVisible()).toBe(true);
  }).toPass({ intervals: [250], timeout: 30_000 });

  unblockRelay();
  await initiator.tap('Not sent · Tap to resend');
  await expect(joiner.getBubble('Second try')).toBeVisible();
});
