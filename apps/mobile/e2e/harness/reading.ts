import type { Locator } from '@playwright/test';
import { expect, type Device } from './fixtures';

const SENTENCE = 'The ledger lists every crate that left the harbour. ';

/** About 700 words, from "Start `label`." to "End `label`.". */
export function createLongText(label: string): string {
  const paragraphs = Array(16).fill(SENTENCE.repeat(5).trim());
  return [`Start ${label}.`, ...paragraphs, `End ${label}.`].join('\n\n');
}

export function getMaskedBubbles(device: Device): Locator {
  return device.getControl('Hidden message');
}

export function getCountdowns(device: Device): Locator {
  return device.getTestId('message-bubble').getByTestId('countdown');
}

export async function expectUnreadCount(device: Device, count: number): Promise<void> {
  const bar = device.getControl('Show next').locator('..');
  await expect(bar.getByText(`${count} unread`, { exact: true })).toBeVisible();
}

export async function scrollView(device: Device, testId: string, deltaY: number): Promise<void> {
  await device.getTestId(testId).hover();
  await device.page.mouse.wheel(0, deltaY);
}

/** Sends "Message 1." to "Message `count`." to a recipient who then opens the chat. */
export async function openBacklog(sender: Device, recipient: Device, count: number): Promise<void> {
  await recipient.tap('Back');
  await sender.sendNumberedTexts(count);
  await expect(recipient.getText(`${count} new messages`)).toBeVisible();
  await recipient.openChat('Kite');
}
