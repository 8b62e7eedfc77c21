import { expect, test, type Device } from './harness/fixtures';
import { captureStableFrame } from './harness/screenshot';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Runs `action`, and returns each offset at which a frame showed `selector` in the viewport. */
async function recordOffsets(
  { page }: Device,
  selector: string,
  action: () => Promise<void>,
): Promise<number[]> {
  const offsets = await page.evaluateHandle((selector) => {
    const recordedOffsets = new Set<number>();
    const recordFrame = (): void => {
      const element = document.querySelector(selector);
      if (element?.checkVisibility({ opacityProperty: true })) {
        const { top } = element.getBoundingClientRect();
        if (top < window.innerHeight) recordedOffsets.add(Math.round(top));
      }
      requestAnimationFrame(recordFrame);
    };
    recordFrame();
    return recordedOffsets;
  }, selector);
  await action();
  await expect(page.locator(selector)).toBeInViewport();
  await captureStableFrame(page);
  return offsets.evaluate((recordedOffsets) => [...recordedOffsets]);
}

test('a sheet appears without sliding', async ({ createDevice }) => {
  const device = await createDevice();
  await device.tap('Settings');

  const offsets = await recordOffsets(device, '[role=radiogroup]', () => device.tap('Language'));

  expect(offsets).toHaveLength(1);
});

test('a toast appears without rising', async ({ createDevice }) => {
  const device = await createDevice();

  const offsets = await recordOffsets(device, '[role=status]', () =>
    device.configure({ openedLink: { url: 'mayfly://unknown' } }),
  );

  expect(offsets).toHaveLength(1);
});
