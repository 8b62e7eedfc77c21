import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import { getTextStyle, MAX_FONT_SCALE, Text } from './Text';

export interface Bullet {
  title: string;
  description: string;
}

export function BulletList({ items }: { items: readonly Bullet[] }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const lineHeight = getTextStyle('bodyMedium').lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View role="list" style={styles.list}>
      {items.map(({ title, description }) => (
        <View key={title} accessible role="listitem" style={styles.item}>
          <View style={[styles.markerLine, { height: lineHeight }]}>
            <View style={styles.marker} />
          </View>
          <View style={styles.texts}>
            <Text variant="bodyMedium">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.lg },
  item: { flexDirection: 'row', gap: spacing.md },
  markerLine: { justifyContent: 'center' },
  marker: { width: 6, height: 6, backgroundColor: colors.textAccent },
  texts: { flex: 1 },
}));
