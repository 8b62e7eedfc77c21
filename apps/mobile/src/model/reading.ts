// The rules that decide when an incoming message is shown and counts as read.

import type { Message } from './message';

/** The reveal limit: what can be read during one "After read" countdown. */
const MAX_REVEAL_BYTES = 400;
export const MAX_REVEAL_COUNT = 8;

/** After this long without a touch, the user may have left the phone. */
export const IDLE_TIMEOUT_MS = 60_000;

export interface ChatConditions {
  isListAtEnd: boolean;
  /** The chat is in front with nothing over it, and the app is active and unlocked. */
  isChatVisible: boolean;
  isScreenReaderEnabled: boolean;
  /** The time since the user opened or touched the chat. */
  idleMs: number;
}

export interface RevealCandidates {
  /** Ascending. */
  unread: Message[];
  /** The end of the conversation, ascending. */
  latest: Message[];
  /** The incoming messages whose "After read" countdown is running. */
  countingDown: Message[];
}

function isIncomingAfterRead({ direction, timer }: Message): boolean {
  return direction === 'in' && timer === 'afterRead';
}

/** A file that the relay no longer has can never be read, so it does not count. */
export function isUnread({ direction, status, media }: Message): boolean {
  return direction === 'in' && status !== 'read' && media?.transferError !== 'missing';
}

/** The text or caption must not be shown in the chat, because its countdown has not started. */
export function isMasked(message: Message): boolean {
  return isIncomingAfterRead(message) && message.readAt === null;
}

export function isCountingDown(message: Message): boolean {
  return isIncomingAfterRead(message) && message.readAt !== null;
}

/** Text above the reveal limit, which is shown in the reader. */
export function isLongMessage(message: Message): boolean {
  return isIncomingAfterRead(message) && !message.media && message.bodyByteCount > MAX_REVEAL_BYTES;
}

/** Masked text that is shown in its own bubble. */
export function isRevealable(message: Message): boolean {
  return isMasked(message) && !message.media && !isLongMessage(message);
}

/** With a fixed timer, reading deletes nothing, so being on screen is enough. */
export function isReadWhenVisible(message: Message): boolean {
  const { timer, media } = message;
  return isUnread(message) && timer !== 'afterRead' && media?.state !== 'downloading';
}

export function withholdMaskedBody(message: Message): Message {
  return isMasked(message) ? { ...message, body: null } : message;
}

function fitsRevealLimit(messages: Message[]): boolean {
  const byteCount = messages.reduce((total, message) => total + message.bodyByteCount, 0);
  return messages.length <= MAX_REVEAL_COUNT && byteCount <= MAX_REVEAL_BYTES;
}

/** The target of "Show next". Failed media comes last, since it may never become readable. */
export function findNextUnread(unread: Message[]): Message | undefined {
  const hasFailed = ({ media, hasOpenFailed }: Message) => hasOpenFailed || media?.transferError;
  return unread.find((message) => !hasFailed(message)) ?? unread[0];
}

/**
 * What "Show next" reveals. `rows` are consecutive and start at the next unread message. A row that
 * is already shown counts towards the limit, so that no countdown starts far down the list.
 */
export function selectNextReveal(rows: Message[]): Message[] {
  const batch: Message[] = [];
  for (const row of rows) {
    if (row.media || !fitsRevealLimit([...batch, row])) break;
    batch.push(row);
  }
  return batch.filter(isRevealable);
}

export function canRevealAutomatically(conditions: ChatConditions): boolean {
  const { isListAtEnd, isChatVisible, isScreenReaderEnabled, idleMs } = conditions;
  return isListAtEnd && isChatVisible && !isScreenReaderEnabled && idleMs <= IDLE_TIMEOUT_MS;
}

/** Every masked text, if they are the newest messages and fit the limit. Otherwise none. */
export function selectAutomaticReveal(candidates: RevealCandidates): Message[] {
  const maskedMessages = candidates.unread.filter(isRevealable);
  const newestMessages = candidates.latest
    .filter(({ kind }) => kind !== 'notice')
    .slice(-maskedMessages.length);
  const areNewest = maskedMessages.every(({ id }, index) => id === newestMessages[index]?.id);
  return areNewest && fitsRevealLimit([...candidates.countingDown, ...maskedMessages])
    ? maskedMessages
    : [];
}
