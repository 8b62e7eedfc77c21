import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import type { MessageKey } from '../../src/model/message';
import type { StagedAttachment } from '../../src/services/media';
import type { TestDevice } from '../createTestDevice';
import type { SelectedFile } from '../fakes/mediaFakes';
import type { TestEnvironment } from '../testEnvironment';

export const UPLOAD = 'PUT /media/:id/:index';
export const DOWNLOAD = 'GET /media/:id/:index';

const NO_TEXT = { caption: null, replyToId: null };

interface Conversation {
  environment: TestEnvironment;
  sender: TestDevice;
  senderId: string;
  recipientId: string;
}

export function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export async function pickFiles(device: TestDevice, selections: SelectedFile[]) {
  await device.platform.picker.selectFiles(selections);
  return device.services.media.pickItems('library');
}

export async function stageFile(device: TestDevice, selection: SelectedFile) {
  const [item] = await pickFiles(device, [selection]);
  const signal = new AbortController().signal;
  const options = { quality: 'standard', signal, onProgress: () => undefined } as const;
  return device.services.media.stageItem(item, options);
}

/**
 * Waits until the devices are idle, and returns the key of the last sent message on each device.
 */
async function deliverLastMessage(conversation: Conversation) {
  const { environment, sender, senderId, recipientId: contactId } = conversation;
  const { id, media } = (await sender.listMessages(contactId)).at(-1);
  await environment.waitUntilIdle();
  return {
    mediaId: media.id,
    outgoingKey: { contactId, id },
    incomingKey: { contactId: senderId, id },
  };
}

export async function sendAttachment(conversation: Conversation, attachment: StagedAttachment) {
  const { sender, recipientId: contactId } = conversation;
  await sender.services.media.sendStagedAttachments({
    ...NO_TEXT,
    contactId,
    attachments: [attachment],
  });
  return deliverLastMessage(conversation);
}

export async function sendFiles(conversation: Conversation, selections: SelectedFile[]) {
  const { sender, recipientId: contactId } = conversation;
  const attachments = [];
  for (const selection of selections) attachments.push(await stageFile(sender, selection));
  await sender.services.media.sendStagedAttachments({ ...NO_TEXT, contactId, attachments });
  return deliverLastMessage(conversation);
}

export function sendFile(conversation: Conversation, selection: SelectedFile) {
  return sendFiles(conversation, [selection]);
}

export async function getMessage(device: TestDevice, { contactId, id }: MessageKey) {
  return (await device.services.messages.getMessages(contactId, [id]))[0];
}

export async function readOpenedFile(device: TestDevice, key: MessageKey): Promise<Buffer> {
  const { path } = await device.services.media.openMedia(key);
  return Buffer.from(await device.platform.files.readFile(path));
}

export function listTemporaryFiles({ platform: { files } }: TestDevice): string[] {
  return files.listFiles(files.temporaryDirectory);
}

export function listFragmentFiles({ platform: { files } }: TestDevice): string[] {
  return files.listFiles(files.mediaDirectory);
}

/** The fragment index of each request for `operation`, in order. */
export function listRequestedIndexes({ relay }: TestEnvironment, operation: string): number[] {
  return relay.requests
    .filter((request) => request.operation === operation)
    .map((request) => request.fragmentIndex);
}
