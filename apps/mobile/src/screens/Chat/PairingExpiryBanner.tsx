import { t } from '@lingui/core/macro';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { formatCountdown, formatTimeLeftInWords } from '../../i18n/formatTime';
import { MINUTE_MS, SECOND_MS } from '../../model/timer';
import { useCurrentTime } from '../../store/useCurrentTime';
import { useChat } from './chatContext';

const FINAL_COUNTDOWN_MS = 5 * MINUTE_MS;

export function PairingExpiryBanner({ expiresAt }: { expiresAt: number }): ReactNode {
  const { hasEnded } = useChat();
  const remainingMs = expiresAt - useCurrentTime(SECOND_MS);
  const isFinal = remainingMs <= FINAL_COUNTDOWN_MS;
  const timeLeft = isFinal ? formatCountdown(remainingMs) : formatTimeLeftInWords(remainingMs);
  // The deadline still deletes what is left of an ended pairing.
  const message = hasEnded
    ? t`This chat will be deleted in ${timeLeft}`
    : t`This connection ends in ${timeLeft}`;
  return <Banner icon={Hourglass} isError={isFinal} message={message} />;
}
