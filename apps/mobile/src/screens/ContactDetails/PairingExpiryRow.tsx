import type { ReactNode } from 'react';
import { ListRow } from '../../components/controls/ListRow';
import { formatClockTime, formatDate, formatTimeLeft } from '../../i18n/formatTime';
import { SECOND_MS } from '../../model/timer';
import { useCurrentTime } from '../../store/useCurrentTime';

const TITLE = 'Connection expiry';

export function PairingExpiryRow({
  expiresAt,
  onPress,
}: {
  expiresAt: number | null;
  onPress: () => void;
}): ReactNode {
  const now = useCurrentTime(SECOND_MS);
  if (expiresAt === null) return <ListRow title={TITLE} value="Off" onPress={onPress} />;
  return (
    <ListRow
      title={TITLE}
      value={`Ends in ${formatTimeLeft(expiresAt - now)}`}
      description={`Leaves both phones on ${formatDate(expiresAt)} at ${formatClockTime(expiresAt)}`}
      onPress={onPress}
    />
  );
}
