import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { InlineMessage } from '../../components/feedback/InlineMessage';
import { AppBar } from '../../components/layout/AppBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { OptionSheet, type Option } from '../../components/sheets/OptionSheet';
import { Heading } from '../../components/text/Heading';
import { NameChoice, useNameChoice } from '../../features/names/NameChoice';
import { describeInvitationFailure } from '../../features/pairing/pairingMessages';
import { PairingOfflineBanner } from '../../features/pairing/PairingOfflineBanner';
import { formatTimer } from '../../i18n/formatTime';
import type { InvitationLifetimeDays } from '../../model/invitation';
import { useLocaleKey, usePairingStore } from '../../store/hooks';
import { getPairingFailure } from '../../store/pairingCodeStore';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';

export function PairScreen({ navigation }: ScreenProps<'Pair'>): ReactNode {
  useLocaleKey();
  const [nickname, setPrefersNickname] = useNameChoice();
  const createInvitation = usePairingStore((state) => state.createInvitation);
  const [step, setStep] = useState<'idle' | 'choosingLifetime' | 'creating'>('idle');
  const [error, setError] = useState<string | null>(null);

  const lifetimeOptions: Option<InvitationLifetimeDays>[] = [
    { value: 1, title: formatTimer('1d') },
    { value: 7, title: formatTimer('7d') },
  ];

  const sendInvitation = async (lifetimeDays: InvitationLifetimeDays): Promise<void> => {
    setError(null);
    setStep('creating');
    try {
      const lookupId = await createInvitation(nickname, lifetimeDays);
      if (navigation.isFocused()) navigation.replace('Invitation', { lookupId });
    } catch (failure) {
      setError(describeInvitationFailure(getPairingFailure(failure)));
    } finally {
      setStep('idle');
    }
  };

  const footer = (
    <>
      {error !== null && <InlineMessage message={error} />}
      <Button
        variant="text"
        label={t`Send an invitation for later`}
        busy={step === 'creating'}
        onPress={() => setStep('choosingLifetime')}
      />
      <Button
        variant="outlined"
        label={t`Enter code`}
        onPress={() => navigation.navigate('Join', { nickname })}
      />
      <Button
        label={t`Create code`}
        onPress={() => navigation.navigate('ShowCode', { nickname })}
      />
    </>
  );

  return (
    <Screen>
      <AppBar title={t({ message: 'Pair', context: 'Screen title' })} onBack={navigation.goBack} />
      <PairingOfflineBanner />
      <ScreenBody footer={footer} contentStyle={styles.content}>
        <Heading>{t`How should they see you?`}</Heading>
        <NameChoice nickname={nickname} onChange={setPrefersNickname} />
      </ScreenBody>
      {step === 'choosingLifetime' && (
        <OptionSheet
          title={t`How long should it last?`}
          description={t`An invitation is a link that works once, even while your phone is off.`}
          options={lifetimeOptions}
          onContinue={(lifetimeDays) => void sendInvitation(lifetimeDays)}
          onClose={() => setStep('idle')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.xxl, gap: spacing.lg } });
