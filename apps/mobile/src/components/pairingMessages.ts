import { MAX_ALIAS_COUNT } from '../model/alias';
import type { PairingFailure } from '../model/pairingCode';
import { DISK_FULL_MESSAGE } from './describeFailure';

export const PAIRING_FAILURE_MESSAGES: Record<PairingFailure, string> = {
  notFound: 'Code not found or expired',
  alreadyUsed: 'Code already used',
  offline: 'Offline',
  ownCode: 'That’s your own code. Enter the one on their phone.',
  rateLimited: 'Too many tries. Wait a minute, then try again.',
  tooManyCodes: 'You have too many open codes. They expire within 10 minutes.',
  tooManyAliases: `You can have ${MAX_ALIAS_COUNT} chats and codes without a name. Remove one first.`,
  keyMismatch:
    'Their key doesn’t match this code. Someone may be in between, so you weren’t paired.',
  diskFull: DISK_FULL_MESSAGE,
  relayError: 'Pairing didn’t work. Try again in a moment.',
};
