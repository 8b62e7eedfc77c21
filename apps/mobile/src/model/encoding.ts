import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64, hex, utf8 } from '@scure/base';

// Hermes has no Buffer or TextDecoder, and these codecs need neither. Each decoder throws on
// malformed input.

export function encodeUtf8(text: string): Uint8Array {
  return utf8ToBytes(text);
}

export function decodeUtf8(bytes: Uint8Array): string {
  // @scure/base calls every bytes-to-string direction `encode`.
  return utf8.encode(bytes);
}

export function encodeBase64(bytes: Uint8Array): string {
  return base64.encode(bytes);
}

export function decodeBase64(text: string): Uint8Array {
  return base64.decode(text);
}

export function encodeHex(bytes: Uint8Array): string {
  return hex.encode(bytes);
}

export function decodeHex(text: string): Uint8Array {
  return hex.decode(text);
}
