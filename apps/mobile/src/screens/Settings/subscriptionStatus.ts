import { formatDate, formatTimeLeftInWords } from '../../components/format';
import type { Subscription } from '../../model/subscription';

export function describeSubscription(
  { active, expiresAt, trialEndsAt }: Subscription,
  now: number,
): { title: string; description: string } {
  if (active) {
    return {
      title: 'Subscribed',
      description:
        // A past date is the last known one, from before the store became unreachable.
        expiresAt === null || expiresAt <= now
          ? 'Managed in your phone’s store'
          : `Paid until ${formatDate(expiresAt)}`,
    };
  }
  if (now < trialEndsAt) {
    return { title: 'Free trial', description: `${formatTimeLeftInWords(trialEndsAt - now)} left` };
  }
  return { title: 'Trial ended', description: 'You can receive, but not send' };
}
