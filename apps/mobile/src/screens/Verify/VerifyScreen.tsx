import { t } from '@lingui/core/macro';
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
import { getContactNameParts } from '../../i18n/contactName';
import type { Contact } from '../../model/contact';
import { isolateBidi } from '../../model/text';
import { useContact, useContactsStore, useLocaleKey, usePlatform } from '../../store/hooks';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { ComparisonButtons } from './ComparisonButtons';
import { MismatchSheet } from './MismatchSheet';
import { VerificationScanner } from './VerificationScanner';

/** The card sorts the two devices' fingerprints, so this says which one is the user's. */
function describeOwnFingerprint({ identityId, deviceId, isAlias }: Contact): string {
  const isFirst = identityId < deviceId;
  if (isAlias) {
    return isFirst
      ? t`Your alias in this chat is the first of the two.`
      : t`Your alias in this chat is the second of the two.`;
  }
  return isFirst
    ? t`Your device is the first of the two.`
    : t`Your device is the second of the two.`;
}

export function VerifyScreen({ navigation, route }: ScreenProps<'Verify'>): ReactNode {
  useLocaleKey();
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

  const { name, suffix } = getContactNameParts(contact);
  const footer = (
    <>
      <ComparisonButtons contact={contact} onMismatch={() => setMode('mismatch')} />
      {mode === 'scanning' ? (
        <Button icon={QrCodeIcon} label={t`Show my code`} onPress={() => setMode('showing')} />
      ) : (
        <Button icon={ScanLine} label={t`Scan their code`} onPress={() => setMode('scanning')} />
      )}
    </>
  );

  return (
    <Screen>
      <AppBar
        title={{ name: t`Verify ${{ name: isolateBidi(name) }}`, suffix }}
        onBack={navigation.goBack}
      />
      <ScreenBody footer={footer} contentStyle={styles.content}>
        {mode === 'scanning' ? (
          <VerificationScanner contact={contact} onResult={handleResult} />
        ) : (
          <QrCode payload={getVerificationPayload(contact)} label={t`Verification QR code`} />
        )}
        {mode === 'matched' ? (
          <InlineMessage tone="hint" message={t`The codes match. Now let them scan yours.`} />
        ) : (
          <Text variant="caption" color="textSecondary" align="center">
            {t`Open this screen on both phones. Scan each other’s code, or check that both show exactly the same fingerprints.`}
          </Text>
        )}
        <FingerprintCard isSymmetric contact={contact} />
        <Text variant="caption" color="textSecondary" align="center">
          {describeOwnFingerprint(contact)}
        </Text>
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
