import { DISK_FULL_MESSAGE } from '../../components/feedback/describeFailure';
import { formatTimeLeftInWords } from '../../i18n/formatTime';
import { MAX_ALIAS_COUNT } from '../../model/alias';
import type { PairingFailure } from '../../model/pairingCode';
import { DAY_MS, HOUR_MS } from '../../model/timer';

export const PAIRING_FAILURE_MESSAGES: Record<PairingFailure, string> = {
  notFound: 'Code not found or expired',
  alreadyUsed: 'Code already used',
  offline: 'Offline',
  relayUnreachable: 'The relay isn’t answering. Try again in a moment.',
  ownCode: 'That’s your own code. Enter the one on their phone.',
  rateLimited: 'Too many tries. Wait a minute, then try again.',
  tooManyCodes: 'You have too many open codes. They expire within 10 minutes.',
  tooManyAliases: `You can have ${MAX_ALIAS_COUNT} chats and codes without a name. Remove one first.`,
  keyMismatch:
    'Their key doesn’t match this code. Someone may be in between, so you weren’t paired.',
  diskFull: DISK_FULL_MESSAGE,
  relayError: 'Pairing didn’t work. Try again in a moment.',
};

export const INVITATION_FAILURE_MESSAGES: Record<PairingFailure, string> = {
  ...PAIRING_FAILURE_MESSAGES,
  notFound: 'This invitation has expired or was revoked. Ask them for a new one.',
  alreadyUsed: 'This invitation has already been used. If that wasn’t you, tell them.',
  offline: 'Offline. Get back online, then try again.',
  ownCode: 'That’s your own invitation. Send it to the other person.',
  tooManyCodes: 'You have too many open invitations. Revoke one first.',
  keyMismatch:
    'Their key doesn’t match this invitation. Someone may be in between, so you weren’t paired.',
};

export const DAMAGED_LINK_MESSAGE = 'That link is incomplete. Copy all of it, or ask for it again.';

/** "7 days left". Days round to the nearest, so that a new invitation shows its whole lifetime. */
export function formatInvitationTimeLeft(remainingMs: number): string {
  const isDays = remainingMs > DAY_MS - HOUR_MS;
  const shownMs = isDays ? Math.round(remainingMs / DAY_MS) * DAY_MS : remainingMs;
  return `${formatTimeLeftInWords(shownMs)} left`;
}
