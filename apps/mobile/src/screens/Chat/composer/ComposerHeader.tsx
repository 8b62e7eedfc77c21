import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { Icon, type IconComponent } from '../../../components/graphics/Icon';
import { FadeIn } from '../../../components/layout/FadeIn';
import { sizes, spacing } from '../../../theme';

interface ComposerHeaderProps {
  icon: IconComponent;
  iconLabel?: string;
  cancelLabel: string;
  onCancel: () => void;
  children: ReactNode;
}

/** The message that the composer's text refers to. */
export function ComposerHeader(props: ComposerHeaderProps): ReactNode {
  const { icon, iconLabel, cancelLabel, onCancel, children } = props;
  return (
    <FadeIn style={styles.bar}>
      <View style={styles.icon}>
        <Icon icon={icon} size={20} color="textAccent" label={iconLabel} />
      </View>
      <View style={styles.quote}>{children}</View>
      <IconButton icon={X} label={cancelLabel} size={20} color="textSecondary" onPress={onCancel} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
  },
  icon: { width: sizes.touchTarget, alignItems: 'center' },
  quote: { flex: 1, paddingHorizontal: spacing.xs },
});
