import type { Direction, Message, MessageKind, NoticeKind, Quote } from '../../model/message';
import { isolateBidi } from '../../model/text';

export const KIND_LABELS: Record<MessageKind, string> = {
  text: 'Message',
  voice: 'Voice message',
  image: 'Photo',
  video: 'Video',
  document: 'Document',
  unsupported: 'Update Mayfly to see this message',
  notice: 'Message gone',
};

export const NOTICE_LABELS: Record<NoticeKind, string> = {
  deliveryUnconfirmed: 'Expired · delivery not confirmed',
  deletionPending: 'Waiting for their phone',
  deletionConfirmed: 'Their phone confirmed the deletion',
  deletionUnconfirmed: 'The connection ended before their phone confirmed the deletion',
  updateRequired: 'They use a newer Mayfly. Update yours, then ask them to resend',
  pairingExpirySet: 'A countdown started for this connection',
};

export function getAuthorName(direction: Direction, contactName: string): string {
  return direction === 'out' ? 'You' : isolateBidi(contactName);
}

/** Withholds the caption of unopened "After read" media, which has no countdown running yet. */
export function getVisibleBody({ body, media, direction, timer, status }: Message): string | null {
  const isUnopened = media !== null && direction === 'in' && status !== 'read';
  return isUnopened && timer === 'afterRead' ? null : body;
}

export function getQuoteText(quote: Quote | null): string {
  if (quote === null) return 'Message gone';
  return quote.body ?? KIND_LABELS[quote.kind];
}
