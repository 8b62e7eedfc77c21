export type NotificationKind = 'newMessage' | 'diskFull' | 'foregroundService';

/** Android stores the user's settings for a channel under its ID. */
export const NOTIFICATION_CHANNEL_IDS = ['messages', 'connection'] as const;
export type NotificationChannelId = (typeof NOTIFICATION_CHANNEL_IDS)[number];
