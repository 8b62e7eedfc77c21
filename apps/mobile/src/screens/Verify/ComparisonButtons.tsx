import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { useRunAction } from '../../components/feedback/useRunAction';
import { VerifiedStatus } from '../../features/verification/VerifiedStatus';
import type { Contact } from '../../model/contact';
import { useContactsStore, usePlatform } from '../../store/hooks';
import { spacing } from '../../theme';

/** At 100% text. With larger text the buttons no longer fit one row, and wrap. */
const MIN_BUTTON_WIDTH = 128;

interface ComparisonButtonsProps {
  contact: Contact;
  onMismatch: () => void;
}

/** The two results of comparing fingerprints by eye, until the contact is verified. */
export function ComparisonButtons({ contact, onMismatch }: ComparisonButtonsProps): ReactNode {
  const setVerified = useContactsStore((state) => state.setVerified);
  const { haptics } = usePlatform();
  const runAction = useRunAction();
  const { fontScale } = useWindowDimensions();

  if (contact.isVerified) return <VerifiedStatus />;

  const markVerified = async (): Promise<void> => {
    await setVerified(contact.id, true);
    haptics.play('success');
    AccessibilityInfo.announceForAccessibility(t`Verified`);
  };
  const style = [styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];
  return (
    <View style={styles.row}>
      <Button variant="outlined" label={t`They don’t match`} onPress={onMismatch} style={style} />
      <Button
        variant="outlined"
        label={t`Mark as verified`}
        onPress={() => runAction(markVerified())}
        style={style}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
