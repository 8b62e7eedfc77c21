import { t } from '@lingui/core/macro';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { useIsOffline } from '../../store/hooks';
import { useHasNetwork } from '../../store/useHasNetwork';

export function PairingOfflineBanner(): ReactNode {
  const isOffline = useIsOffline();
  const hasNetwork = useHasNetwork();
  if (!isOffline) return null;
  const message = hasNetwork
    ? t`The relay isn’t answering — pairing needs it`
    : t`Offline — pairing needs a connection`;
  return <Banner icon={WifiOff} message={message} />;
}
