import { expect, type Device } from './fixtures';

export async function startEdit(device: Device, text: string): Promise<void> {
  await device.longPress(text);
  await device.tap('Edit');
  await expect(device.getField('Edit message')).toHaveValue(text);
}

export async function editMessage(device: Device, text: string, newText: string): Promise<void> {
  await startEdit(device, text);
  await device.getField('Edit message').fill(newText);
  await device.tap('Save edit');
}
