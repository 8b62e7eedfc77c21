// A frame is the plaintext of the outer layer. Integers are big-endian.
//
//   offset  bytes  field
//   0       1      version
//   1       1      1 if a KEM ciphertext follows the header, otherwise 0
//   2       32     sender's ratchet key
//   34      4      length of the sender's previous chain
//   38      4      message number
//   42      1088   ML-KEM-768 ciphertext, if present
//   ...            ciphertext and tag of: payload, 0x80, zeros
//
// Everything before the ciphertext is the prefix, which is authenticated as associated data.

import { concatBytes, createView } from '@noble/hashes/utils.js';

import { DecryptionError, UnsupportedVersionError } from './errors';
import type { RatchetHeader } from './ratchet';
import { TAG_BYTES } from './ratchetPrimitives';

const VERSION = 1;
const KEM_FLAG_OFFSET = 1;
const RATCHET_KEY_OFFSET = 2;
const PREVIOUS_CHAIN_LENGTH_OFFSET = 34;
const MESSAGE_NUMBER_OFFSET = 38;
const HEADER_BYTES = 42;
const KEM_CIPHERTEXT_BYTES = 1088;

const PADDING_MARKER = 0x80;
const FRAME_BLOCK_BYTES = 512;

/** The relay accepts 64 KiB, of which the outer layer's tag takes part of one block. */
const MAX_FRAME_BYTES = 64 * 1024 - FRAME_BLOCK_BYTES;
export const MAX_PAYLOAD_BYTES =
  MAX_FRAME_BYTES - HEADER_BYTES - KEM_CIPHERTEXT_BYTES - TAG_BYTES - 1;

export interface Frame {
  header: RatchetHeader;
  kemCiphertext: Uint8Array | null;
  prefix: Uint8Array;
  ciphertext: Uint8Array;
}

export function encodePrefix(header: RatchetHeader, kemCiphertext: Uint8Array | null): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES);
  const view = createView(bytes);
  view.setUint8(0, VERSION);
  view.setUint8(KEM_FLAG_OFFSET, kemCiphertext ? 1 : 0);
  bytes.set(header.ratchetKey, RATCHET_KEY_OFFSET);
  view.setUint32(PREVIOUS_CHAIN_LENGTH_OFFSET, header.previousChainLength);
  view.setUint32(MESSAGE_NUMBER_OFFSET, header.messageNumber);
  return kemCiphertext ? concatBytes(bytes, kemCiphertext) : bytes;
}

export function decodeFrame(bytes: Uint8Array): Frame {
  const [version] = bytes;
  if (version !== undefined && version !== VERSION) {
    throw new UnsupportedVersionError(version);
  }
  const hasKemCiphertext = bytes[KEM_FLAG_OFFSET] === 1;
  const prefixLength = HEADER_BYTES + (hasKemCiphertext ? KEM_CIPHERTEXT_BYTES : 0);
  if (bytes.length <= prefixLength || bytes.length % FRAME_BLOCK_BYTES !== 0) {
    throw new DecryptionError(`Frame length=${bytes.length} is invalid`);
  }
  const view = createView(bytes);
  return {
    header: {
      ratchetKey: bytes.slice(RATCHET_KEY_OFFSET, PREVIOUS_CHAIN_LENGTH_OFFSET),
      previousChainLength: view.getUint32(PREVIOUS_CHAIN_LENGTH_OFFSET),
      messageNumber: view.getUint32(MESSAGE_NUMBER_OFFSET),
    },
    kemCiphertext: hasKemCiphertext ? bytes.subarray(HEADER_BYTES, prefixLength) : null,
    prefix: bytes.subarray(0, prefixLength),
    ciphertext: bytes.subarray(prefixLength),
  };
}

/** Pads `payload` so that the whole frame is a multiple of FRAME_BLOCK_BYTES (ISO/IEC 7816-4). */
export function addPadding(payload: Uint8Array, prefixLength: number): Uint8Array {
  if (payload.length > MAX_PAYLOAD_BYTES) {
    throw new RangeError(
      `payload.length=${payload.length} exceeds MAX_PAYLOAD_BYTES=${MAX_PAYLOAD_BYTES}`,
    );
  }
  const overheadBytes = prefixLength + TAG_BYTES;
  const blockCount = Math.ceil((overheadBytes + payload.length + 1) / FRAME_BLOCK_BYTES);
  const paddedPayload = new Uint8Array(blockCount * FRAME_BLOCK_BYTES - overheadBytes);
  paddedPayload.set(payload);
  paddedPayload[payload.length] = PADDING_MARKER;
  return paddedPayload;
}

export function removePadding(paddedPayload: Uint8Array): Uint8Array {
  let markerIndex = paddedPayload.length - 1;
  while (paddedPayload[markerIndex] === 0) {
    markerIndex -= 1;
  }
  if (paddedPayload[markerIndex] !== PADDING_MARKER) {
    throw new DecryptionError('Frame padding has no marker byte');
  }
  return paddedPayload.subarray(0, markerIndex);
}
