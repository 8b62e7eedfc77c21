import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { InlineMessage } from '../../components/feedback/InlineMessage';
import { QrCode } from '../../components/graphics/QrCode';
import { AppBar } from '../../components/layout/AppBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { Text } from '../../components/text/Text';
import { FingerprintCard } from '../../features/verification/FingerprintCard';
import { VerifyButton } from '../../features/verification/VerifyButton';
import { formatNameInSentence } from '../../i18n/format';
import { useContact, useContactsStore, usePlatform } from '../../store/hooks';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { MismatchSheet } from './MismatchSheet';
import { VerificationScanner } from './VerificationScanner';

export function VerifyScreen({ navigation, route }: ScreenProps<'Verify'>): ReactNode {
  const { contactId } = route.params;
  const contact = useContact(contactId);
  const getVerificationPayload = useContactsStore((state) => state.getVerificationPayload);
  const { haptics } = usePlatform();
  const [mode, setMode] = useState<'showing' | 'scanning' | 'matched' | 'mismatch'>('showing');

  if (!contact) return <Screen />;

  const handleResult = (result: 'verified' | 'mismatch'): void => {
    if (result === 'mismatch') {
      haptics.play('warning');
      setMode('mismatch');
    } else {
      haptics.play('success');
      setMode('matched');
    }
  };

  const footer = (
    <>
      <VerifyButton contact={contact} />
      {mode === 'scanning' ? (
        <Button icon={QrCodeIcon} label="Show my code" onPress={() => setMode('showing')} />
      ) : (
        <Button icon={ScanLine} label="Scan their code" onPress={() => setMode('scanning')} />
      )}
    </>
  );

  return (
    <Screen>
      <AppBar title={`Verify ${formatNameInSentence(contact)}`} onBack={navigation.goBack} />
      <ScreenBody footer={footer} contentStyle={styles.content}>
        {mode === 'scanning' ? (
          <VerificationScanner contact={contact} onResult={handleResult} />
        ) : (
          <QrCode payload={getVerificationPayload(contact)} label="Verification QR code" />
        )}
        {mode === 'matched' ? (
          <InlineMessage tone="hint" message="The codes match. Now let them scan yours." />
        ) : (
          <Text variant="caption" color="textSecondary" align="center">
            Open this screen on both phones. Scan each other’s code, or check that both show exactly
            the same fingerprints.
          </Text>
        )}
        <FingerprintCard isSymmetric contact={contact} />
        <Text variant="caption" color="textSecondary" align="center">
          {contact.isAlias ? 'Your alias in this chat' : 'Your device'} is the{' '}
          {contact.identityId < contact.deviceId ? 'first' : 'second'} of the two.
        </Text>
        {!contact.isVerified && (
          <Button
            compact
            variant="text"
            label="They don’t match"
            onPress={() => setMode('mismatch')}
          />
        )}
      </ScreenBody>
      {mode === 'mismatch' && (
        <MismatchSheet contact={contact} onClose={() => setMode('showing')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.md, paddingBottom: 0 },
});
