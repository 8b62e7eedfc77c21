import type { OpenInvitation } from '../model/invitation';
import { SECOND_MS } from '../model/timer';
import { usePairingStore } from './hooks';
import { useCurrentTime } from './useCurrentTime';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

export interface TimedInvitation extends OpenInvitation {
  remainingMs: number;
}

export function useOpenInvitations(): TimedInvitation[] {
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  return usePairingStore((state) => state.invitations)
    .map((invitation) => ({ ...invitation, remainingMs: invitation.expiresAt - now }))
    .filter(({ remainingMs }) => remainingMs > 0);
}
