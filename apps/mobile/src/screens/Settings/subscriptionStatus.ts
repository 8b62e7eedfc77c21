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
        title: 'Subscribed',
        description:
          // A past date is the last known one, from before the store became unreachable.
          expiresAt === null || expiresAt <= now
            ? 'Managed in your phone’s store'
            : `Paid until ${formatDate(expiresAt)}`,
      };
    case 'trial':
      return {
        title: 'Free trial',
        description: `${formatTimeLeftInWords(getTrialRemainingMs(subscription, now))} left`,
      };
    case 'trialEnded':
      return { title: 'Trial ended', description: 'You can receive, but not send' };
    case 'lapsed':
      return { title: 'Subscription ended', description: 'You can receive, but not send' };
  }
}
