import type { ServiceContext } from '../context';
import type { AppLock } from '../identity/appLock';
import type { SubscriptionService } from '../subscription/subscriptionService';
import { createMessageActions, type MessageActions } from './actions';
import { createMessageHistory, type MessageHistory } from './history';
import { createMessageReading, type MessageReading } from './reading';
import { createMessageSending, type MessageSending } from './sending';

export type MessageService = MessageHistory & MessageSending & MessageReading & MessageActions;

export function createMessageService(
  context: Pick<ServiceContext, 'database' | 'events' | 'platform'>,
  subscription: SubscriptionService,
  appLock: AppLock,
): MessageService {
  return {
    ...createMessageHistory(context),
    ...createMessageSending(context, subscription),
    ...createMessageReading(context, appLock),
    ...createMessageActions(context),
  };
}
