// Each value is derived from the invitation's secret separately, so none reveals another.

import { equalBytes } from '@noble/ciphers/utils.js';
import { randomBytes } from '@noble/hashes/utils.js';

import { decodeHex, encodeHex } from '../model/encoding';
import { INVITATION_SECRET_BYTES } from '../model/invitation';
import { deriveKey } from './keys';

const LOOKUP_ID_BYTES = 16;

export function generateInvitationSecret(): string {
  return encodeHex(randomBytes(INVITATION_SECRET_BYTES));
}

/** The ID under which the relay stores the invitation. */
export function deriveLookupId(secret: string): string {
  const info = 'mayfly/v1/invitation-lookup';
  return encodeHex(deriveKey(decodeHex(secret), undefined, info, LOOKUP_ID_BYTES));
}

/** An input of the first root key, so only a holder of the secret can start the session. */
export function deriveInvitationKey(secret: string): Uint8Array {
  return deriveKey(decodeHex(secret), undefined, 'mayfly/v1/invitation-key');
}

/** Lets the initiator refuse a forged claim before it stores a contact or replaces a session. */
export function deriveClaimProof(secret: string, joinerPublicKey: Uint8Array): Uint8Array {
  return deriveKey(decodeHex(secret), joinerPublicKey, 'mayfly/v1/invitation-proof');
}

export function isClaimProofValid(
  secret: string,
  joinerPublicKey: Uint8Array,
  proof: Uint8Array,
): boolean {
  return equalBytes(proof, deriveClaimProof(secret, joinerPublicKey));
}
