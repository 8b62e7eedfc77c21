import { t } from '@lingui/core/macro';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { useRunAction } from '../../components/feedback/useRunAction';
import { Icon } from '../../components/graphics/Icon';
import { FadeIn } from '../../components/layout/FadeIn';
import { Text } from '../../components/text/Text';
import type { Contact } from '../../model/contact';
import { useContactsStore, usePlatform } from '../../store/hooks';
import { sizes, spacing } from '../../theme';

/** "Mark as verified", replaced by a confirmation once the contact is verified. */
export function VerifyButton({ contact }: { contact: Contact }): ReactNode {
  const setVerified = useContactsStore((state) => state.setVerified);
  const { haptics } = usePlatform();
  const runAction = useRunAction();

  if (contact.isVerified) {
    return (
      <FadeIn>
        <View role="status" style={styles.confirmation}>
          <Icon icon={BadgeCheck} size={20} color="textAccent" />
          <Text variant="button" color="textAccent">
            {t`Verified`}
          </Text>
        </View>
      </FadeIn>
    );
  }
  const markVerified = (): void => {
    haptics.play('success');
    runAction(setVerified(contact.id, true));
  };
  return <Button variant="outlined" label={t`Mark as verified`} onPress={markVerified} />;
}

const styles = StyleSheet.create({
  confirmation: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
