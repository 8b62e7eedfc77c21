import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/controls/ListRow';
import { formatClockTime, formatDate, formatTimeLeft } from '../../i18n/formatTime';
import { SECOND_MS } from '../../model/timer';
import { useCurrentTime } from '../../store/useCurrentTime';

export function PairingExpiryRow({
  expiresAt,
  onPress,
}: {
  expiresAt: number | null;
  onPress: () => void;
}): ReactNode {
  const now = useCurrentTime(SECOND_MS);
  const title = t`Connection expiry`;
  if (expiresAt === null)
    return (
      <ListRow
        title={title}
        value={t({ message: 'Off', context: 'Connection expiry' })}
        onPress={onPress}
      />
    );

  const timeLeft = formatTimeLeft(expiresAt - now);
  const date = formatDate(expiresAt);
  const time = formatClockTime(expiresAt);
  return (
    <ListRow
      title={title}
      value={t`Ends in ${timeLeft}`}
      description={t`Leaves both phones on ${date} at ${time}`}
      onPress={onPress}
    />
  );
}
