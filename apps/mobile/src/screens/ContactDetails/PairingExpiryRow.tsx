import type { ReactNode } from 'react';
import { formatClockTime, formatDate, formatTimeLeft } from '../../components/format';
import { ListRow } from '../../components/ListRow';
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
