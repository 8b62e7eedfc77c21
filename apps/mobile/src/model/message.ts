import type { Media, MediaKind } from './media';
import type { Timer } from './timer';

/** Counted in Unicode code points. */
export const MAX_TEXT_LENGTH = 10_000;

export const REACTIONS = ['👍', '❤️', '😂', '😮', '😢', '🙏'] as const;
export type Reaction = (typeof REACTIONS)[number];

export type Direction = 'in' | 'out';
export type MessageStatus = 'pending' | 'sent' | 'delivered' | 'read' | 'failed';

/** `unsupported` is a kind from a newer app version; `notice` is a local line without content. */
export type MessageKind = 'text' | MediaKind | 'unsupported' | 'notice';

export type NoticeKind =
  | 'deliveryUnconfirmed'
  | 'deletionPending'
  | 'deletionConfirmed'
  | 'deletionUnconfirmed'
  | 'updateRequired'
  | 'expiredUnread'
  | 'readUnconfirmed'
  | 'pairingExpirySet';

/** The peer chooses its message IDs, so an ID is unique only within one conversation. */
export interface MessageKey {
  contactId: string;
  id: string;
}

export function groupIdsByContact(keys: readonly MessageKey[]): Map<string, string[]> {
  const idsByContact = new Map<string, string[]>();
  for (const { contactId, id } of keys) {
    const ids = idsByContact.get(contactId) ?? [];
    ids.push(id);
    idsByContact.set(contactId, ids);
  }
  return idsByContact;
}

/** Read from the original message by each query; a reply stores only `replyToId`. */
export interface Quote {
  direction: Direction;
  kind: MessageKind;
  /** Null for media, and for an incoming original that has no `readAt` yet. */
  body: string | null;
}

export interface Message extends MessageKey {
  direction: Direction;
  kind: MessageKind;
  /** The text, or the caption of a media message. */
  body: string | null;
  /** The UTF-8 length of the stored body, also while the body is withheld. */
  bodyByteCount: number;
  /** How many times the body has been edited. */
  revision: number;
  /** The peer has not confirmed the user's latest edit. */
  isEditPending: boolean;
  media: Media | null;
  notice: NoticeKind | null;
  replyToId: string | null;
  /** Null when the message is not a reply or its original has been deleted. */
  quote: Quote | null;
  ownReaction: Reaction | null;
  peerReaction: Reaction | null;
  sentAt: number;
  senderSeq: number;
  /** An incoming message is `delivered` until it is `read`. */
  status: MessageStatus;
  timer: Timer;
  readAt: number | null;
  /** Where the viewing of an unfinished long message or media stopped, from 0 to 1. */
  resumeFraction: number;
  /** The last attempt to show or play the downloaded media failed. */
  hasOpenFailed: boolean;
  /** When the row is deleted. An `afterRead` countdown runs only once `readAt` is set. */
  expiresAt: number;
}

export type MessageCursor = Pick<Message, 'sentAt' | 'senderSeq' | 'id'>;

/** Copies the sort key alone, so that a cursor never retains the content of a message. */
export function getCursor({ sentAt, senderSeq, id }: Message): MessageCursor {
  return { sentAt, senderSeq, id };
}

export function compareMessages(first: MessageCursor, second: MessageCursor): number {
  return (
    first.sentAt - second.sentAt ||
    first.senderSeq - second.senderSeq ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}

/** The devices from which Clear chat deletes. */
export type ClearScope = 'me' | 'both';
