import { t } from '@lingui/core/macro';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/graphics/Icon';
import { FadeIn } from '../../components/layout/FadeIn';
import { Text } from '../../components/text/Text';
import { sizes, spacing } from '../../theme';

/** As high as the button that it replaces. */
export function VerifiedStatus(): ReactNode {
  return (
    <FadeIn>
      <View role="status" style={styles.status}>
        <Icon icon={BadgeCheck} size={20} color="textAccent" />
        <Text variant="button" color="textAccent">
          {t`Verified`}
        </Text>
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
