import { createContext } from 'react';
import type { ContactNameParts } from '../../i18n/contactName';
import type { ClearScope } from '../../model/message';
import { useRequiredContext } from '../../store/context';

export type DeniedAccess = 'camera' | 'microphone' | 'library';

export type ChatSheet =
  | { type: 'menu' | 'timer' | 'connectionExpiry' | 'removeContact' | 'attach' }
  /** Without a `scope`, the sheet asks for one. */
  | { type: 'clearChat'; scope?: ClearScope }
  /** The system's picker or camera, which covers the chat while the app stays active on iOS. */
  | { type: 'systemPicker' }
  | { type: 'messageActions'; messageId: string }
  | { type: 'link'; messageId: string; url: string }
  | { type: 'permission'; access: DeniedAccess };

export interface Chat {
  contactId: string;
  contactName: string;
  contactNameParts: ContactNameParts;
  hasEnded: boolean;
  openSheet: (sheet: ChatSheet) => void;
  closeSheet: () => void;
  jumpToLatest: () => void;
}

export const ChatContext = createContext<Chat | null>(null);

export function useChat(): Chat {
  return useRequiredContext(ChatContext, 'ChatContext');
}
