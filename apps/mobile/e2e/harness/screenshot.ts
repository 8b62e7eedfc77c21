import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { expectAccessible } from './accessibility';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const FRAME_INTERVAL_MS = 150;
const MAX_FRAME_COUNT = 6;

/** Returns the first frame that equals its predecessor, or the last if a spinner never stops. */
export async function captureStableFrame(page: Page): Promise<Buffer> {
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  return frame;
}

export async function captureScreenshot(page: Page, name: string): Promise<void> {
  await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });
  // Ends on dark, the configured scheme.
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const fileName = `${name}-${colorScheme}.png`;
    await writeFile(path.join(SCREENSHOT_DIRECTORY, fileName), await captureStableFrame(page));
    await expectAccessible(page, fileName);
  }
}
