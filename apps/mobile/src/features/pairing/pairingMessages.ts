import { plural, t } from '@lingui/core/macro';
import { getDiskFullMessage } from '../../components/feedback/describeFailure';
import { formatTimeLeftInWords } from '../../i18n/formatTime';
import { MAX_ALIAS_COUNT } from '../../model/alias';
import type { PairingFailure } from '../../model/pairingCode';
import { DAY_MS, HOUR_MS } from '../../model/timer';

export function describeCodeFailure(reason: PairingFailure): string {
  const messages: Record<PairingFailure, string> = {
    notFound: t`Code not found or expired`,
    alreadyUsed: t`Code already used`,
    offline: t`Offline`,
    relayUnreachable: t`The relay isn’t answering. Try again in a moment.`,
    ownCode: t`That’s your own code. Enter the one on their phone.`,
    rateLimited: t`Too many tries. Wait a minute, then try again.`,
    tooManyCodes: t`You have too many open codes. They expire within 10 minutes.`,
    tooManyAliases: plural(MAX_ALIAS_COUNT, {
      one: 'You can have # chat or code without a name. Remove it first.',
      other: 'You can have # chats and codes without a name. Remove one first.',
    }),
    keyMismatch: t`Their key doesn’t match this code. Someone may be in between, so you weren’t paired.`,
    diskFull: getDiskFullMessage(),
    relayError: t`Pairing didn’t work. Try again in a moment.`,
  };
  return messages[reason];
}

export function describeInvitationFailure(reason: PairingFailure): string {
  const messages: Partial<Record<PairingFailure, string>> = {
    notFound: t`This invitation has expired or was revoked. Ask them for a new one.`,
    alreadyUsed: t`This invitation has already been used. If that wasn’t you, tell them.`,
    offline: t`Offline. Get back online, then try again.`,
    ownCode: t`That’s your own invitation. Send it to the other person.`,
    tooManyCodes: t`You have too many open invitations. Revoke one first.`,
    keyMismatch: t`Their key doesn’t match this invitation. Someone may be in between, so you weren’t paired.`,
  };
  return messages[reason] ?? describeCodeFailure(reason);
}

export function getDamagedLinkMessage(): string {
  return t`That link is incomplete. Copy all of it, or ask for it again.`;
}

/** "7 days left". Days round to the nearest, so that a new invitation shows its whole lifetime. */
export function formatInvitationTimeLeft(remainingMs: number): string {
  const isDays = remainingMs > DAY_MS - HOUR_MS;
  const shownMs = isDays ? Math.round(remainingMs / DAY_MS) * DAY_MS : remainingMs;
  const duration = formatTimeLeftInWords(shownMs);
  return t({ message: `${duration} left`, context: 'Until an invitation expires' });
}
