import { compareMessages, getCursor, type Message, type MessageCursor } from '../../model/message';
import { withholdMaskedBody } from '../../model/reading';
import type { MessageRange } from '../../services/messages/history';

/** A contiguous, ascending range of one conversation, with masked bodies withheld. */
export interface MessageWindow {
  messages: Message[];
  /** Older messages exist before this cursor. Null at the start of the conversation. */
  olderCursor: MessageCursor | null;
  /** Newer messages exist after this cursor. Null at the end of the conversation. */
  newerCursor: MessageCursor | null;
}

export function createCursor(message: Message | undefined, hasMore: boolean): MessageCursor | null {
  return message && hasMore ? getCursor(message) : null;
}

export function createWindow({ messages, hasOlder, hasNewer }: MessageRange): MessageWindow {
  return {
    messages: messages.map(withholdMaskedBody),
    olderCursor: createCursor(messages[0], hasOlder),
    newerCursor: createCursor(messages.at(-1), hasNewer),
  };
}

function isInRange({ olderCursor, newerCursor }: MessageWindow, message: Message): boolean {
  return (
    (olderCursor === null || compareMessages(message, olderCursor) >= 0) &&
    (newerCursor === null || compareMessages(message, newerCursor) <= 0)
  );
}

/** Inserts or replaces `updates`. A message outside the range is left to the page that holds it. */
export function mergeMessages(range: MessageWindow, updates: Message[]): Message[] {
  const updatedIds = new Set(updates.map((message) => message.id));
  return [
    ...range.messages.filter((message) => !updatedIds.has(message.id)),
    ...updates.filter((message) => isInRange(range, message)).map(withholdMaskedBody),
  ].sort(compareMessages);
}
