import type { RatchetState } from './ratchet';
import { removeExpiredKeys, SKIPPED_KEY_LIFETIME_MS } from './skippedKeys';

/** The initiator's session until it decrypts the joiner's first frame. */
export interface PendingSession {
  phase: 'pending';
  sharedKey: Uint8Array;
  prekeySecrets: Uint8Array;
  /** Present if the joiner claimed an invitation. */
  invitationKey?: Uint8Array;
}

export interface ActiveSession {
  phase: 'active';
  sharedKey: Uint8Array;
  ratchet: RatchetState;
  /** The joiner sends this in every frame until it has decrypted a reply. */
  kemCiphertext: Uint8Array | null;
}

/** All the secrets of one conversation. Immutable. */
export type Session = PendingSession | ActiveSession;

export function canEncrypt(session: Session): session is ActiveSession {
  return session.phase === 'active';
}

/** Returns `session` itself if no key has expired. */
export function pruneSkippedKeys(session: Session, now: number): Session {
  if (session.phase === 'pending') {
    return session;
  }
  const skippedKeys = removeExpiredKeys(session.ratchet.skippedKeys, now);
  if (skippedKeys.length === session.ratchet.skippedKeys.length) {
    return session;
  }
  return { ...session, ratchet: { ...session.ratchet, skippedKeys } };
}

/** Returns the earliest time at which pruneSkippedKeys removes a key, or null if there is none. */
export function getSkippedKeyExpiry(session: Session): number | null {
  if (session.phase === 'pending' || session.ratchet.skippedKeys.length === 0) {
    return null;
  }
  const storageTimes = session.ratchet.skippedKeys.map((key) => key.storedAt);
  return Math.min(...storageTimes) + SKIPPED_KEY_LIFETIME_MS;
}
