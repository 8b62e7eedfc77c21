import type { Message, MessageKey } from '../../model/message';
import type { Unsubscribe } from '../../platform';
import type { Services } from '../../services';

interface MessageListener {
  onChange: (message: Message) => void;
  /** The message was deleted or has expired. */
  onDelete: () => void;
  onError: (error: unknown) => void;
}

/** Reads one message now and after each change, until the returned function is called. */
export function watchMessage(
  { events, messages }: Pick<Services, 'events' | 'messages'>,
  { contactId, id }: MessageKey,
  { onChange, onDelete, onError }: MessageListener,
): Unsubscribe {
  function readMessage(): void {
    messages
      .getMessages(contactId, [id])
      .then(([message]) => (message ? onChange(message) : onDelete()), onError);
  }

  function handleMessagesChanged(event: { contactId: string; ids: string[] }): void {
    if (event.contactId === contactId && event.ids.includes(id)) readMessage();
  }

  events.on('messagesChanged', handleMessagesChanged);
  readMessage();
  return () => events.off('messagesChanged', handleMessagesChanged);
}
