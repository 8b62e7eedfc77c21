import { deleteContact } from '../../db/contactRepository';
import { deleteOutboxEntry, listControlEntries } from '../../db/outboxRepository';
import { insertPendingUnpair } from '../../db/unpairRepository';
import type { Transaction } from '../../db/transaction';
import { sealEntry } from '../outbox/sealEntry';
import { SessionCache } from '../envelopes/sessionStore';

/** Queued control messages are sealed first, so that the keys can be erased even while offline. */
export async function removeContact(transaction: Transaction, contactId: string): Promise<void> {
  const sessions = new SessionCache(transaction);
  for (const entry of await listControlEntries(transaction, contactId)) {
    const sealedEntry = await sealEntry(transaction, sessions, entry);
    if (!sealedEntry) await deleteOutboxEntry(transaction, entry.position);
  }
  await insertPendingUnpair(transaction, contactId);
  await deleteContact(transaction, contactId);
}
