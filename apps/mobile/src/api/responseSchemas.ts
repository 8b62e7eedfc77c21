// The relay is untrusted, so every response is validated. Each schema is annotated with its
// generated type, so the compiler reports a schema that no longer matches the API.

import { decodeBase64 } from '../model/encoding';
import { MAX_FRAGMENT_COUNT } from '../model/media';
import { z } from '../model/zod';
import { RelayError } from './relayError';
import type * as api from './types';

/** Far in the future, and far below the largest value that Date accepts. */
const MAX_TIMESTAMP = Date.UTC(9000, 0);
const MAX_NICKNAME_LENGTH = 1024;

const timestamp = z.int().min(0).max(MAX_TIMESTAMP);
const count = z.int().min(0);
const deviceId = z.string().regex(/^[0-9a-f]{64}$/);
const pairingCode = z.string().regex(/^[2-9A-HJ-NP-Z]{8}$/);
const lookupId = z.string().regex(/^[0-9a-f]{32}$/);
const base64Bytes = z.string().refine(isBase64);

export const nonceResponse: z.ZodType<api.NonceResponse> = z.object({
  // The nonce is sent back in a header, which allows only printable ASCII.
  nonce: z.string().regex(/^[!-~]{1,512}$/),
  expiresAt: timestamp,
  serverTime: timestamp,
});

export const createCodeResponse: z.ZodType<api.CreateCodeResponse> = z.object({
  code: pairingCode,
  expiresAt: timestamp,
});

export const createInvitationResponse: z.ZodType<api.CreateInvitationResponse> = z.object({
  expiresAt: timestamp,
});

const peer = z.object({
  deviceId,
  publicKey: base64Bytes,
  signingKey: base64Bytes,
  nickname: z.string().max(MAX_NICKNAME_LENGTH).nullable(),
});

export const claimResponse: z.ZodType<api.ClaimResponse> = peer.extend({
  prekeyBundle: base64Bytes,
});

export const codeStatus: z.ZodType<api.CodeStatus> = z.object({
  state: z.enum(['open', 'claimed', 'expired']),
  expiresAt: timestamp,
  joiner: peer.nullable(),
  proof: base64Bytes.nullable(),
});

export const pairingList: z.ZodType<api.PairingList> = z.object({ peerIds: z.array(deviceId) });

export const mediaStatus: z.ZodType<api.MediaStatus> = z.object({
  fragmentCount: count.max(MAX_FRAGMENT_COUNT),
});

export const fragment = z.instanceof(Uint8Array);

const storedItems = z.object({
  count,
  sizeBytes: count,
  firstExpiresAt: timestamp.nullable(),
  lastExpiresAt: timestamp.nullable(),
});

export const deviceReport: z.ZodType<api.DeviceReport> = z.object({
  connections: storedItems,
  codes: storedItems,
  incomingEnvelopes: storedItems,
  outgoingEnvelopes: storedItems,
  incomingMedia: storedItems,
  outgoingMedia: storedItems,
  pushToken: storedItems,
});

export const errorBody: z.ZodType<api.ErrorBody> = z.object({
  code: z.enum([
    'own_code',
    'already_paired',
    'unauthenticated',
    'nonce_expired',
    'not_paired',
    'not_found',
    'code_not_found',
    'media_not_found',
    'method_not_allowed',
    'request_timeout',
    'code_already_used',
    'code_not_claimed',
    'payload_too_large',
    'media_quota_exceeded',
    'invalid_request',
    'rate_limited',
    'too_many_codes',
    'internal_error',
    'unavailable',
    'storage_full',
  ]),
  message: z.string(),
  deviceId: deviceId.optional(),
});

// A peer chooses these values, and a stricter schema would let one envelope block a whole page.
// Decryption authenticates every field.
export const envelope: z.ZodType<api.Envelope> = z.object({
  id: z.string(),
  from: z.string(),
  to: z.string(),
  nonce: z.string(),
  ciphertext: z.string(),
  sentAt: z.number(),
});

export const codeClaimedEvent: z.ZodType<api.CodeClaimedEvent> = z.object({
  code: pairingCode.or(lookupId),
});

export const acceptedAck = z.object({ accepted: z.literal(true) });

export const pullAck: z.ZodType<api.PullAck> = acceptedAck.extend({
  envelopes: z.array(envelope),
  hasMore: z.boolean(),
});

export const refusedAck: z.ZodType<api.RefusedAck> = z.object({
  accepted: z.literal(false),
  code: z.enum([
    'not_paired',
    'invalid_envelope',
    'rate_limited',
    'queue_full',
    'invalid_request',
    'unavailable',
  ]),
});

export function parseResponse<Response>(schema: z.ZodType<Response>, data: unknown): Response {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new RelayError('invalid_response');
  }
  return result.data;
}

function isBase64(text: string): boolean {
  try {
    decodeBase64(text);
    return true;
  } catch {
    return false;
  }
}
