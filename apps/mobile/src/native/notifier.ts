import notifee, { AndroidImportance } from '@notifee/react-native';
import type { Notifier } from '../platform';
import { hasNotificationPermission } from './permissions';

/** A fixed ID replaces the previous notification, so their number reveals nothing. */
const NOTIFICATION_ID = 'newMessage';
const CHANNEL_ID = 'messages';

async function showNotification(content: { title: string; body?: string }): Promise<void> {
  const channelId = await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Messages',
    importance: AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    ...content,
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  });
}

export const notifier: Notifier = {
  isAllowed: async () =>
    (await hasNotificationPermission()) && !(await notifee.isChannelBlocked(CHANNEL_ID)),

  showNewMessage: () => showNotification({ title: 'New message' }),
  showDiskFull: () =>
    showNotification({ title: 'Out of space', body: 'Free some space to receive messages.' }),

  // Android keeps the notification of a foreground service.
  cancelAll: () => notifee.cancelAllNotifications(),
};
