import notifee, { AndroidImportance } from '@notifee/react-native';
import { getChannelName } from '../i18n/systemText';
import { NOTIFICATION_CHANNEL_IDS, type NotificationChannelId } from '../model/notification';

const CHANNEL_OPTIONS = {
  messages: { importance: AndroidImportance.HIGH },
  connection: { importance: AndroidImportance.LOW, badge: false },
};

/** For a channel that exists, Android updates the name and keeps the user's settings. */
export function createChannel(id: NotificationChannelId): Promise<string> {
  return notifee.createChannel({ id, name: getChannelName(id), ...CHANNEL_OPTIONS[id] });
}

/** A channel that has never been used stays out of the system settings. iOS has none. */
export async function renameChannels(): Promise<void> {
  for (const id of NOTIFICATION_CHANNEL_IDS) {
    if (await notifee.getChannel(id)) await createChannel(id);
  }
}
