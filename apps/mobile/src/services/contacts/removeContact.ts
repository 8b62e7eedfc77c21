import type { Identity } from '../../crypto/keys';
import { deleteContact } from '../../db/contactRepository';
import { deleteOutboxEntry, listUnsealedControls } from '../../db/outboxRepository';
import { insertPendingUnpair } from '../../db/pairingRepository';
import type { Transaction } from '../../db/transaction';
import { sealEntry } from '../outbox/sealEntry';
import { SessionCache } from '../pairing/sessionStore';

/** Queued control messages are sealed first, so that the keys can be erased even while offline. */
export async function removeContact(
  transaction: Transaction,
  identity: Identity,
  contactId: string,
): Promise<void> {
  const sessions = new SessionCache(transaction);
  for (const entry of await listUnsealedControls(transaction, contactId)) {
    const envelope = await sealEntry(transaction, sessions, identity.deviceId, entry);
    if (!envelope) await deleteOutboxEntry(transaction, entry.position);
  }
  await deleteContact(transaction, contactId);
  await insertPendingUnpair(transaction, contactId);
}
