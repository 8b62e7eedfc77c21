import { expect } from '@playwright/test';
import { RETRY_DELAYS_MS } from '../../src/model/retry';
import { SECOND_MS } from '../../src/model/timer';
import type { Device } from './device';

/** Sends several `texts` to "Wren" until they fail. The returned function unblocks the relay. */
export async function failMessages(
  device: Device,
  texts: string[],
  advanceClock: (advanceMs: number) => Promise<void>,
): Promise<() => void> {
  const unblockRelay = await device.blockRelay();
  await device.openChat('Wren');
  for (const text of texts) await device.send(text);

  // Each retry schedules the next one, so the clock advances in steps.
  await expect(async () => {
    await advanceClock(Math.max(...RETRY_DELAYS_MS));
    const title = device.getText(`${texts.length} messages not sent`);
    await expect(title).toBeVisible({ timeout: SECOND_MS });
  }).toPass();
  return unblockRelay;
}
