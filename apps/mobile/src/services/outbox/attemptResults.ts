import { markPairingEnded } from '../../db/contactRepository';
import { listMessagesByStatus, listReplyIds } from '../../db/messageQueries';
import { setDeletionsUnconfirmed, setOutgoingStatus } from '../../db/messageRepository';
import {
  deleteContactEntries,
  deleteMessageEntry,
  deleteOutboxEntry,
  findOutboxEntry,
  saveFailedAttempt,
  type OutboxEntry,
} from '../../db/outboxRepository';
import type { Transaction } from '../../db/transaction';
import { RETRY_DELAYS_MS } from '../../model/retry';

const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS);

/** `interrupted` uses no retry: the entry was not due, or the device itself went offline. */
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
  // Acceptances come first, so that an accepted reply does not fail with its original.
  const acceptedResults = results.filter(({ outcome }) => outcome === 'accepted');
  const otherResults = results.filter(({ outcome }) => outcome !== 'accepted');
  for (const { entry, outcome } of [...acceptedResults, ...otherResults]) {
    // The message may have been deleted, or its session replaced, during the attempt.
    const currentEntry = await findOutboxEntry(transaction, entry.position);
    if (!currentEntry || getEnvelope(currentEntry) !== getEnvelope(entry)) continue;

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

/**
 * Only a pending message can fail. The user cannot resend any other entry, so its retries continue.
 */
async function recordFailure(transaction: Transaction, entry: OutboxEntry): Promise<void> {
  const { contactId, position } = entry;
  const delayMs = RETRY_DELAYS_MS[entry.attemptCount];
  if (delayMs === undefined && entry.kind === 'message') {
    if (await failMessages(transaction, contactId, [entry.messageId])) return;
  }
  await saveFailedAttempt(transaction, position, transaction.now + (delayMs ?? MAX_RETRY_DELAY_MS));
}

/**
 * Also fails the pending replies, which would arrive before them. Returns whether any was pending.
 */
async function failMessages(
  transaction: Transaction,
  contactId: string,
  ids: string[],
): Promise<boolean> {
  const failedIds = await setOutgoingStatus(transaction, contactId, ids, 'failed');
  if (failedIds.length === 0) return false;
  for (const id of failedIds) await deleteMessageEntry(transaction, { contactId, id });
  await failMessages(transaction, contactId, await listReplyIds(transaction, contactId, failedIds));
  return true;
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
