import { concatBytes, numberToBytesBE, utf8ToBytes } from '@noble/ciphers/utils.js';
import { randomBytes } from '@noble/hashes/utils.js';
import { FRAGMENT_BYTES } from '../model/media';
import type { AeadParameters, MediaCipher } from '../platform';

const FILE_KEY_BYTES = 32;
const NONCE_BASE_BYTES = 16;
const NONCE_INDEX_BYTES = 8;

/** The values that every fragment of one file is bound to. */
export interface FragmentContext {
  id: string;
  fragmentCount: number;
  fileKey: Uint8Array;
  nonceBase: Uint8Array;
}

export function countFragments(sizeBytes: number): number {
  return Math.ceil(sizeBytes / FRAGMENT_BYTES);
}

export function createFragmentContext(id: string, sizeBytes: number): FragmentContext {
  return {
    id,
    fragmentCount: countFragments(sizeBytes),
    fileKey: randomBytes(FILE_KEY_BYTES),
    nonceBase: randomBytes(NONCE_BASE_BYTES),
  };
}

function createAeadParameters(context: FragmentContext, fragmentIndex: number): AeadParameters {
  return {
    key: context.fileKey,
    nonce: concatBytes(context.nonceBase, numberToBytesBE(fragmentIndex, NONCE_INDEX_BYTES)),
    associatedData: utf8ToBytes(
      `mayfly/v1/media|${context.id}|${fragmentIndex}|${context.fragmentCount}`,
    ),
  };
}

/** The nonce depends only on `fragmentIndex`, so call this once per context and index. */
export function encryptFragment(
  cipher: MediaCipher,
  context: FragmentContext,
  fragmentIndex: number,
  plaintext: Uint8Array,
): Uint8Array {
  return cipher.encrypt(createAeadParameters(context, fragmentIndex), plaintext);
}

/** Throws if `ciphertext` was altered or belongs to another index or file. */
export function decryptFragment(
  cipher: MediaCipher,
  context: FragmentContext,
  fragmentIndex: number,
  ciphertext: Uint8Array,
): Uint8Array {
  return cipher.decrypt(createAeadParameters(context, fragmentIndex), ciphertext);
}
