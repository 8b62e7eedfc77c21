// The plaintext of an envelope. A paired peer is untrusted, so every field is validated.

import { countFragments } from '../../crypto/fragment';
import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from '../../model/encoding';
import { normalizeFileName } from '../../model/fileName';
import {
  MAX_CAPTION_LENGTH,
  MAX_FILE_BYTES,
  MAX_THUMBNAIL_BYTES,
  MAX_WAVEFORM_LENGTH,
  MEDIA_KINDS,
  type Media,
  type MediaSecrets,
} from '../../model/media';
import { MAX_TEXT_LENGTH, REACTIONS, type Message } from '../../model/message';
import { countCodePoints, isBlankText, removeUnprintableCharacters } from '../../model/text';
import { TIMERS } from '../../model/timer';
import { z } from '../../model/zod';

export const MAX_RECEIPT_IDS = 500;

const MAX_DIMENSION = 65_535;
const KNOWN_MESSAGE_KINDS: string[] = ['text', ...MEDIA_KINDS];

const uuid = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
const naturalNumber = z.int().min(0);
const dimension = z.int().min(1).max(MAX_DIMENSION).nullable().catch(null);
const receiptIds = z.array(uuid).max(MAX_RECEIPT_IDS);

const createTextSchema = (maxLength: number) =>
  z
    .string()
    .transform(removeUnprintableCharacters)
    .refine((text) => !isBlankText(text) && countCodePoints(text) <= maxLength);

const createBytesSchema = (length: number) =>
  z
    .base64()
    .transform(decodeBase64)
    .refine((bytes) => bytes.length === length);

// A malformed field that only describes the file is dropped, and the file is still delivered.
const media = z
  .object({
    id: uuid,
    sizeBytes: z.int().min(1).max(MAX_FILE_BYTES),
    fragmentCount: z.int(),
    fileKey: createBytesSchema(32),
    nonceBase: createBytesSchema(16),
    sha256: z.string().regex(/^[0-9a-f]{64}$/),
    mime: z
      .string()
      .regex(/^[\w.+-]{1,127}\/[\w.+-]{1,127}$/)
      .catch('application/octet-stream'),
    fileName: z.string().nullable().catch(null).transform(normalizeFileName),
    durationMs: z.number().min(0).max(Number.MAX_SAFE_INTEGER).nullable().catch(null),
    width: dimension,
    height: dimension,
    waveform: z.array(z.int().min(0).max(100)).max(MAX_WAVEFORM_LENGTH).nullable().catch(null),
    thumbnail: z
      .base64()
      .max(4 * Math.ceil(MAX_THUMBNAIL_BYTES / 3))
      .nullable()
      .catch(null),
    albumId: uuid.nullable().catch(null),
  })
  .refine(({ sizeBytes, fragmentCount }) => fragmentCount === countFragments(sizeBytes));

const messageHeader = z.object({
  type: z.literal('message'),
  id: uuid,
  senderSeq: naturalNumber,
  timer: z.enum(TIMERS).catch('afterRead'),
  /** The sender's deadline. It can only shorten the timer. */
  expiresAt: naturalNumber.nullable().catch(null),
  replyToId: uuid.nullable().catch(null),
  revision: naturalNumber.catch(0),
});

const messagePayload = z.union([
  messageHeader.extend({ kind: z.literal('text'), body: createTextSchema(MAX_TEXT_LENGTH) }),
  messageHeader.extend({
    kind: z.enum(MEDIA_KINDS),
    body: createTextSchema(MAX_CAPTION_LENGTH).nullable().catch(null),
    media,
  }),
  messageHeader
    .extend({ kind: z.string().refine((kind) => !KNOWN_MESSAGE_KINDS.includes(kind)) })
    .transform((header) => ({ ...header, kind: 'unsupported' as const, body: null })),
]);

const control = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('sessionInit'), nickname: z.string().optional().catch(undefined) }),
  z.object({ kind: z.literal('delivered'), ids: receiptIds }),
  z.object({
    kind: z.literal('read'),
    ids: receiptIds,
    readAt: naturalNumber.nullable(),
    openedAt: naturalNumber.optional(),
  }),
  z.object({ kind: z.literal('deleteRequest'), targetId: uuid }),
  z.object({ kind: z.literal('deleteAck'), targetId: uuid }),
  z.object({ kind: z.literal('mediaAck'), mediaId: uuid }),
  z.object({
    kind: z.literal('reaction'),
    targetId: uuid,
    reaction: z.enum(REACTIONS).nullable(),
    senderSeq: naturalNumber,
    isOwnTarget: z.boolean().catch(true),
  }),
  z.object({
    kind: z.literal('edit'),
    targetId: uuid,
    /** The target's, since an edit can take the place of a resend. */
    sentAt: naturalNumber,
    revision: naturalNumber,
    body: createTextSchema(MAX_TEXT_LENGTH).nullable(),
  }),
  z.object({ kind: z.literal('editAck'), targetId: uuid, revision: naturalNumber }),
  z.object({ kind: z.literal('connectionExpiry'), expiresAt: naturalNumber }),
]);

export type MessagePayload = z.infer<typeof messagePayload>;
export type Control = z.infer<typeof control>;
export type Payload = MessagePayload | (Control & { type: 'control' });

/** Returns null for a malformed payload or an unknown control kind. */
export function parsePayload(plaintext: Uint8Array): Payload | null {
  try {
    const json = JSON.parse(decodeUtf8(plaintext));
    return json.type === 'control'
      ? { type: 'control', ...control.parse(json) }
      : messagePayload.parse(json);
  } catch {
    return null;
  }
}

export function serializeControl(payload: Control): string {
  return JSON.stringify({ type: 'control', ...payload });
}

export function deserializeControl(json: string): Control {
  return control.parse(JSON.parse(json));
}

export function encodeMessage(message: Message, file: (Media & MediaSecrets) | null): Uint8Array {
  const { id, kind, senderSeq, timer, expiresAt, replyToId, revision, body } = message;
  const header = {
    type: 'message',
    id,
    kind,
    senderSeq,
    timer,
    expiresAt,
    replyToId,
    revision,
    body,
  };
  return encodeUtf8(JSON.stringify(file ? { ...header, media: serializeFile(file) } : header));
}

export function encodeEdit({ id, sentAt, revision, body }: Message): Uint8Array {
  return encodeUtf8(
    serializeControl({ kind: 'edit', targetId: id, sentAt: Math.floor(sentAt), revision, body }),
  );
}

function serializeFile(file: Media & MediaSecrets): z.input<typeof media> {
  return {
    id: file.relayId,
    sizeBytes: file.sizeBytes,
    fragmentCount: file.fragmentCount,
    fileKey: encodeBase64(file.fileKey),
    nonceBase: encodeBase64(file.nonceBase),
    sha256: file.sha256,
    mime: file.mime,
    fileName: file.fileName,
    durationMs: file.durationMs,
    width: file.width,
    height: file.height,
    waveform: file.waveform,
    thumbnail: file.thumbnail,
    albumId: file.albumId,
  };
}
