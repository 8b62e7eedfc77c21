import notifee from '@notifee/react-native';
import { describeNotification } from '../i18n/systemText';
import type { NotificationKind } from '../model/notification';
import type { Notifier } from '../platform';
import { createChannel, renameChannels } from './notificationChannels';
import { hasNotificationPermission } from './permissions';

/** A fixed ID replaces the previous notification, so their number reveals nothing. */
const NOTIFICATION_ID = 'newMessage';
const CHANNEL_ID = 'messages';

async function showNotification(kind: NotificationKind, timeoutAfter?: number): Promise<void> {
  const channelId = await createChannel(CHANNEL_ID);
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    ...describeNotification(kind),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      timeoutAfter,
    },
    ios: { sound: 'default' },
  });
}

export const notifier: Notifier = {
  isAllowed: async () =>
    (await hasNotificationPermission()) && !(await notifee.isChannelBlocked(CHANNEL_ID)),

  showNewMessage: (timeoutMs) => showNotification('newMessage', timeoutMs),
  showDiskFull: () => showNotification('diskFull'),

  // Android keeps the notification of a foreground service.
  cancelAll: () => notifee.cancelAllNotifications(),
  renameChannels,
};
