import { MINUTE_MS } from '../src/model/timer';
import { expect, test } from './harness/fixtures';

test('acceptance 2: the joiner sees the nickname, the fingerprints match and both open a chat', async ({
  createDevice,
}) => {
  const [initiator, joiner] = await Promise.all([createDevice('Kite'), createDevice()]);

  await joiner.enterCode(await initiator.createCode('With nickname'));

  const fingerprint = await initiator.getTestId('safety-fingerprint').innerText();
  await expect(joiner.getTestId('safety-fingerprint')).toHaveText(fingerprint);
  await Promise.all([initiator.openPairedChat(), joiner.openPairedChat()]);
  await expect(initiator.getField('Message')).toBeVisible();
  await expect(joiner.getField('Message')).toBeVisible();
  await expect(joiner.getText('Kite')).toBeVisible();
});

test('acceptance 3: a code without a name shows "Anonymous ·" and 4 characters', async ({
  createDevice,
}) => {
  const [initiator, joiner] = await Promise.all([createDevice('Kite'), createDevice()]);

  await joiner.enterCode(await initiator.createCode('Without name'));

  const fingerprint = await joiner.getTestId('safety-fingerprint').innerText();
  await joiner.openPairedChat();
  await expect(joiner.getText(`Anonymous · ${fingerprint.slice(0, 4)}`)).toBeVisible();
});

test('acceptance 4: a code expires after 10 minutes', async ({ createDevice, advanceClock }) => {
  const [initiator, joiner] = await Promise.all([createDevice(), createDevice()]);
  const code = await initiator.createCode();

  await advanceClock(10 * MINUTE_MS);
  await joiner.enterCode(code);

  await expect(joiner.getText('Code not found or expired')).toBeVisible();
  await expect(initiator.getText('Code expired')).toBeVisible();
  await expect(initiator.getControl('New code')).toBeVisible();
});

test('acceptance 5: a claimed code is rejected for a third device', async ({ createDevice }) => {
  const [initiator, joiner, thirdDevice] = await Promise.all([
    createDevice(),
    createDevice(),
    createDevice(),
  ]);
  const code = await initiator.createCode();
  await joiner.enterCode(code);
  await expect(initiator.getControl('Open chat')).toBeVisible();

  await thirdDevice.enterCode(code);

  await expect(thirdDevice.getText('Code already used')).toBeVisible();
});

test('scanning the QR code pairs both phones', async ({ createDevice }) => {
  const [initiator, joiner] = await Promise.all([createDevice('Kite'), createDevice('Wren')]);
  await initiator.createCode();

  await joiner.tap('Pair', 'Enter code');
  await joiner.pointCameraAt(initiator);

  await expect(joiner.getText(/Paired with .Kite/)).toBeVisible();
  await expect(initiator.getText(/Paired with .Wren/)).toBeVisible();
});

test('an initiator whose app was closed receives the contact and the first message', async ({
  createDevice,
  advanceClock,
}) => {
  const [initiator, joiner] = await Promise.all([createDevice('Kite'), createDevice('Wren')]);
  const code = await initiator.createCode();
  await initiator.kill();
  await joiner.enterCode(code);
  await joiner.openPairedChat();
  await joiner.send('First');
  await expect(joiner.getStatusIcon('First', 'Sent')).toBeVisible();

  await advanceClock(60 * MINUTE_MS);
  await initiator.launch();
  await initiator.openPairedChat();

  await expect(initiator.getBubble('First')).toBeVisible();
});

test('a double tap on Create code does not also share it', async ({ createDevice }) => {
  const device = await createDevice('Kite');
  await device.tap('Pair');
  const box = (await device.getControl('Create code').boundingBox())!;
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  // In the page, so that the second tap follows the button's appearance however slow the test is.
  const isShareHit = device.page.waitForFunction(({ x, y }) => {
    const button = document.querySelector('[aria-label="Share code"]');
    return button && { value: button.contains(document.elementFromPoint(x, y)) };
  }, center);

  await device.page.mouse.click(center.x, center.y);

  expect(await (await isShareHit).jsonValue()).toEqual({ value: false });
});
