import { useEffect, type ReactNode } from 'react';
import { PairingExpirySheet } from '../../../features/contact/PairingExpirySheet';
import { RemoveContactSheet } from '../../../features/contact/RemoveContactSheet';
import type { Contact } from '../../../model/contact';
import { useMessageListStore } from '../../../store/conversation/context';
import { useAppState } from '../../../store/useAppState';
import type { ChatSheet } from '../chatContext';
import { AttachMenuSheet } from '../media/AttachMenuSheet';
import { PermissionSheet } from '../media/PermissionSheet';
import { PickerProgress } from '../media/PickerProgress';
import { ChatMenuSheet } from './ChatMenuSheet';
import { ClearChatSheet, ClearScopeSheet } from './ClearChatSheet';
import { LinkSheet } from './LinkSheet';
import { MessageActionsSheet } from './MessageActionsSheet';
import { TimerSheet } from './TimerSheet';

interface ActiveSheetProps {
  sheet: ChatSheet;
  contact: Contact;
  onClose: () => void;
}

export function ActiveSheet({ sheet, contact, onClose }: ActiveSheetProps): ReactNode {
  const messageId = 'messageId' in sheet ? sheet.messageId : null;
  const message = useMessageListStore(({ messages, removedIds }) =>
    messages.find(({ id }) => id === messageId && !removedIds.has(id)),
  );

  // A sheet that shows a message's content closes with that message.
  const isMessageDeleted = messageId !== null && message === undefined;
  useEffect(() => {
    if (isMessageDeleted) onClose();
  }, [isMessageDeleted, onClose]);

  // A sheet is a window of its own, so HiddenInBackground does not hide it.
  const isInBackground = useAppState() === 'background';
  if (isInBackground && messageId !== null) return null;

  switch (sheet.type) {
    case 'menu':
      return <ChatMenuSheet contact={contact} onClose={onClose} />;
    case 'timer':
      return <TimerSheet contact={contact} onClose={onClose} />;
    case 'connectionExpiry':
      return <PairingExpirySheet contact={contact} onClose={onClose} />;
    case 'clearChat':
      return sheet.scope ? (
        <ClearChatSheet scope={sheet.scope} onClose={onClose} />
      ) : (
        <ClearScopeSheet onClose={onClose} />
      );
    case 'removeContact':
      return <RemoveContactSheet contact={contact} onClose={onClose} />;
    case 'attach':
      return <AttachMenuSheet onClose={onClose} />;
    case 'systemPicker':
      return <PickerProgress />;
    case 'permission':
      return <PermissionSheet access={sheet.access} onClose={onClose} />;
    case 'messageActions':
      return message && <MessageActionsSheet message={message} onClose={onClose} />;
    case 'link':
      return message && <LinkSheet url={sheet.url} onClose={onClose} />;
  }
}
