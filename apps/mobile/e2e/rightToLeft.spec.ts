import type { Locator } from '@playwright/test';
import { expect, test as base, type Device } from './harness/fixtures';

const test = base.extend<{ device: Device }>({
  /** In Settings, where the user has just chosen Arabic on an English phone. */
  device: async ({ createDevice }, use) => {
    const device = await createDevice('Kite');
    await device.tap('Settings', 'Language', 'العربية');
    await expect(device.getText('الإعدادات')).toBeVisible();
    await use(device);
  },
});

/** Measures the content of `locator`, whose own box can span the screen. */
function isInRightHalf(locator: Locator): Promise<boolean> {
  return locator.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect().left > window.innerWidth / 2;
  });
}

test('Back is on the right, and points right', async ({ device }) => {
  const backButton = device.getControl('رجوع');

  expect(await isInRightHalf(backButton)).toBe(true);
  await expect(backButton.locator('div')).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)');
});

test('a Latin title in a sheet aligns to the right', async ({ device }) => {
  await device.tap('اللغة');

  expect(await isInRightHalf(device.getText('English'))).toBe(true);
});
