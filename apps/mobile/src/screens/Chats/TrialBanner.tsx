import { t } from '@lingui/core/macro';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { formatTimeLeftInWords } from '../../i18n/formatTime';
import { getSubscriptionPhase, getTrialRemainingMs } from '../../model/subscription';
import { DAY_MS, MINUTE_MS } from '../../model/timer';
import { useSubscriptionStore } from '../../store/hooks';
import { useCurrentTime } from '../../store/useCurrentTime';

/** Renders only in the trial's last day. */
export function TrialBanner({ onSubscribe }: { onSubscribe: () => void }): ReactNode {
  const subscription = useSubscriptionStore((state) => state.subscription);
  const now = useCurrentTime(MINUTE_MS);
  if (subscription === null || getSubscriptionPhase(subscription, now) !== 'trial') return null;
  const remainingMs = getTrialRemainingMs(subscription, now);
  if (remainingMs > DAY_MS) return null;
  const timeLeft = formatTimeLeftInWords(remainingMs);
  return (
    <Banner
      icon={Hourglass}
      message={t`Your free trial ends in ${timeLeft}.`}
      trailing={<Button compact variant="text" label={t`Subscribe`} onPress={onSubscribe} />}
    />
  );
}
