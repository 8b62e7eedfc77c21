import { t } from '@lingui/core/macro';
import { formatDate, formatTimeLeftInWords } from '../../i18n/formatTime';
import {
  getSubscriptionPhase,
  getTrialRemainingMs,
  type Subscription,
} from '../../model/subscription';

export function describeSubscription(
  subscription: Subscription,
  now: number,
): { title: string; description: string } {
  const { expiresAt } = subscription;
  switch (getSubscriptionPhase(subscription, now)) {
    case 'subscribed':
      return {
        title: t`Subscribed`,
        description:
          // A past date is the last known one, from before the store became unreachable.
          expiresAt === null || expiresAt <= now
            ? t`Managed in your phone’s store`
            : t`Paid until ${{ date: formatDate(expiresAt) }}`,
      };
    case 'trial': {
      const duration = formatTimeLeftInWords(getTrialRemainingMs(subscription, now));
      return {
        title: t`Free trial`,
        description: t({ message: `${duration} left`, context: 'Free trial' }),
      };
    }
    case 'trialEnded':
      return { title: t`Trial ended`, description: t`You can receive, but not send` };
    case 'lapsed':
      return { title: t`Subscription ended`, description: t`You can receive, but not send` };
  }
}
