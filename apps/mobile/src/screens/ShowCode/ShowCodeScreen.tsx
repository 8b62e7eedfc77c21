import { t } from '@lingui/core/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactNode } from 'react';
import { EmptyState, LoadingState } from '../../components/feedback/EmptyState';
import { AppBar } from '../../components/layout/AppBar';
import { Screen } from '../../components/layout/Screen';
import { describeCodeFailure } from '../../features/pairing/pairingMessages';
import type { PairingFailure } from '../../model/pairingCode';
import { useLocaleKey } from '../../store/hooks';
import { usePairingCode } from '../../store/usePairingCode';
import { resetToContact } from '../resetToContact';
import type { ScreenProps } from '../routes';
import { OpenCodeView } from './OpenCodeView';

function getFailureContent(reason: PairingFailure) {
  const message = describeCodeFailure(reason);
  return reason === 'offline'
    ? {
        icon: WifiOff,
        title: message,
        description: t`Pairing needs a connection. Get back online, then try again.`,
      }
    : { icon: CircleAlert, title: t`Couldn’t create a code`, description: message };
}

export function ShowCodeScreen({ navigation, route }: ScreenProps<'ShowCode'>): ReactNode {
  useLocaleKey();
  const { nickname, restoredCode } = route.params;
  const { status, createCode, cancelCode } = usePairingCode(nickname, restoredCode);
  const createNewCode = (): void => void createCode();

  // Not on unmount: a shared code must stay valid when the user closes the app.
  useEffect(() => navigation.addListener('beforeRemove', cancelCode), [navigation, cancelCode]);

  useEffect(() => {
    if (status.kind === 'paired') resetToContact(navigation, 'Paired', status.contactId);
  }, [navigation, status]);

  return (
    <Screen>
      <AppBar onBack={navigation.goBack} />
      {status.kind === 'creating' && <LoadingState label={t`Creating a code`} />}
      {status.kind === 'open' && <OpenCodeView openCode={status} onNewCode={createNewCode} />}
      {status.kind === 'failed' && (
        <EmptyState
          {...getFailureContent(status.reason)}
          action={{ label: t`Try again`, onPress: createNewCode }}
        />
      )}
    </Screen>
  );
}
