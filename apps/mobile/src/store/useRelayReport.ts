import { useEffect, useState } from 'react';
import type { DeviceReport } from '../services';
import { useServices } from './context';
import { useIsOffline } from './hooks';

export type { DeviceReport };

export type RelayReportStatus =
  { kind: 'loading' } | { kind: 'ready'; report: DeviceReport } | { kind: 'failed' };

/** Fetches the report on mount, on `refresh`, and when the connection status changes. */
export function useRelayReport(): { status: RelayReportStatus; refresh: () => void } {
  const { relayData } = useServices();
  const isOffline = useIsOffline();
  const [status, setStatus] = useState<RelayReportStatus>({ kind: 'loading' });
  const [refreshCount, setRefreshCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    relayData.fetchReport().then(
      (report) => isCurrent && setStatus({ kind: 'ready', report }),
      () => isCurrent && setStatus({ kind: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [relayData, isOffline, refreshCount]);

  const refresh = (): void => {
    setStatus({ kind: 'loading' });
    setRefreshCount((count) => count + 1);
  };
  return { status, refresh };
}
