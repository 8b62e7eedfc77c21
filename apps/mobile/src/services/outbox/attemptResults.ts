import { markPairingEnded } from '../../db/contactRepository';
import { listMessagesByStatus } from '../../db/messageQueries';
import { setDeletionsUnconfirmed, setOutgoingStatus } from '../../db/messageRepository';
import {
  deleteContactEntries,
  deleteOutboxEntry,
  findOutboxEntry,
  saveFailedAttempt,
  type OutboxEntry,
} from '../../db/outboxRepository';
import type { Transaction } from '../../db/transaction';
import { RETRY_DELAYS_MS } from '../../model/retry';

const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS);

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
    if (!current || getEnvelope(current) !== getEnvelope(entry)) continue;

    if (outcome === 'accepted') await recordAcceptance(transaction, entry);
    if (outcome === 'failed') await recordFailure(transaction, entry);
    if (outcome === 'notPaired') await endPairing(transaction, entry.contactId);
  }
}

function getEnvelope(entry: OutboxEntry): string | null {
  return entry.state === 'sealed' ? entry.envelope : null;
}

async function recordAcceptance(transaction: Transaction, entry: OutboxEntry): Promise<void> {
  await deleteOutboxEntry(transaction, entry.position);
  if (entry.kind === 'message') {
    await setOutgoingStatus(transaction, entry.contactId, [entry.messageId], 'sent');
  }
}

/** Only a pending message can fail. The user cannot resend any other entry, so its retries go on. */
async function recordFailure(transaction: Transaction, entry: OutboxEntry): Promise<void> {
  const { contactId, position } = entry;
  const delayMs = RETRY_DELAYS_MS[entry.attemptCount];
  if (delayMs === undefined && entry.kind === 'message') {
    const failedIds = await setOutgoingStatus(transaction, contactId, [entry.messageId], 'failed');
    if (failedIds.length > 0) return deleteOutboxEntry(transaction, position);
  }
  await saveFailedAttempt(transaction, position, transaction.now + (delayMs ?? MAX_RETRY_DELAY_MS));
}

/** Records that the relay no longer has the pairing. */
export async function endPairing(transaction: Transaction, contactId: string): Promise<void> {
  const pendingMessages = await listMessagesByStatus(transaction, contactId, ['pending']);
  const pendingIds = pendingMessages.map(({ id }) => id);
  await setOutgoingStatus(transaction, contactId, pendingIds, 'failed');
  await deleteContactEntries(transaction, contactId);
  await setDeletionsUnconfirmed(transaction, contactId);
  await markPairingEnded(transaction, contactId);
}
