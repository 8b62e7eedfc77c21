import pLimit from 'p-limit';

import type { DeviceReport, StoredItems } from '../../api/types';
import type { Endpoints } from './endpoints';

const MAX_CONCURRENT_REQUESTS = 6;

/** The sum of the relay's reports on every identity. */
export interface RelayReport extends DeviceReport {
  aliasCount: number;
}

/** Rejects if any identity's report is missing, because a partial sum would be too low. */
export async function fetchRelayReport(endpoints: Endpoints): Promise<RelayReport> {
  const limit = pLimit(MAX_CONCURRENT_REQUESTS);
  const reports = await Promise.all(
    endpoints.listAll().map(({ http }) => limit(() => http.getDevice())),
  ).finally(() => limit.clearQueue());

  const sumField = (key: keyof DeviceReport) => sumItems(reports.map((report) => report[key]));
  return {
    aliasCount: endpoints.countAliases(),
    connections: sumField('connections'),
    codes: sumField('codes'),
    incomingEnvelopes: sumField('incomingEnvelopes'),
    outgoingEnvelopes: sumField('outgoingEnvelopes'),
    incomingMedia: sumField('incomingMedia'),
    outgoingMedia: sumField('outgoingMedia'),
    pushToken: sumField('pushToken'),
  };
}

function sumItems(items: StoredItems[]): StoredItems {
  const storedItems = items.filter(({ count }) => count > 0);
  const firstTimes = storedItems.map(({ firstExpiresAt }) => firstExpiresAt ?? Infinity);
  const lastTimes = storedItems.map(({ lastExpiresAt }) => lastExpiresAt ?? Infinity);
  const toFiniteTime = (time: number) => (Number.isFinite(time) ? time : null);
  return {
    count: storedItems.reduce((total, { count }) => total + count, 0),
    sizeBytes: storedItems.reduce((total, { sizeBytes }) => total + sizeBytes, 0),
    firstExpiresAt: toFiniteTime(Math.min(...firstTimes)),
    lastExpiresAt: toFiniteTime(Math.max(...lastTimes)),
  };
}
