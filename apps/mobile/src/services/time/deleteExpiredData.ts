import { pruneSkippedKeys } from '../../crypto/session';
import { deleteExpiredDeletionRequests } from '../../db/deletionRequestRepository';
import { deleteExpiredEarlyReactions } from '../../db/earlyReactionRepository';
import {
  listExpiredContactIds,
  listExpiredMessages,
  type ExpiredMessage,
} from '../../db/expiryRepository';
import { deleteMessages } from '../../db/messageRepository';
import { deleteExpiredClaims } from '../../db/pendingClaimRepository';
import { listContactIdsWithExpiredKeys } from '../../db/sessionRepository';
import { deleteExpiredTombstones } from '../../db/tombstoneRepository';
import type { Transaction } from '../../db/transaction';
import { groupIdsByContact } from '../../model/message';
import { removeContact } from '../contacts/removeContact';
import { insertExpiryNotice } from '../messages/notices';
import { loadSession, saveSession } from '../envelopes/sessionStore';

const BATCH_SIZE = 200;

/** Deletes expired contacts, and the expired keys and records of the others. */
export async function deleteExpiredPairingData(transaction: Transaction): Promise<void> {
  for (const contactId of await listExpiredContactIds(transaction)) {
    await removeContact(transaction, contactId);
  }
  await deleteExpiredKeys(transaction);
  await deleteExpiredClaims(transaction);
  await deleteExpiredTombstones(transaction);
  await deleteExpiredEarlyReactions(transaction);
  await deleteExpiredDeletionRequests(transaction);
}

async function deleteExpiredKeys(transaction: Transaction): Promise<void> {
  for (const contactId of await listContactIdsWithExpiredKeys(transaction)) {
    const session = await loadSession(transaction, contactId);
    if (!session) continue;
    await saveSession(transaction, contactId, pruneSkippedKeys(session, transaction.now));
  }
}

/** Only the recipient can determine that a message was not read: a receipt can be late. */
function selectExpiryNotice({ direction, status }: ExpiredMessage) {
  if (direction === 'in') return 'expiredUnread';
  return status === 'delivered' ? 'readUnconfirmed' : 'deliveryUnconfirmed';
}

/** Deletes one batch, and returns whether more may remain. */
export async function deleteExpiredMessages(transaction: Transaction): Promise<boolean> {
  const messages = await listExpiredMessages(transaction, BATCH_SIZE);
  for (const [contactId, ids] of groupIdsByContact(messages)) {
    await deleteMessages(transaction, contactId, ids);
  }
  for (const message of messages) {
    if (message.status === 'read') continue;
    await insertExpiryNotice(transaction, selectExpiryNotice(message), message);
  }
  return messages.length === BATCH_SIZE;
}
