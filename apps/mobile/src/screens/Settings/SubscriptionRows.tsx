import { t } from '@lingui/core/macro';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ListRow, SectionLabel } from '../../components/controls/ListRow';
import { InlineMessage } from '../../components/feedback/InlineMessage';
import { Icon } from '../../components/graphics/Icon';
import { usePurchase } from '../../features/subscription/usePurchase';
import { MINUTE_MS } from '../../model/timer';
import { useSubscriptionStore } from '../../store/hooks';
import { useCurrentTime } from '../../store/useCurrentTime';
import { spacing } from '../../theme';
import { describeSubscription } from './subscriptionStatus';

/** Renders nothing if no store is connected. */
export function SubscriptionRows(): ReactNode {
  const subscription = useSubscriptionStore((state) => state.subscription);
  const now = useCurrentTime(MINUTE_MS);
  const { runningAction, notice, runPurchase } = usePurchase();
  if (subscription === null) return null;

  const trailing = subscription.active ? (
    <Icon icon={BadgeCheck} color="textAccent" />
  ) : (
    <Button
      compact
      label={t`Subscribe`}
      busy={runningAction === 'subscribe'}
      onPress={() => runPurchase('subscribe')}
    />
  );
  return (
    <>
      <SectionLabel>{t`Subscription`}</SectionLabel>
      {notice && (
        <View style={styles.notice}>
          <InlineMessage {...notice} />
        </View>
      )}
      <ListRow {...describeSubscription(subscription, now)} trailing={trailing} />
      <ListRow
        title={t`Restore purchases`}
        busy={runningAction === 'restore'}
        onPress={() => runPurchase('restore')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
