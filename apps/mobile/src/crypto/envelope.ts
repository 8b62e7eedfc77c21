import { concatBytes } from '@noble/hashes/utils.js';

import type { SkippedGap } from './chainGap';
import { addPadding, decodeFrame, encodePrefix, removePadding } from './frame';
import { createInitiatorRatchet } from './handshake';
import {
  decryptOuterLayer,
  encodeMetadata,
  encryptOuterLayer,
  type EnvelopeMetadata,
  type SealedEnvelope,
} from './outerLayer';
import { deriveReceivingKey, deriveSendingKey } from './ratchet';
import { decryptMessage, encryptMessage } from './ratchetPrimitives';
import { type ActiveSession, pruneSkippedKeys, type Session } from './session';

export interface SealResult {
  envelope: SealedEnvelope;
  session: ActiveSession;
}

export interface OpenResult {
  plaintext: Uint8Array;
  session: ActiveSession;
}

/** Store the returned session before sending the envelope, or its message key would be reused. */
export function sealEnvelope(
  session: ActiveSession,
  metadata: EnvelopeMetadata,
  plaintext: Uint8Array,
): SealResult {
  const { state, messageKey, header } = deriveSendingKey(session.ratchet);
  const prefix = encodePrefix(header, session.kemCiphertext);
  const associatedData = concatBytes(encodeMetadata(metadata), prefix);
  const paddedPlaintext = addPadding(plaintext, prefix.length);
  const frame = concatBytes(prefix, encryptMessage(messageKey, paddedPlaintext, associatedData));
  return {
    envelope: encryptOuterLayer(session.sharedKey, metadata, frame),
    session: { ...session, ratchet: state },
  };
}

/**
 * The returned session cannot decrypt `envelope` again. Throws DecryptionError,
 * UnsupportedVersionError or LargeGapError. Any other exception is a programming error.
 */
export function openEnvelope(
  storedSession: Session,
  envelope: SealedEnvelope,
  now: number,
  skippedGaps: readonly SkippedGap[],
): OpenResult {
  const session = pruneSkippedKeys(storedSession, now);
  const { sharedKey } = session;
  const frame = decodeFrame(decryptOuterLayer(sharedKey, envelope));
  const ratchet =
    session.phase === 'pending'
      ? createInitiatorRatchet(session, frame.kemCiphertext)
      : session.ratchet;
  const { state, messageKey } = deriveReceivingKey(ratchet, frame.header, now, skippedGaps);
  const associatedData = concatBytes(encodeMetadata(envelope), frame.prefix);
  return {
    plaintext: removePadding(decryptMessage(messageKey, frame.ciphertext, associatedData)),
    session: { phase: 'active', sharedKey, ratchet: state, kemCiphertext: null },
  };
}
