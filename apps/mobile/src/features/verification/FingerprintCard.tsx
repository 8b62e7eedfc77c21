import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DirectionView } from '../../components/layout/DirectionView';
import { Text, type TextProps } from '../../components/text/Text';
import { formatFingerprint } from '../../i18n/format';
import { spellCharacters } from '../../i18n/spellCharacters';
import { getDeviceFingerprint, type Contact } from '../../model/contact';
import { createThemedStyles, sizes, spacing } from '../../theme';

/** Below this width, the large safety fingerprint does not fit on one line. */
const MIN_WIDTH_FOR_LARGE_TEXT = 372;

interface FingerprintCardProps {
  contact: Contact;
  /** For comparing two screens: the devices are sorted and unnamed, so both phones show the same. */
  isSymmetric?: boolean;
}

export function FingerprintCard({ contact, isSymmetric = false }: FingerprintCardProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.card}>
      <View style={[styles.section, styles.divider]}>
        <Fingerprint
          label={t`Safety fingerprint`}
          value={contact.fingerprint}
          testID="safety-fingerprint"
          variant={width < MIN_WIDTH_FOR_LARGE_TEXT ? 'mono' : 'monoLarge'}
          color="textAccent"
        />
      </View>
      <View style={styles.section}>
        {isSymmetric ? <SortedDevices contact={contact} /> : <NamedDevices contact={contact} />}
      </View>
    </View>
  );
}

function NamedDevices({ contact }: { contact: Contact }): ReactNode {
  return (
    <>
      <Fingerprint
        label={contact.isAlias ? t`Your alias in this chat` : t`Your device`}
        value={getDeviceFingerprint(contact.identityId)}
        testID="own-device-fingerprint"
      />
      <Fingerprint
        label={t`Their device`}
        value={getDeviceFingerprint(contact.deviceId)}
        testID="peer-device-fingerprint"
      />
    </>
  );
}

function SortedDevices({ contact }: { contact: Contact }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible testID="device-fingerprints" style={styles.fingerprint}>
      <Text variant="label" color="textSecondary">
        {t`Both devices`}
      </Text>
      {[contact.identityId, contact.deviceId].sort().map((deviceId) => (
        <FingerprintValue
          key={deviceId}
          value={getDeviceFingerprint(deviceId)}
          testID={
            deviceId === contact.identityId ? 'own-device-fingerprint' : 'peer-device-fingerprint'
          }
        />
      ))}
    </View>
  );
}

interface FingerprintValueProps extends TextProps {
  value: string;
}

function Fingerprint({
  label,
  ...valueProps
}: FingerprintValueProps & { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.fingerprint}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <FingerprintValue {...valueProps} />
    </View>
  );
}

function FingerprintValue({ value, ...textProps }: FingerprintValueProps): ReactNode {
  return (
    <DirectionView direction="ltr">
      <Text variant="mono" aria-label={spellCharacters(value)} {...textProps}>
        {formatFingerprint(value)}
      </Text>
    </DirectionView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { alignSelf: 'stretch', backgroundColor: colors.surface },
  section: { padding: spacing.lg, gap: spacing.md },
  divider: { borderBottomWidth: sizes.hairline, borderBottomColor: colors.border },
  fingerprint: { alignItems: 'flex-start', gap: spacing.xs },
}));
