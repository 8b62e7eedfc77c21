import type {
  Media,
  MediaDescription,
  MediaSecrets,
  MediaState,
  TransferError,
} from '../model/media';
import type { MessageKey } from '../model/message';
import type { Reader, Transaction } from './transaction';

export interface MediaColumns {
  state: MediaState;
  next_fragment_index: number;
  transfer_error: TransferError | null;
  description: string;
}

interface MediaRow extends MediaColumns {
  file_key: Uint8Array;
  nonce_base: Uint8Array;
  sha256: string;
}

export function parseMedia(row: MediaColumns): Media {
  return {
    ...(JSON.parse(row.description) as MediaDescription),
    state: row.state,
    nextFragmentIndex: row.next_fragment_index,
    transferError: row.transfer_error,
  };
}

function recordMediaChange(transaction: Transaction, key: MessageKey): void {
  transaction.changes.addMessages(key.contactId, [key.id]);
  transaction.changes.hasMediaWork = true;
}

export async function insertMedia(
  transaction: Transaction,
  key: MessageKey,
  { fileKey, nonceBase, sha256, ...description }: MediaDescription & MediaSecrets,
  state: MediaState,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO media (id, contact_id, message_id, state, file_key, nonce_base, sha256, description)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      description.id,
      key.contactId,
      key.id,
      state,
      fileKey,
      nonceBase,
      sha256,
      JSON.stringify(description),
    ],
  );
  recordMediaChange(transaction, key);
}

export async function findMediaWithSecrets(
  reader: Reader,
  key: MessageKey,
): Promise<(Media & MediaSecrets) | null> {
  const row = await reader.selectRow<MediaRow>(
    'SELECT * FROM media WHERE contact_id = ? AND message_id = ?',
    [key.contactId, key.id],
  );
  return (
    row && {
      ...parseMedia(row),
      fileKey: row.file_key,
      nonceBase: row.nonce_base,
      sha256: row.sha256,
    }
  );
}

/** True if fragments are stored, or still to be deleted, under `mediaId`. */
export async function isMediaIdInUse(reader: Reader, mediaId: string): Promise<boolean> {
  const row = await reader.selectRow(
    'SELECT 1 FROM media WHERE id = ? UNION ALL SELECT 1 FROM media_deletions WHERE media_id = ?',
    [mediaId, mediaId],
  );
  return row !== null;
}

/** Also clears the transfer error. */
export async function setMediaState(
  transaction: Transaction,
  key: MessageKey,
  state: MediaState,
): Promise<void> {
  await transaction.execute(
    'UPDATE media SET state = ?, transfer_error = NULL WHERE contact_id = ? AND message_id = ?',
    [state, key.contactId, key.id],
  );
  recordMediaChange(transaction, key);
}

/** Queues the deletion of the relay's fragments, if `mediaId` is in this conversation. */
export async function queueRelayMediaDeletion(
  transaction: Transaction,
  contactId: string,
  mediaId: string,
): Promise<void> {
  await transaction.execute(
    `INSERT OR IGNORE INTO media_deletions
     SELECT id, 0 FROM media WHERE id = ? AND contact_id = ? AND state IN ('uploaded', 'ready')`,
    [mediaId, contactId],
  );
  transaction.changes.hasMediaWork = true;
}
