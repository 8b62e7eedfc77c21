import { enlargeText, SMALL_VIEWPORT } from '../harness/display';
import type { Device } from '../harness/fixtures';

export const LONG_NAME = 'Wolfeschlegelsteinhausenbergerdo';
export const ARABIC_NAME = 'طائر السنونو';
export const EMOJI_NAME = 'Harbour desk ⚓👨‍👩‍👧‍👦';

/** Captures the current screen as it is, with 200% text, and on a 320 × 568 phone. */
export async function captureVariants(device: Device, name: string): Promise<void> {
  await device.captureScreenshot(name);

  const restoreText = await enlargeText(device);
  await device.captureScreenshot(`${name}-large-text`);
  await restoreText();

  const viewport = device.page.viewportSize()!;
  await device.page.setViewportSize(SMALL_VIEWPORT);
  await device.captureScreenshot(`${name}-small`);
  await device.page.setViewportSize(viewport);
}
