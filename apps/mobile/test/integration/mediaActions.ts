import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import type { Attachment, PickableKind } from '../../src/model/attachment';
import type { MessageKey } from '../../src/model/message';
import type { TestDevice } from '../createTestDevice';
import type { TestEnvironment } from '../testEnvironment';

export const UPLOAD = 'PUT /media/:id/:index';
export const DOWNLOAD = 'GET /media/:id/:index';

interface Conversation {
  environment: TestEnvironment;
  sender: TestDevice;
  senderId: string;
  recipientId: string;
}

export interface SelectedFile {
  bytes: Uint8Array;
  kind?: PickableKind;
  fileName?: string | null;
  mime?: string | null;
}

export function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export async function prepareFile(device: TestDevice, selection: SelectedFile) {
  const { bytes, kind = 'document', fileName, mime } = selection;
  await device.platform.picker.selectFile(bytes, fileName, mime);
  const file = await device.services.media.pickFile(kind, 'library');
  const options = { signal: new AbortController().signal, onProgress: () => undefined };
  return device.services.media.prepareAttachment(kind, file, options);
}

/** Sends, lets the devices settle, and returns the message's key on each device. */
export async function sendAttachment(conversation: Conversation, attachment: Attachment) {
  const { environment, sender, senderId, recipientId: contactId } = conversation;
  const message = { contactId, attachment, caption: null, replyToId: null };
  await sender.services.media.sendAttachment(message);
  const { id, media } = (await sender.listMessages(contactId)).at(-1);
  await environment.settle();
  return {
    mediaId: media.id,
    outgoingKey: { contactId, id },
    incomingKey: { contactId: senderId, id },
  };
}

export async function sendFile(conversation: Conversation, selection: SelectedFile) {
  return sendAttachment(conversation, await prepareFile(conversation.sender, selection));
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
