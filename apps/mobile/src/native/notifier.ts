import notifee, { AndroidImportance } from '@notifee/react-native';
import type { Notifier } from '../platform';
import { hasNotificationPermission } from './permissions';

/** A fixed ID replaces the previous notification, so their number reveals nothing. */
const NOTIFICATION_ID = 'newMessage';
const CHANNEL_ID = 'messages';

export const notifier: Notifier = {
  isAllowed: async () =>
    (await hasNotificationPermission()) && !(await notifee.isChannelBlocked(CHANNEL_ID)),

  async showNewMessage() {
    const channelId = await notifee.createChannel({
      id: CHANNEL_ID,
      name: 'Messages',
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id: NOTIFICATION_ID,
      title: 'New message',
      android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    });
  },

  // Android keeps the notification of a foreground service.
  cancelAll: () => notifee.cancelAllNotifications(),
};
