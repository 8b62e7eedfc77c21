import { expect, test } from './harness/fixtures';

test.use({ viewport: { width: 1440, height: 960 } });

test('the two phones of the preview pair by QR code and chat', async ({ page, relayUrl }) => {
  await page.goto(`${process.env.PREVIEW_URL}?relay=${relayUrl}`);
  const phoneA = page.getByTitle('Phone A').contentFrame();
  const phoneB = page.getByTitle('Phone B').contentFrame();
  for (const phone of [phoneA, phoneB]) {
    await phone.getByRole('button', { name: 'Get started' }).click({ timeout: 60_000 });
    await phone.getByRole('button', { name: 'Pair' }).click();
  }

  await phoneA.getByRole('button', { name: 'Create code' }).click();
  await phoneB.getByRole('button', { name: 'Enter code' }).click();
  await expect(phoneA.getByRole('img', { name: 'Pairing QR code' })).toBeVisible();
  await page.getByLabel('Phone B controls').getByRole('button', { name: 'Scan' }).click();
  for (const phone of [phoneA, phoneB]) {
    await phone.getByRole('button', { name: 'Open chat' }).click();
    await phone.getByRole('button', { name: 'Done' }).click();
  }

  await phoneA.getByRole('textbox', { name: 'Message' }).fill('Hello from A');
  await phoneA.getByRole('button', { name: 'Send' }).click();
  await expect(phoneB.getByTestId('message-bubble')).toContainText('Hello from A');
});
