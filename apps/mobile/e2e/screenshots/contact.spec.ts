import { expect, test } from '../harness/fixtures';
import { captureVariants, LONG_NAME } from './variants';

test('contact details', async ({ pair: { wren } }) => {
  await wren.tap('Chat menu', 'Safety fingerprint');
  await expect(wren.getText('Contact details')).toBeVisible();
  await captureVariants(wren, 'contact');

  await wren.tap('Private name');
  await wren.getField('Private name').fill(LONG_NAME);
  await wren.captureScreenshot('contact-name-sheet');
  await wren.tap('Save');
  await expect(wren.getField('Private name')).toBeHidden();

  await wren.tap('Connection expiry');
  await wren.captureScreenshot('contact-expiry-sheet');
  await wren.tap('In 1 day');
  await wren.captureScreenshot('contact-expiry-confirmation');
  await wren.tap('Start countdown');
  await expect(wren.getText(/^Leaves both phones/)).toBeVisible();
  await wren.captureScreenshot('contact-expiring-long-name');

  await wren.tap('Remove contact');
  await wren.captureScreenshot('contact-remove-sheet');
});

test('verify', async ({ pair: { kite, wren } }) => {
  await kite.tap('Chat menu', 'Safety fingerprint', 'Verify');
  await wren.tap('Chat menu', 'Safety fingerprint', 'Verify');
  await captureVariants(wren, 'verify');

  await wren.tap('They don’t match');
  await wren.captureScreenshot('verify-mismatch');
  await wren.tap('Check again', 'Scan their code');
  await wren.captureScreenshot('verify-scanning');

  await wren.pointCameraAt(kite);
  await expect(wren.getText('Verified')).toBeVisible();
  await wren.captureScreenshot('verify-verified');

  await wren.tap('Back', 'Back', 'Back', 'Pair', 'Enter code');
  await expect(wren.getText('Not a pairing code')).toBeVisible();
  await wren.captureScreenshot('join-unrelated-qr-code');
});
