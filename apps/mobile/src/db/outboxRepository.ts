import type { MessageKey } from '../model/message';
import { IS_PAIRING_LIVE } from './contactRepository';
import { inList } from './namedParameters';
import type { Reader, Transaction } from './transaction';

export interface OutboxEntry {
  position: number;
  contactId: string;
  messageId: string | null;
  /** A control payload as JSON, or null if the entry sends the message `messageId`. */
  control: string | null;
  attemptCount: number;
  /** Null while the entry waits for the next connection. */
  nextAttemptAt: number | null;
  /** The envelope as JSON, from the first send attempt on. */
  envelope: string | null;
}

const ENTRY_COLUMNS = `position, outbox.contact_id AS contactId, message_id AS messageId, control,
  attempt_count AS attemptCount, next_attempt_at AS nextAttemptAt, envelope`;

/** Excludes expired messages and sessions that cannot encrypt yet. */
const SENDABLE_ENTRIES = `outbox
  LEFT JOIN sessions ON sessions.contact_id = outbox.contact_id
  LEFT JOIN contacts ON contacts.id = outbox.contact_id
  LEFT JOIN messages ON messages.contact_id = outbox.contact_id AND messages.id = message_id
  WHERE (envelope IS NOT NULL OR can_encrypt)
    AND (message_id IS NULL OR (messages.expires_at > :now AND ${IS_PAIRING_LIVE}))`;

export async function insertOutboxEntry(
  transaction: Transaction,
  entry: Pick<OutboxEntry, 'contactId' | 'messageId' | 'control'>,
): Promise<void> {
  await transaction.execute(
    'INSERT INTO outbox (contact_id, message_id, control) VALUES (:contactId, :messageId, :control)',
    entry,
  );
  transaction.changes.record('outboxEntryQueued');
}

/** For each contact, when the first of its entries outside `excludedPositions` is due. */
export function listOutboxSchedule(
  reader: Reader,
  excludedPositions: readonly number[],
): Promise<{ contactId: string; dueAt: number }[]> {
  return reader.selectRows(
    `SELECT outbox.contact_id AS contactId, MIN(next_attempt_at) AS dueAt FROM ${SENDABLE_ENTRIES}
       AND next_attempt_at IS NOT NULL AND position NOT ${inList(':excludedPositions')}
     GROUP BY outbox.contact_id`,
    { excludedPositions },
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

export function listUnsealedControls(reader: Reader, contactId: string): Promise<OutboxEntry[]> {
  return reader.selectRows(
    `SELECT ${ENTRY_COLUMNS} FROM outbox
     WHERE contact_id = :contactId AND message_id IS NULL AND envelope IS NULL ORDER BY position`,
    { contactId },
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
  return transaction.execute('UPDATE outbox SET envelope = :envelope WHERE position = :position', {
    envelope,
    position,
  });
}

export function saveFailedAttempt(
  transaction: Transaction,
  position: number,
  nextAttemptAt: number | null,
): Promise<void> {
  return transaction.execute(
    `UPDATE outbox SET attempt_count = attempt_count + 1, next_attempt_at = :nextAttemptAt
     WHERE position = :position`,
    { nextAttemptAt, position },
  );
}

/** Makes the entries that wait for the next connection due, with all their retries. */
export function resumeWaitingEntries(transaction: Transaction): Promise<void> {
  return transaction.execute(
    'UPDATE outbox SET attempt_count = 0, next_attempt_at = 0 WHERE next_attempt_at IS NULL',
  );
}

/** After a session is replaced, the peer can no longer open envelopes sealed with the old one. */
export function discardEnvelopes(transaction: Transaction, contactId: string): Promise<void> {
  return transaction.execute('UPDATE outbox SET envelope = NULL WHERE contact_id = :contactId', {
    contactId,
  });
}

export function deleteOutboxEntry(transaction: Transaction, position: number): Promise<void> {
  return transaction.execute('DELETE FROM outbox WHERE position = :position', { position });
}

export function deleteMessageEntries(transaction: Transaction, key: MessageKey): Promise<void> {
  return transaction.execute(
    'DELETE FROM outbox WHERE contact_id = :contactId AND message_id = :id',
    { ...key },
  );
}

export function deleteContactEntries(transaction: Transaction, contactId: string): Promise<void> {
  return transaction.execute('DELETE FROM outbox WHERE contact_id = :contactId', { contactId });
}
