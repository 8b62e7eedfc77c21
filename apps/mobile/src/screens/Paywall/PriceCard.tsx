import { t } from '@lingui/core/macro';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Spinner } from '../../components/feedback/Spinner';
import { Text } from '../../components/text/Text';
import type { Product } from '../../model/subscription';
import { useSubscriptionStore } from '../../store/hooks';
import { createThemedStyles, spacing } from '../../theme';

function formatPrice({ price, period }: Product): string {
  return { week: t`${price} a week`, month: t`${price} a month`, year: t`${price} a year` }[period];
}

export function PriceCard(): ReactNode {
  const styles = useStyles();
  const product = useSubscriptionStore((state) => state.product);
  const loadProduct = useSubscriptionStore((state) => state.loadProduct);

  useEffect(() => void loadProduct(), [loadProduct]);

  if (typeof product === 'object') {
    return (
      <View accessible style={styles.card}>
        <View style={styles.texts}>
          <Text variant="title">{formatPrice(product)}</Text>
          <Text variant="caption" color="textSecondary">
            {t`Renews until you cancel in your phone’s store.`}
          </Text>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.card}>
      <Text variant="caption" color="textSecondary" style={styles.texts}>
        {product === 'loading' ? t`Asking the store for the price…` : t`The price didn’t load.`}
      </Text>
      {product === 'loading' ? (
        <Spinner />
      ) : (
        <Button compact variant="text" label={t`Try again`} onPress={() => void loadProduct()} />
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
