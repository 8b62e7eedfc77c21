import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { Button, type ButtonProps } from '../controls/Button';
import { Icon, type IconComponent } from '../graphics/Icon';
import { Logo } from '../graphics/Logo';
import { Text } from '../text/Text';
import { Spinner } from './Spinner';

interface EmptyStateProps {
  /** The logo is shown when there is no icon. */
  icon?: IconComponent;
  title: string;
  description: string;
  action?: ButtonProps;
}

/** Fills its parent with an empty or error state and the action that resolves it. */
export function EmptyState({ icon, title, description, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <ScrollView contentContainerStyle={styles.container}>
      {icon ? (
        <View style={styles.iconFrame}>
          <Icon icon={icon} size={28} color="textAccent" />
        </View>
      ) : (
        <Logo size={76} />
      )}
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" style={styles.description}>
        {description}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

/** Fills its parent with a spinner. */
export function LoadingState({ label }: { label?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Spinner label={label} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    paddingBottom: spacing.huge,
  },
  iconFrame: {
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
  },
  title: { marginTop: spacing.xl },
  description: { marginTop: spacing.sm, maxWidth: 280 },
  action: { marginTop: spacing.xxl, minWidth: 180 },
}));
