import type { MessageKey } from '../model/message';
import { IS_PAIRING_LIVE } from './contactRepository';
import { inList } from './namedParameters';
import type { Reader, Transaction } from './transaction';

/** `control` is a control payload as JSON. An entry with a `messageId` is deleted with that message. */
export type OutboxContent =
  | { kind: 'message'; messageId: string }
  | { kind: 'reaction'; messageId: string; control: string }
  | { kind: 'control'; control: string };

/** An entry is sealed for its first attempt, so every retry sends the same `envelope`, as JSON. */
type OutboxState = { state: 'queued' } | { state: 'sealed'; envelope: string };

export type OutboxEntry = OutboxContent &
  OutboxState & {
    position: number;
    contactId: string;
    attemptCount: number;
    dueAt: number;
  };

export type SealedEntry = OutboxEntry & { state: 'sealed' };

const ENTRY_COLUMNS = `position, outbox.contact_id AS contactId, outbox.kind, outbox.state,
  attempt_count AS attemptCount, due_at AS dueAt, message_id AS messageId, control, envelope`;

/** Excludes expired messages, and sessions that cannot encrypt yet. */
const SENDABLE_ENTRIES = `outbox
  LEFT JOIN sessions ON sessions.contact_id = outbox.contact_id
  LEFT JOIN contacts ON contacts.id = outbox.contact_id
  LEFT JOIN messages ON messages.contact_id = outbox.contact_id AND messages.id = message_id
  WHERE (outbox.state = 'sealed' OR can_encrypt)
    AND (outbox.kind = 'control' OR (messages.expires_at > :now AND ${IS_PAIRING_LIVE}))`;

export async function insertOutboxEntry(
  transaction: Transaction,
  contactId: string,
  content: OutboxContent,
  changeKind: 'outboxEntryQueued' | 'deliveredReceiptQueued' = 'outboxEntryQueued',
): Promise<void> {
  const identityIds = await transaction.selectValues<string>(
    `INSERT INTO outbox (contact_id, identity_id, kind, message_id, control)
     VALUES (:contactId, (SELECT identity_id FROM contacts WHERE id = :contactId), :kind,
       :messageId, :control)
     RETURNING identity_id`,
    { contactId, messageId: null, control: null, ...content },
  );
  transaction.changes.recordSenders(changeKind, identityIds);
}

/** For each of the identity's contacts, when its first entry outside `excludedPositions` is due. */
export function listOutboxSchedule(
  reader: Reader,
  identityId: string,
  excludedPositions: readonly number[],
): Promise<{ contactId: string; dueAt: number }[]> {
  return reader.selectRows(
    `SELECT outbox.contact_id AS contactId, MIN(due_at) AS dueAt FROM ${SENDABLE_ENTRIES}
       AND outbox.identity_id = :identityId AND position NOT ${inList(':excludedPositions')}
     GROUP BY outbox.contact_id`,
    { identityId, excludedPositions },
  );
}

export function listSendableEntries(
  reader: Reader,
  page: { contactIds: readonly string[]; afterPosition: number; limit: number },
): Promise<OutboxEntry[]> {
  // The unary + makes SQLite read in position order instead of sorting for each page.
  return reader.selectRows(
    `SELECT ${ENTRY_COLUMNS} FROM ${SENDABLE_ENTRIES}
       AND +outbox.contact_id ${inList(':contactIds')} AND position > :afterPosition
     ORDER BY position LIMIT :limit`,
    page,
  );
}

export function listControlEntries(
  reader: Reader,
  contactId: string,
): Promise<(OutboxEntry & { kind: 'control' })[]> {
  return reader.selectRows(
    `SELECT ${ENTRY_COLUMNS} FROM outbox
     WHERE contact_id = :contactId AND kind = 'control' ORDER BY position`,
    { contactId },
  );
}

/**
 * The user's messages and notices after `sentAfter` whose `sentAt` is in no envelope, in ascending
 * order.
 */
export function listUnsealedMessageKeys(reader: Reader, sentAfter: number): Promise<MessageKey[]> {
  return reader.selectRows(
    `SELECT contact_id AS contactId, id FROM messages m
     WHERE direction = 'out' AND sent_at > :sentAfter
       AND (status IN ('pending', 'failed') OR kind = 'notice')
       AND NOT EXISTS (SELECT 1 FROM outbox WHERE contact_id = m.contact_id AND message_id = m.id
         AND kind = 'message' AND state = 'sealed')
     ORDER BY sent_at, sender_seq, id`,
    { sentAfter },
  );
}

export function findOutboxEntry(reader: Reader, position: number): Promise<OutboxEntry | null> {
  return reader.selectRow(`SELECT ${ENTRY_COLUMNS} FROM outbox WHERE position = :position`, {
    position,
  });
}

export function saveEnvelope(
  transaction: Transaction,
  position: number,
  envelope: string,
): Promise<void> {
  return transaction.execute(
    `UPDATE outbox SET envelope = :envelope, state = 'sealed' WHERE position = :position`,
    { envelope, position },
  );
}

export function saveFailedAttempt(
  transaction: Transaction,
  position: number,
  dueAt: number,
): Promise<void> {
  return transaction.execute(
    `UPDATE outbox SET attempt_count = attempt_count + 1, due_at = :dueAt
     WHERE position = :position`,
    { dueAt, position },
  );
}

export function makeEntriesDue(transaction: Transaction): Promise<void> {
  return transaction.execute('UPDATE outbox SET due_at = 0 WHERE due_at > 0');
}

/** After a session is replaced, the peer can no longer open envelopes sealed with the old one. */
export function discardEnvelopes(transaction: Transaction, contactId: string): Promise<void> {
  return transaction.execute(
    `UPDATE outbox SET envelope = NULL, state = 'queued' WHERE contact_id = :contactId`,
    { contactId },
  );
}

export function deleteOutboxEntry(transaction: Transaction, position: number): Promise<void> {
  return transaction.execute('DELETE FROM outbox WHERE position = :position', { position });
}

/** Keeps the reactions to the message. */
export function deleteMessageEntry(transaction: Transaction, key: MessageKey): Promise<void> {
  return transaction.execute(
    `DELETE FROM outbox WHERE contact_id = :contactId AND message_id = :id AND kind = 'message'`,
    { ...key },
  );
}

export function deleteContactEntries(transaction: Transaction, contactId: string): Promise<void> {
  return transaction.execute('DELETE FROM outbox WHERE contact_id = :contactId', { contactId });
}
