import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32nopad } from '@scure/base';

import { decodeHex, decodeUtf8, encodeHex, encodeUtf8 } from './encoding';
import { foldLookalikes } from './lookalikes';
import { sanitizePeerNickname } from './nickname';
import { parseQrPayload, type PairingCode } from './pairingCode';
import { normalizePastedText } from './text';

export const INVITATION_SECRET_BYTES = 16;

export type InvitationLifetimeDays = 1 | 7;

const LINK_PREFIX = 'mayfly://invite/';
const NICKNAME_OFFSET = INVITATION_SECRET_BYTES + 32;
const CHECKSUM_BYTES = 4;
/** In base32 characters of 5 bits, for a link without a nickname. */
const MIN_DATA_LENGTH = Math.ceil(((NICKNAME_OFFSET + CHECKSUM_BYTES) * 8) / 5);

/** Mail programs wrap long lines, so the data can continue after white space. */
const LINK = /mayfly:\/\/invite\/([a-z2-7\s]{0,2000})/gi;

/** What a link holds. */
export interface Invitation {
  /** Hexadecimal. */
  secret: string;
  initiatorId: string;
  nickname: string | null;
}

/** What a joiner can claim. */
export type PairingOffer = PairingCode | Invitation;

/** One of the user's own invitations, until it is claimed, revoked or expired. */
export interface OpenInvitation {
  lookupId: string;
  /** Null if the relay has lost the invitation, or its claim was withdrawn or forged. */
  link: string | null;
  nickname: string | null;
  /** It never leaves the device, and becomes the contact's private name. */
  note: string | null;
  lifetimeMs: number;
  expiresAt: number;
}

export function isInvitation(offer: PairingOffer): offer is Invitation {
  return 'secret' in offer;
}

/** Base32 has no character that another app could take for punctuation or formatting. */
export function createInvitationLink({ secret, initiatorId, nickname }: Invitation): string {
  const content = concatBytes(decodeHex(secret + initiatorId), encodeUtf8(nickname ?? ''));
  const checksum = sha256(content).subarray(0, CHECKSUM_BYTES);
  return LINK_PREFIX + base32nopad.encode(concatBytes(content, checksum)).toLowerCase();
}

function decodeInvitation(data: string): Invitation | null {
  try {
    const bytes = base32nopad.decode(data);
    const content = bytes.subarray(0, -CHECKSUM_BYTES);
    const checksum = encodeHex(bytes.subarray(-CHECKSUM_BYTES));
    if (!encodeHex(sha256(content)).startsWith(checksum)) {
      return null;
    }
    return {
      secret: encodeHex(content.subarray(0, INVITATION_SECRET_BYTES)),
      initiatorId: encodeHex(content.subarray(INVITATION_SECRET_BYTES, NICKNAME_OFFSET)),
      nickname: sanitizePeerNickname(decodeUtf8(content.subarray(NICKNAME_OFFSET))),
    };
  } catch {
    // The data is not base32, or the nickname is not UTF-8.
    return null;
  }
}

/** Returns the first intact invitation in `text`. `damaged`: each link was truncated or altered. */
export function findInvitation(text: string): Invitation | 'damaged' | null {
  const links = Array.from(foldLookalikes(normalizePastedText(text)).matchAll(LINK));
  for (const [, followingText = ''] of links) {
    // Words can follow without a separator, so only the checksum shows where the link ends.
    const data = followingText.replace(/\s/g, '');
    for (let length = MIN_DATA_LENGTH; length <= data.length; length++) {
      const invitation = decodeInvitation(data.slice(0, length));
      if (invitation) return invitation;
    }
  }
  return links.length > 0 ? 'damaged' : null;
}

/** Finds either kind of link in a scanned, pasted or opened text. */
export function findPairingOffer(text: string): PairingOffer | 'damaged' | null {
  return findInvitation(text) ?? parseQrPayload(text);
}
