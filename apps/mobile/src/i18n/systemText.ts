/** Text that the operating system shows for the app. Services name a purpose, never a text. */
import { t } from '@lingui/core/macro';
import type { AuthenticationPurpose } from '../model/appLock';
import type { NotificationChannelId, NotificationKind } from '../model/notification';

export interface NotificationText {
  title: string;
  body?: string;
}

export function describeNotification(kind: NotificationKind): NotificationText {
  switch (kind) {
    case 'newMessage':
      return { title: t`New message` };
    case 'diskFull':
      return { title: t`Out of space`, body: t`Free some space to receive messages.` };
    case 'foregroundService':
      return { title: t`Ready for messages` };
  }
}

/** Android lists it in the app's notification settings. */
export function getChannelName(channelId: NotificationChannelId): string {
  return { messages: t`Messages`, connection: t`Background connection` }[channelId];
}

/** iOS labels the prompt's buttons itself, in the phone's language. */
export function describeAuthenticationPrompt(purpose: AuthenticationPurpose): {
  title: string;
  cancel: string;
} {
  const titles = {
    unlock: t`Unlock Mayfly`,
    changeLock: t`Confirm it’s you to change the app lock`,
  };
  return { title: titles[purpose], cancel: t`Cancel` };
}

export function getShareSheetTitle(): string {
  return t({ message: 'Share', context: 'The title of the system’s share sheet' });
}
