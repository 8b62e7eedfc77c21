import { t } from '@lingui/core/macro';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { InlineMessage } from '../../components/feedback/InlineMessage';
import { Logo } from '../../components/graphics/Logo';
import { AppBar } from '../../components/layout/AppBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen';
import { BulletList, type Bullet } from '../../components/text/BulletList';
import { Heading } from '../../components/text/Heading';
import { Text } from '../../components/text/Text';
import { usePurchase } from '../../features/subscription/usePurchase';
import { getSubscriptionPhase, type SubscriptionPhase } from '../../model/subscription';
import { MINUTE_MS } from '../../model/timer';
import { useLocaleKey, useSubscriptionStore } from '../../store/hooks';
import { useCurrentTime } from '../../store/useCurrentTime';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { PriceCard } from './PriceCard';

function getHeading(phase: SubscriptionPhase): string {
  return {
    trial: t`Your free week ends soon.`,
    trialEnded: t`Your free week is over.`,
    lapsed: t`Your subscription has ended.`,
    subscribed: t`You’re subscribed.`,
  }[phase];
}

function getBenefits(): Bullet[] {
  return [
    {
      title: t`You can always receive`,
      description: t`Incoming messages never need a subscription.`,
    },
    { title: t`No ads and no tracking`, description: t`Subscriptions are our only income.` },
    { title: t`Not linked to your chats`, description: t`The relay never learns who pays.` },
  ];
}

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  useLocaleKey();
  const subscription = useSubscriptionStore((state) => state.subscription);
  const now = useCurrentTime(MINUTE_MS);
  const phase = subscription && getSubscriptionPhase(subscription, now);
  const isShortScreen = useIsShortScreen();
  const { runningAction, notice, runPurchase } = usePurchase();

  useEffect(() => {
    if (phase === 'subscribed') navigation.goBack();
  }, [phase, navigation]);

  const footer = (
    <>
      {notice && <InlineMessage {...notice} />}
      <Button
        label={t`Subscribe`}
        busy={runningAction === 'subscribe'}
        disabled={runningAction === 'restore'}
        onPress={() => runPurchase('subscribe')}
      />
      <Button
        variant="text"
        label={t`Restore purchases`}
        busy={runningAction === 'restore'}
        disabled={runningAction === 'subscribe'}
        onPress={() => runPurchase('restore')}
      />
    </>
  );

  return (
    <Screen>
      <AppBar onClose={navigation.goBack} />
      <ScreenBody footer={footer}>
        {!isShortScreen && <Logo size={68} />}
        {phase && <Heading style={styles.heading}>{getHeading(phase)}</Heading>}
        <Text color="textSecondary" style={styles.description}>
          {t`Subscribe to keep sending. Your chats and drafts stay as they are.`}
        </Text>
        <PriceCard />
        <BulletList items={getBenefits()} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.lg },
  description: { marginTop: spacing.md, marginBottom: spacing.xl },
});
