import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../model/timer';
import type { RelayReport } from '../services';
import { useServices } from './context';
import { useIsOffline } from './hooks';
import { useAppState } from './useAppState';
import { useCurrentTime } from './useCurrentTime';

export type { RelayReport };

export type RelayReportStatus =
  { kind: 'loading' } | { kind: 'ready'; report: RelayReport } | { kind: 'failed' };

/** Fetches the report on mount, on `refresh`, each minute, and after the background or an outage. */
export function useRelayReport(): { status: RelayReportStatus; refresh: () => void } {
  const { relayData } = useServices();
  const isOffline = useIsOffline();
  const isInBackground = useAppState() === 'background';
  const minute = Math.floor(useCurrentTime(MINUTE_MS) / MINUTE_MS);
  const [status, setStatus] = useState<RelayReportStatus>({ kind: 'loading' });
  const [refreshCount, setRefreshCount] = useState(0);

  useEffect(() => {
    if (isInBackground) return;
    let isCurrent = true;
    relayData.fetchReport().then(
      (report) => isCurrent && setStatus({ kind: 'ready', report }),
      () => isCurrent && setStatus({ kind: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [relayData, isOffline, isInBackground, minute, refreshCount]);

  const refresh = (): void => {
    setStatus({ kind: 'loading' });
    setRefreshCount((count) => count + 1);
  };
  return { status, refresh };
}
