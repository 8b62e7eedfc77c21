import type { MessageKey } from '../model/message';
import { inList } from './namedParameters';
import type { Reader, Transaction } from './transaction';

export interface RelayDeletion {
  mediaId: string;
  relayId: string;
  identityId: string;
  dueAt: number;
  /** The upload was interrupted, so a fragment may still reach the relay after the deletion. */
  mayReceiveFragments: boolean;
}

type RelayDeletionRow = Omit<RelayDeletion, 'mayReceiveFragments'> & {
  mayReceiveFragments: number;
};

export function listLocalDeletions(reader: Reader): Promise<string[]> {
  return reader.selectValues('SELECT media_id FROM media_deletions WHERE has_local_files');
}

/** The one with the earliest `dueAt`. Its local deletion, which aborts the upload, must be done. */
export async function findNextRelayDeletion(reader: Reader): Promise<RelayDeletion | null> {
  const row = await reader.selectRow<RelayDeletionRow>(
    `SELECT media_id AS mediaId, relay_id AS relayId, identity_id AS identityId,
       relay_due_at AS dueAt, may_receive_fragments AS mayReceiveFragments
     FROM media_deletions WHERE has_relay_copy AND NOT has_local_files
     ORDER BY relay_due_at LIMIT 1`,
  );
  return row && { ...row, mayReceiveFragments: row.mayReceiveFragments === 1 };
}

export async function completeDeletions(
  transaction: Transaction,
  column: 'has_local_files' | 'has_relay_copy',
  mediaIds: readonly string[],
): Promise<void> {
  await transaction.execute(
    `UPDATE media_deletions SET ${column} = 0 WHERE media_id ${inList(':mediaIds')}`,
    { mediaIds },
  );
  await transaction.execute(
    'DELETE FROM media_deletions WHERE NOT has_local_files AND NOT has_relay_copy',
  );
}

/** Schedules one final request, at `dueAt`. */
export function repeatRelayDeletion(
  transaction: Transaction,
  mediaId: string,
  dueAt: number,
): Promise<void> {
  return transaction.execute(
    `UPDATE media_deletions SET relay_due_at = :dueAt, may_receive_fragments = 0
     WHERE media_id = :mediaId`,
    { mediaId, dueAt },
  );
}

/**
 * Call it before deleting an outgoing message that the relay has accepted. The peer can then still
 * download its file, until the message would have expired.
 */
export function deferRelayDeletion(transaction: Transaction, key: MessageKey): Promise<void> {
  return transaction.execute(
    `INSERT OR IGNORE INTO media_deletions
       (media_id, relay_id, identity_id, has_local_files, has_relay_copy, relay_due_at)
     SELECT media.id, relay_id, identity_id, 0, 1, m.expires_at
     FROM media JOIN messages m ON m.contact_id = media.contact_id AND m.id = media.message_id
     WHERE m.contact_id = :contactId AND m.id = :id AND media.state = 'uploaded'
       AND media.needs_relay_deletion AND m.status IN ('sent', 'delivered')`,
    { ...key },
  );
}

/** The peer has the file, and a request at the deferred time would tell the relay its timer. */
export async function cancelDeferral(
  transaction: Transaction,
  contactId: string,
  relayId: string,
): Promise<void> {
  await transaction.execute(
    `UPDATE media_deletions SET relay_due_at = 0
     WHERE relay_id = :relayId
       AND identity_id = (SELECT identity_id FROM contacts WHERE id = :contactId)`,
    { contactId, relayId },
  );
  transaction.changes.record('mediaDeletionQueued');
}
