import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Spinner } from '../../components/feedback/Spinner';
import { Text } from '../../components/text/Text';
import { useSubscriptionStore } from '../../store/hooks';
import { createThemedStyles, spacing } from '../../theme';

export function PriceCard(): ReactNode {
  const styles = useStyles();
  const product = useSubscriptionStore((state) => state.product);
  const loadProduct = useSubscriptionStore((state) => state.loadProduct);

  useEffect(() => void loadProduct(), [loadProduct]);

  if (typeof product === 'object') {
    return (
      <View accessible style={styles.card}>
        <View style={styles.texts}>
          <Text variant="title">
            {product.price} a {product.period}
          </Text>
          <Text variant="caption" color="textSecondary">
            Renews until you cancel in your phone’s store.
          </Text>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.card}>
      <Text variant="caption" color="textSecondary" style={styles.texts}>
        {product === 'loading' ? 'Asking the store for the price…' : 'The price didn’t load.'}
      </Text>
      {product === 'loading' ? (
        <Spinner />
      ) : (
        <Button compact variant="text" label="Try again" onPress={() => void loadProduct()} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xxl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: spacing.xs },
}));
