import { compareMessages, type Message, type MessageCursor } from '../../model/message';

/** A contiguous, ascending range of one conversation. */
export interface MessageWindow {
  messages: Message[];
  /** Older messages exist before this cursor. Null at the start of the conversation. */
  olderCursor: MessageCursor | null;
  /** Newer messages exist after this cursor. Null at the end of the conversation. */
  newerCursor: MessageCursor | null;
}

/** Copies the sort key alone, so that a cursor never retains the content of a deleted message. */
export function createCursor(message: Message | undefined, hasMore: boolean): MessageCursor | null {
  if (!message || !hasMore) return null;
  return { sentAt: message.sentAt, senderSeq: message.senderSeq, id: message.id };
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
    ...updates.filter((message) => isInRange(range, message)),
  ].sort(compareMessages);
}
