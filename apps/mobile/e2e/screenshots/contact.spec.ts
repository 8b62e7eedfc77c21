import { expect, test } from '../harness/fixtures';
import { captureVariants, LONG_NAME } from './variants';

test('contact details', async ({ pair: { joiner } }) => {
  await joiner.tap('Chat menu', 'Safety fingerprint');
  await expect(joiner.getText('Contact details')).toBeVisible();
  await captureVariants(joiner, 'contact');

  await joiner.tap('Private name');
  await joiner.getField('Private name').fill(LONG_NAME);
  await joiner.captureScreenshot('contact-name-sheet');
  await joiner.tap('Save');
  await expect(joiner.getField('Private name')).toBeHidden();

  await joiner.tap('Connection expiry');
  await joiner.captureScreenshot('contact-expiry-sheet');
  await joiner.tap('In 1 day');
  await joiner.captureScreenshot('contact-expiry-confirmation');
  await joiner.tap('Start countdown');
  await expect(joiner.getText(/^Leaves both phones/)).toBeVisible();
  await joiner.captureScreenshot('contact-expiring-long-name');

  await joiner.tap('Remove contact');
  await joiner.captureScreenshot('contact-remove-sheet');
});

test('verify', async ({ pair: { initiator, joiner } }) => {
  await initiator.tap('Chat menu', 'Safety fingerprint', 'Verify');
  await joiner.tap('Chat menu', 'Safety fingerprint', 'Verify');
  await captureVariants(joiner, 'verify');

  await joiner.tap('They don’t match');
  await joiner.captureScreenshot('verify-mismatch');
  await joiner.tap('Check again', 'Scan their code');
  await joiner.captureScreenshot('verify-scanning');

  await joiner.pointCameraAt(initiator);
  await expect(joiner.getText('Verified')).toBeVisible();
  await joiner.captureScreenshot('verify-verified');

  await joiner.tap('Back', 'Back', 'Back', 'Pair', 'Enter code');
  await expect(joiner.getText('Not a pairing code')).toBeVisible();
  await joiner.captureScreenshot('join-unrelated-qr-code');
});

test('alias', async ({ createDevice }) => {
  const [owner, peer] = await Promise.all([createDevice('Kite'), createDevice('Wren')]);
  await owner.tap('Pair', 'Without name');
  await captureVariants(owner, 'alias-pair');
  await owner.tap('Back');
  await peer.enterCode(await owner.createCode('Without name'));
  await owner.openPairedChat();

  await owner.tap('Chat menu', 'Safety fingerprint');
  await owner.getText('Under an alias').scrollIntoViewIfNeeded();
  await captureVariants(owner, 'alias-contact');
  await owner.tap('Verify');
  await owner.captureScreenshot('alias-verify');

  await owner.tap('Back', 'Back', 'Back', 'Settings');
  await owner.captureScreenshot('alias-settings');
  await owner.tap('What the relay holds');
  await expect(owner.getText('Identities')).toBeVisible();
  await owner.captureScreenshot('alias-relay-data');
});
