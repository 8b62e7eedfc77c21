import pLimit from 'p-limit';

import type { DeviceReport, StoredItems } from '../../api/types';
import type { Endpoints } from './endpoints';

const MAX_CONCURRENT_REQUESTS = 6;

/** The sum of the relay's reports on every identity. */
export interface RelayReport extends DeviceReport {
  aliasCount: number;
}

/** Rejects if any identity's report is missing, because a partial sum would understate. */
export async function fetchRelayReport(endpoints: Endpoints): Promise<RelayReport> {
  const limit = pLimit(MAX_CONCURRENT_REQUESTS);
  const reports = await Promise.all(
    endpoints.listAll().map(({ http }) => limit(() => http.getDevice())),
  ).finally(() => limit.clearQueue());

  const sum = (key: keyof DeviceReport) => sumItems(reports.map((report) => report[key]));
  return {
    aliasCount: endpoints.countAliases(),
    connections: sum('connections'),
    codes: sum('codes'),
    incomingEnvelopes: sum('incomingEnvelopes'),
    outgoingEnvelopes: sum('outgoingEnvelopes'),
    incomingMedia: sum('incomingMedia'),
    outgoingMedia: sum('outgoingMedia'),
    pushToken: sum('pushToken'),
  };
}

function sumItems(items: StoredItems[]): StoredItems {
  const storedItems = items.filter(({ count }) => count > 0);
  const firstTimes = storedItems.map(({ firstExpiresAt }) => firstExpiresAt ?? Infinity);
  const lastTimes = storedItems.map(({ lastExpiresAt }) => lastExpiresAt ?? Infinity);
  const toTime = (time: number) => (Number.isFinite(time) ? time : null);
  return {
    count: storedItems.reduce((total, { count }) => total + count, 0),
    sizeBytes: storedItems.reduce((total, { sizeBytes }) => total + sizeBytes, 0),
    firstExpiresAt: toTime(Math.min(...firstTimes)),
    lastExpiresAt: toTime(Math.max(...lastTimes)),
  };
}
