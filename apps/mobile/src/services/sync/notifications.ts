import { findLatestUnreadDeadline, findMessage } from '../../db/messageQueries';
import type { Reader } from '../../db/transaction';
import type { MessageKey } from '../../model/message';
import { BackgroundTask } from '../backgroundTask';
import type { ServiceContext } from '../context';
import type { DeliveryService } from './deliveryService';
import type { Endpoints } from './endpoints';

type NotificationsContext = Pick<ServiceContext, 'database' | 'events' | 'platform' | 'scope'>;

/**
 * Shows "New message" for a message that arrives in the background, and cancels it when the app is
 * opened or no unread message remains. While a full disk refuses envelopes, it names that instead.
 */
export class Notifications {
  private readonly task: BackgroundTask;
  private receivedMessages: MessageKey[] = [];
  /** A notification can be left from an earlier process. */
  private mayBeShowing = true;
  private diskFullNotice: 'none' | 'due' | 'shown' = 'none';

  constructor(
    private readonly context: NotificationsContext,
    endpoints: Pick<Endpoints, 'inboxEvents'>,
    private readonly delivery: Pick<DeliveryService, 'getMode'>,
  ) {
    const { events, platform, scope } = context;
    this.task = new BackgroundTask(scope, () => this.synchronize());
    endpoints.inboxEvents.on('received', (messages) => {
      this.receivedMessages = this.receivedMessages.concat(messages);
      this.task.request();
    });
    endpoints.inboxEvents.on('diskFull', () => {
      if (this.diskFullNotice === 'none') this.diskFullNotice = 'due';
      this.task.request();
    });
    endpoints.inboxEvents.on('drained', () => {
      if (this.diskFullNotice === 'none') return;
      this.diskFullNotice = 'none';
      this.task.request();
    });
    events.on('contactsChanged', this.task.request);
    scope.addCleanup(platform.appState.onChange(this.task.request));
  }

  async update(): Promise<void> {
    await this.task.run();
  }

  private async synchronize(): Promise<void> {
    const { database, platform, scope } = this.context;
    const messages = this.receivedMessages.splice(0);
    const appState = platform.appState.getState();

    const canNotify = appState === 'background' && this.delivery.getMode() !== 'whenOpen';
    if (canNotify && this.diskFullNotice !== 'none') return this.showDiskFullOnce();
    if (this.diskFullNotice === 'shown') this.diskFullNotice = 'none';

    const timeoutMs = canNotify
      ? await database.read((reader) => findNotificationTimeoutMs(reader, messages))
      : null;
    if (timeoutMs !== null) {
      if (scope.isStopped) return;
      this.mayBeShowing = true;
      await platform.notifier.showNewMessage(timeoutMs);
    } else if (this.mayBeShowing) {
      if (appState !== 'active' && (await database.read(findLatestUnreadDeadline)) !== null) return;
      await platform.notifier.cancelAll();
      this.mayBeShowing = false;
    }
  }

  private async showDiskFullOnce(): Promise<void> {
    if (this.diskFullNotice === 'shown') return;
    this.diskFullNotice = 'shown';
    this.mayBeShowing = true;
    await this.context.platform.notifier.showDiskFull();
  }
}

/** The time until every unread message has expired. Null if none of `keys` is unread. */
async function findNotificationTimeoutMs(
  reader: Reader,
  keys: MessageKey[],
): Promise<number | null> {
  if (!(await isAnyUnread(reader, keys))) return null;
  const deadline = await findLatestUnreadDeadline(reader);
  return deadline === null ? null : deadline - reader.now;
}

/** The pull that brought a message may also have deleted it. */
async function isAnyUnread(reader: Reader, keys: MessageKey[]): Promise<boolean> {
  for (const key of keys) {
    if ((await findMessage(reader, key))?.status === 'delivered') return true;
  }
  return false;
}
