import { plural, t } from '@lingui/core/macro';
import { formatFileSize, formatNumber } from '../../i18n/format';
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

function getCategories(): Category[] {
  return [
    {
      key: 'connections',
      title: t`Connections`,
      deletion: t`Kept until either of you ends the connection.`,
    },
    {
      key: 'codes',
      title: t`Codes and invitations`,
      deletion: t`A code holds any nickname shared through it. An invitation holds none.`,
    },
    {
      key: 'incomingEnvelopes',
      title: t`Messages waiting for you`,
      deletion: t`Deleted when this phone collects them.`,
      hasSize: true,
    },
    {
      key: 'outgoingEnvelopes',
      title: t`Messages waiting for others`,
      deletion: t`Includes receipts. Deleted when their phone collects them.`,
      hasSize: true,
    },
    {
      key: 'incomingMedia',
      title: t`Media waiting for you`,
      deletion: t`Deleted when this phone downloads it.`,
      hasSize: true,
    },
    {
      key: 'outgoingMedia',
      title: t`Media waiting for others`,
      deletion: t`Deleted when their phone downloads it.`,
      hasSize: true,
    },
    {
      key: 'pushToken',
      title: t`Push tokens`,
      deletion: t`Random values that wake this phone, one for each identity. Kept until a wipe, or for 7 days after its last connection ends.`,
    },
  ];
}

export function describeReport(report: RelayReport, now: number): ReportRow[] {
  const rows = getCategories().map(({ key, title, deletion, hasSize }) => {
    const { count, sizeBytes, lastExpiresAt } = report[key];
    if (count === 0) return { title, value: t({ message: 'None', context: 'A count of zero' }) };
    return {
      title,
      value: hasSize
        ? `${formatNumber(count)} (${formatFileSize(sizeBytes)})`
        : formatNumber(count),
      description:
        lastExpiresAt === null ? deletion : `${deletion} ${describeExpiry(lastExpiresAt - now)}`,
    };
  });
  return report.aliasCount === 0 ? rows : [describeIdentities(report.aliasCount), ...rows];
}

function describeExpiry(remainingMs: number): string {
  const duration = formatUpperBound(remainingMs);
  return t`Gone in ${duration} at the latest.`;
}

function describeIdentities(aliasCount: number): ReportRow {
  const summary = plural(aliasCount, {
    one: 'Your device and # alias.',
    other: 'Your device and # aliases.',
  });
  const explanation = t`The relay stores each as a separate phone. The totals below cover them all.`;
  return {
    title: t`Identities`,
    value: formatNumber(aliasCount + 1),
    description: `${summary} ${explanation}`,
  };
}
