import type { MessageStatus } from './message';
import { DAY_MS, type Timer } from './timer';

export interface Contact {
  /** Local to this device: neither the peer nor the relay sees it. */
  id: string;
  /** The peer's device ID. */
  deviceId: string;
  /** The device ID by which this contact knows the user. */
  identityId: string;
  /** True if that identity exists for this contact alone. */
  isAlias: boolean;
  /** The name that the peer chose during pairing. */
  nickname: string | null;
  /** The private name that the user gave this contact. It never leaves the device. */
  localName: string | null;
  /** The start of `fingerprint`, if the name alone could be mistaken. Set by `distinguishNames`. */
  nameSuffix?: string;
  /** The safety fingerprint: 20 hexadecimal characters, equal on both devices. */
  fingerprint: string;
  isVerified: boolean;
  defaultTimer: Timer;
  pairedAt: number;
  lastActivityAt: number;
  /** When the whole pairing is deleted on both devices. */
  pairingExpiresAt: number | null;
  /** True once the relay has reported that the pairing no longer exists. */
  hasEnded: boolean;
  unreadCount: number;
  pendingCount: number;
  failedCount: number;
  hasDraft: boolean;
  /** Null when no message is left. */
  lastMessageAt: number | null;
  /** Null unless one of the latest remaining messages is outgoing. */
  lastOutgoingStatus: MessageStatus | null;
}

/** The two ends of a pairing. A peer can be paired with several of the user's identities. */
export type PairingParties = Pick<Contact, 'identityId' | 'deviceId'>;

export interface Draft {
  text: string;
  replyToId: string | null;
}

export const DRAFT_LIFETIME_MS = DAY_MS;

export const EMPTY_DRAFT: Draft = { text: '', replyToId: null };

export function getDeviceFingerprint(deviceId: string): string {
  return deviceId.slice(0, 20);
}

/** Most recent activity first. */
export function sortContacts(contacts: Iterable<Contact>): Contact[] {
  return [...contacts].sort(
    (first, second) =>
      second.lastActivityAt - first.lastActivityAt || second.pairedAt - first.pairedAt,
  );
}
