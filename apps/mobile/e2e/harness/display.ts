import type { Device } from './device';

export const SMALL_VIEWPORT = { width: 320, height: 568 };

/** Approximates 200% system text, which a browser lacks. Headings scale less, as in `Text`. */
export async function enlargeText(device: Device): Promise<() => Promise<void>> {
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
