import { expect } from '@playwright/test';
import { PASSCODE } from '../../test/passcodes';
import type { Device } from './device';

export const PASSCODE_HEADING = /^Enter your passcode/;

/** Waits until the keypad is ready for a new passcode, and types `digits`. */
export async function typeDigits(device: Device, digits: string): Promise<void> {
  await expect(
    device.page.getByRole('img', { name: '0 of 6 digits entered' }).last(),
  ).toBeVisible();
  for (const name of digits) {
    await device.page.getByRole('button', { name, exact: true }).last().click();
  }
}

export async function choosePasscode(device: Device, passcode: string): Promise<void> {
  await typeDigits(device, passcode);
  await expect(device.getText(/^Enter it again/)).toBeVisible();
  await typeDigits(device, passcode);
  await expect(device.getText(/^Enter it again/)).toBeHidden();
}

/** From Chats to App lock. */
export async function enablePasscode(device: Device): Promise<void> {
  await device.tap('Settings', 'App lock', 'Passcode');
  await choosePasscode(device, PASSCODE);
}

/** From Chats to Settings. Later prompts are rejected. */
export async function enableDeviceLock(device: Device, delayLabel: string): Promise<void> {
  await device.tap('Settings', 'App lock', 'Phone’s lock', 'Lock', delayLabel);
  await expect(device.getSheet('Lock')).toBeHidden();
  await expect(device.getControl('Lock')).toContainText(delayLabel);
  await device.tap('Back');
  await device.configure({ authenticationResult: 'rejected' });
}

export async function suspendAndResumeApp(device: Device): Promise<void> {
  await device.configure({ appState: 'background' });
  await device.configure({ appState: 'active' });
}
