import { formatFileSize } from '../../i18n/format';
import { formatUpperBound } from '../../i18n/formatTime';
import type { RelayReport } from '../../store/useRelayReport';

export interface ReportRow {
  title: string;
  value: string;
  description?: string;
}

interface Category {
  key: Exclude<keyof RelayReport, 'aliasCount'>;
  title: string;
  /** What deletes the items, apart from their expiry. */
  deletion: string;
  hasSize?: boolean;
}

const CATEGORIES: Category[] = [
  {
    key: 'connections',
    title: 'Connections',
    deletion: 'Kept until either of you ends the connection.',
  },
  {
    key: 'codes',
    title: 'Codes and invitations',
    deletion: 'A code holds any nickname shared through it. An invitation holds none.',
  },
  {
    key: 'incomingEnvelopes',
    title: 'Messages waiting for you',
    deletion: 'Deleted when this phone collects them.',
    hasSize: true,
  },
  {
    key: 'outgoingEnvelopes',
    title: 'Messages waiting for others',
    deletion: 'Includes receipts. Deleted when their phone collects them.',
    hasSize: true,
  },
  {
    key: 'incomingMedia',
    title: 'Media waiting for you',
    deletion: 'Deleted when this phone downloads it.',
    hasSize: true,
  },
  {
    key: 'outgoingMedia',
    title: 'Media waiting for others',
    deletion: 'Deleted when their phone downloads it.',
    hasSize: true,
  },
  {
    key: 'pushToken',
    title: 'Push tokens',
    deletion:
      'Random values that wake this phone, one for each identity. Kept until a wipe, or for 7 days after its last connection ends.',
  },
];

export function describeReport(report: RelayReport, now: number): ReportRow[] {
  const rows = CATEGORIES.map(({ key, title, deletion, hasSize }) => {
    const { count, sizeBytes, lastExpiresAt } = report[key];
    if (count === 0) return { title, value: 'None' };
    return {
      title,
      value: hasSize ? `${count} (${formatFileSize(sizeBytes)})` : String(count),
      description:
        lastExpiresAt === null
          ? deletion
          : `${deletion} Gone in ${formatUpperBound(lastExpiresAt - now)} at the latest.`,
    };
  });
  return report.aliasCount === 0 ? rows : [describeIdentities(report.aliasCount), ...rows];
}

function describeIdentities(aliasCount: number): ReportRow {
  const aliases = aliasCount === 1 ? '1 alias' : `${aliasCount} aliases`;
  return {
    title: 'Identities',
    value: String(aliasCount + 1),
    description: `Your device and ${aliases}. The relay stores each as a separate phone. The totals below cover them all.`,
  };
}
