import type { Device } from '../harness/fixtures';

export const SMALL_VIEWPORT = { width: 320, height: 568 };

export const LONG_NAME = 'Wolfeschlegelsteinhausenbergerdo';
export const ARABIC_NAME = 'طائر السنونو';
export const EMOJI_NAME = 'Harbour desk ⚓👨‍👩‍👧‍👦';

/** Approximates 200% system text, which a browser lacks. Headings scale less, as in `Text`. */
async function enlargeText(device: Device): Promise<() => Promise<void>> {
  const animations = await device.page.evaluateHandle(() =>
    [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')].flatMap((element) => {
      const style = getComputedStyle(element);
      const fontSize = parseFloat(style.fontSize);
      const scale = fontSize >= 28 ? 1.1 : fontSize >= 22 ? 1.6 : 2;
      const keyframe = {
        fontSize: `${fontSize * scale}px`,
        lineHeight: `${(parseFloat(style.lineHeight) || fontSize) * scale}px`,
      };
      return element.animate(keyframe, { fill: 'forwards' });
    }),
  );
  return () => animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}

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
