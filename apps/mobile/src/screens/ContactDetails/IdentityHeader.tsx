import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/graphics/Avatar';
import { Text } from '../../components/text/Text';
import { spacing } from '../../theme';

interface IdentityHeaderProps {
  deviceId: string;
  name: string;
  children: ReactNode;
}

export function IdentityHeader({ deviceId, name, children }: IdentityHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Avatar deviceId={deviceId} size={64} />
      <Text variant={name.length > 16 ? 'title' : 'heading'} align="center" style={styles.name}>
        {name}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  name: { alignSelf: 'stretch', marginVertical: spacing.xs },
});
