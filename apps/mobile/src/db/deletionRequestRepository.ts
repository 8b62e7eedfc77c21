import { MAX_LIFETIME_MS } from '../model/expiry';
import type { MessageKey } from '../model/message';
import { MAX_KEPT_ENVELOPES, type DeletionRequestCounts } from '../model/wipe';
import type { Reader, Transaction } from './transaction';

/** By then the target has expired on the peer's device too. */
const REQUEST_LIFETIME_MS = MAX_LIFETIME_MS;

/** The deletion requests that the relay has not accepted. */
const UNSENT_REQUESTS = `outbox WHERE json_extract(control, '$.kind') = 'deleteRequest'`;

/**
 * Call it when the request is sealed: the relay can store it even if the acknowledgment is lost.
 */
export function saveDeletionRequest(
  transaction: Transaction,
  target: MessageKey,
  envelope: { id: string; from: string },
): Promise<void> {
  return transaction.execute(
    `INSERT OR REPLACE INTO deletion_requests
     VALUES (:envelopeId, :senderId, :contactId, :id, :now + ${REQUEST_LIFETIME_MS})`,
    { ...target, envelopeId: envelope.id, senderId: envelope.from },
  );
}

export function deleteDeletionRequest(transaction: Transaction, target: MessageKey): Promise<void> {
  return transaction.execute(
    'DELETE FROM deletion_requests WHERE contact_id = :contactId AND target_id = :id',
    { ...target },
  );
}

export function deleteExpiredDeletionRequests(transaction: Transaction): Promise<void> {
  return transaction.execute('DELETE FROM deletion_requests WHERE expires_at <= :now');
}

export function hasUnconfirmedDeletions(reader: Reader, contactId: string): Promise<boolean> {
  return reader.hasRow(
    `SELECT 1 FROM deletion_requests WHERE contact_id = :contactId
     UNION ALL SELECT 1 FROM ${UNSENT_REQUESTS} AND contact_id = :contactId AND state = 'queued'
     LIMIT 1`,
    { contactId },
  );
}

/** The envelopes that the purge of `senderId` leaves on the relay, oldest first. */
export function listKeptEnvelopeIds(reader: Reader, senderId: string): Promise<string[]> {
  return reader.selectValues(
    `SELECT envelope_id FROM deletion_requests WHERE sender_id = :senderId AND expires_at > :now
     ORDER BY expires_at LIMIT ${MAX_KEPT_ENVELOPES}`,
    { senderId },
  );
}

export async function countDeletionRequests(reader: Reader): Promise<DeletionRequestCounts> {
  const acceptedCounts = await reader.selectValues<number>(
    `SELECT COUNT(*) FROM deletion_requests WHERE expires_at > :now AND envelope_id NOT IN (
       SELECT json_extract(envelope, '$.id') FROM ${UNSENT_REQUESTS} AND state = 'sealed')
     GROUP BY sender_id`,
  );
  const unsentCount = await reader.selectValue<number>(`SELECT COUNT(*) FROM ${UNSENT_REQUESTS}`);
  const counts = { keptCount: 0, lostCount: unsentCount ?? 0 };
  for (const acceptedCount of acceptedCounts) {
    counts.keptCount += Math.min(acceptedCount, MAX_KEPT_ENVELOPES);
    counts.lostCount += Math.max(0, acceptedCount - MAX_KEPT_ENVELOPES);
  }
  return counts;
}
