// The peer's reactions that have arrived before the messages that they refer to.

import { MAX_LIFETIME_MS } from '../model/expiry';
import type { MessageKey, Reaction } from '../model/message';
import type { Transaction } from './transaction';

/** The peer can resend a failed message until it expires. */
const EARLY_REACTION_LIFETIME_MS = MAX_LIFETIME_MS;

export interface EarlyReaction {
  reaction: Reaction | null;
  senderSeq: number;
}

/** Ignores a reaction that is older than the stored one. */
export function saveEarlyReaction(
  transaction: Transaction,
  key: MessageKey,
  { reaction, senderSeq }: EarlyReaction,
): Promise<void> {
  return transaction.execute(
    `INSERT INTO early_reactions VALUES (:contactId, :id, :reaction, :senderSeq, :expiresAt)
     ON CONFLICT DO UPDATE SET reaction = :reaction, sender_seq = :senderSeq
       WHERE sender_seq < :senderSeq`,
    { ...key, reaction, senderSeq, expiresAt: transaction.now + EARLY_REACTION_LIFETIME_MS },
  );
}

/** Returns the reaction that was stored for the message, if any. */
export function deleteEarlyReaction(
  transaction: Transaction,
  key: MessageKey,
): Promise<EarlyReaction | null> {
  return transaction.selectRow(
    `DELETE FROM early_reactions WHERE contact_id = :contactId AND message_id = :id
     RETURNING reaction, sender_seq AS senderSeq`,
    { ...key },
  );
}

export function deleteExpiredEarlyReactions(transaction: Transaction): Promise<void> {
  return transaction.execute('DELETE FROM early_reactions WHERE expires_at <= :now');
}
