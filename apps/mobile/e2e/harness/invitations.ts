import type { Visibility } from './device';
import { expect, type Device } from './fixtures';

/** From Chats to the Invitation screen. Resolves to the link. */
export async function createInvitation(device: Device, visibility?: Visibility): Promise<string> {
  await device.tap('Pair', ...(visibility ? [visibility] : []), 'Send an invitation', '7 days');
  await device.tap('Copy link');
  await expect(device.getText('Link copied')).toBeVisible();
  return (await device.getState()).systemEvent!.text;
}

/** On the Invitation screen. */
export async function addNote(device: Device, note: string): Promise<void> {
  await device.tap('Add a note');
  await device.getField('Note').fill(note);
  await device.confirm('Who is it for?', 'Save');
}
