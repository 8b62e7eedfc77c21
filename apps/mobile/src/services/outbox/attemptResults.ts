import { markPairingEnded } from '../../db/contactRepository';
import { listPendingMessages } from '../../db/messageQueries';
import { setDeletionsUnconfirmed, setOutgoingStatus } from '../../db/messageRepository';
import {
  deleteContactEntries,
  deleteMessageEntries,
  deleteOutboxEntry,
  findOutboxEntry,
  saveFailedAttempt,
  type OutboxEntry,
} from '../../db/outboxRepository';
import type { Transaction } from '../../db/transaction';
import { RETRY_DELAYS_MS } from '../../model/retry';

/** `interrupted` uses no retry: the attempt was early, or the device itself went offline. */
export type AttemptOutcome = 'accepted' | 'notPaired' | 'failed' | 'interrupted';

export interface AttemptResult {
  /** The entry as it was when the attempt began. */
  entry: OutboxEntry;
  outcome: AttemptOutcome;
}

export async function recordAttemptResults(
  transaction: Transaction,
  results: AttemptResult[],
): Promise<void> {
  for (const { entry, outcome } of results) {
    // The message may have been deleted, or its session replaced, during the attempt.
    const current = await findOutboxEntry(transaction, entry.position);
    if (current?.envelope !== entry.envelope) continue;

    if (outcome === 'accepted') await recordAcceptance(transaction, entry);
    if (outcome === 'failed') await recordFailure(transaction, entry);
    if (outcome === 'notPaired') await endPairing(transaction, entry.contactId);
  }
}

/** Returns the IDs of the messages that the entry sends: one, or none for a control message. */
function getSentMessageIds({ control, messageId }: OutboxEntry): string[] {
  return control === null && messageId !== null ? [messageId] : [];
}

async function recordAcceptance(transaction: Transaction, entry: OutboxEntry): Promise<void> {
  await deleteOutboxEntry(transaction, entry.position);
  await setOutgoingStatus(transaction, entry.contactId, getSentMessageIds(entry), 'sent');
}

async function recordFailure(transaction: Transaction, entry: OutboxEntry): Promise<void> {
  const { contactId, position } = entry;
  const delayMs = RETRY_DELAYS_MS[entry.attemptCount];
  if (delayMs !== undefined) {
    return saveFailedAttempt(transaction, position, transaction.now + delayMs);
  }

  const [id] = await setOutgoingStatus(transaction, contactId, getSentMessageIds(entry), 'failed');
  if (id) return deleteMessageEntries(transaction, { contactId, id });
  // Only a pending message can fail. Any other entry waits for the next connection.
  return saveFailedAttempt(transaction, position, null);
}

/** Records that the relay no longer has the pairing. */
export async function endPairing(transaction: Transaction, contactId: string): Promise<void> {
  const pendingIds = (await listPendingMessages(transaction, contactId)).map(({ id }) => id);
  await setOutgoingStatus(transaction, contactId, pendingIds, 'failed');
  await deleteContactEntries(transaction, contactId);
  await setDeletionsUnconfirmed(transaction, contactId);
  await markPairingEnded(transaction, contactId);
}
