import notifee, { AndroidImportance } from '@notifee/react-native';
import type { Notifier } from '../platform';

/** A fixed ID replaces the previous notification, so their number reveals nothing. */
const NOTIFICATION_ID = 'newMessage';

export const notifier: Notifier = {
  async showNewMessage() {
    const channelId = await notifee.createChannel({
      id: 'messages',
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

  cancelAll: () => notifee.cancelAllNotifications(),
};
