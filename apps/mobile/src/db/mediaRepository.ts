import type {
  Media,
  MediaDescription,
  MediaSecrets,
  MediaState,
  TransferError,
  TransferPause,
} from '../model/media';
import type { MessageKey } from '../model/message';
import type { Reader, Transaction } from './transaction';

export interface MediaColumns {
  state: MediaState;
  next_fragment_index: number;
  transfer_error: TransferError | null;
  description: string;
  album_id: string | null;
  pause: string | null;
}

interface MediaRow extends MediaColumns {
  relay_id: string;
  file_key: Uint8Array;
  nonce_base: Uint8Array;
  sha256: string;
}

const HAS_MESSAGE_KEY = 'contact_id = :contactId AND message_id = :id';

export function parseMedia(row: MediaColumns): Media {
  return {
    ...(JSON.parse(row.description) as MediaDescription),
    albumId: row.album_id,
    state: row.state,
    nextFragmentIndex: row.next_fragment_index,
    transferError: row.transfer_error,
    pause: row.pause === null ? null : (JSON.parse(row.pause) as TransferPause),
  };
}

function recordMediaChange(transaction: Transaction, key: MessageKey): void {
  transaction.changes.recordMessages('messageSaved', key.contactId, [key.id]);
  transaction.changes.record('mediaStateChanged');
}

export async function insertMedia(
  transaction: Transaction,
  key: MessageKey,
  { relayId, fileKey, nonceBase, sha256, albumId, ...description }: MediaDescription & MediaSecrets,
  state: MediaState,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO media (id, relay_id, identity_id, contact_id, message_id, state, file_key,
       nonce_base, sha256, album_id, description)
     SELECT :mediaId, :relayId, identity_id, :contactId, :id, :state, :fileKey,
       :nonceBase, :sha256, :albumId, :description
     FROM contacts WHERE id = :contactId`,
    {
      ...key,
      mediaId: description.id,
      relayId,
      state,
      fileKey,
      nonceBase,
      sha256,
      albumId,
      description: JSON.stringify(description),
    },
  );
  recordMediaChange(transaction, key);
}

export async function findMediaWithSecrets(
  reader: Reader,
  key: MessageKey,
): Promise<(Media & MediaSecrets) | null> {
  const row = await reader.selectRow<MediaRow>(`SELECT * FROM media WHERE ${HAS_MESSAGE_KEY}`, {
    ...key,
  });
  return (
    row && {
      ...parseMedia(row),
      relayId: row.relay_id,
      fileKey: row.file_key,
      nonceBase: row.nonce_base,
      sha256: row.sha256,
    }
  );
}

/** True if the contact's identity has fragments, or still has to delete some, under `relayId`. */
export function isRelayIdInUse(
  reader: Reader,
  contactId: string,
  relayId: string,
): Promise<boolean> {
  return reader.hasRow(
    `SELECT 1 FROM (SELECT relay_id, identity_id FROM media
       UNION ALL SELECT relay_id, identity_id FROM media_deletions)
     WHERE relay_id = :relayId
       AND identity_id = (SELECT identity_id FROM contacts WHERE id = :contactId)`,
    { contactId, relayId },
  );
}

/** Also clears the transfer error. */
export async function setMediaState(
  transaction: Transaction,
  key: MessageKey,
  state: MediaState,
): Promise<void> {
  await transaction.execute(
    `UPDATE media SET state = :state, transfer_error = NULL WHERE ${HAS_MESSAGE_KEY}`,
    { ...key, state },
  );
  recordMediaChange(transaction, key);
}

export function listMediaIds(reader: Reader): Promise<string[]> {
  return reader.selectValues('SELECT id FROM media');
}

export interface Transfer extends MessageKey {
  mediaId: string;
  state: Extract<MediaState, 'uploading' | 'downloading'>;
}

/** The uploads and downloads that should be running, oldest first. */
export function listTransfers(reader: Reader): Promise<Transfer[]> {
  return reader.selectRows(
    `SELECT media.id AS mediaId, m.contact_id AS contactId, m.id, media.state
     FROM media CROSS JOIN messages m ON m.contact_id = media.contact_id AND m.id = media.message_id
     WHERE media.state IN ('uploading', 'downloading') AND media.transfer_error IS NULL
       AND m.status != 'failed' AND m.expires_at > :now
     ORDER BY m.sent_at, m.sender_seq`,
  );
}

export async function setNextFragmentIndex(
  transaction: Transaction,
  key: MessageKey,
  fragmentIndex: number,
): Promise<void> {
  await transaction.execute(
    `UPDATE media SET next_fragment_index = :fragmentIndex WHERE ${HAS_MESSAGE_KEY}`,
    { ...key, fragmentIndex },
  );
  transaction.changes.recordMessages('messageSaved', key.contactId, [key.id]);
}

export async function setTransferPause(
  transaction: Transaction,
  key: MessageKey,
  pause: TransferPause | null,
): Promise<void> {
  await transaction.execute(`UPDATE media SET pause = :pause WHERE ${HAS_MESSAGE_KEY}`, {
    ...key,
    pause: pause && JSON.stringify(pause),
  });
  transaction.changes.recordMessages('messageSaved', key.contactId, [key.id]);
}

/** An error stops the transfer and null restarts it. A completed transfer is unaffected. */
export async function setTransferError(
  transaction: Transaction,
  key: MessageKey,
  error: TransferError | null,
): Promise<void> {
  await transaction.execute(
    `UPDATE media SET transfer_error = :error
     WHERE ${HAS_MESSAGE_KEY} AND state IN ('uploading', 'downloading')`,
    { ...key, error },
  );
  recordMediaChange(transaction, key);
}

/**
 * Downloads that failed with a network error, and failed uploads for a new session. The message of
 * such an upload is already `sent`, so it cannot fail and the user cannot resend it.
 */
export function listInterruptedTransfers(reader: Reader): Promise<MessageKey[]> {
  return reader.selectRows(
    `SELECT m.contact_id AS contactId, m.id
     FROM media CROSS JOIN messages m ON m.contact_id = media.contact_id AND m.id = media.message_id
     WHERE (media.state = 'downloading' AND media.transfer_error = 'network')
       OR (media.state = 'uploading' AND media.transfer_error IS NOT NULL AND m.status = 'sent')`,
  );
}

/**
 * Queues the deletion of the relay's fragments, if `relayId` is in this conversation. Deleting the
 * message later sends no second request, whose time would tell the relay when it was read.
 */
export async function queueRelayMediaDeletion(
  transaction: Transaction,
  contactId: string,
  relayId: string,
): Promise<void> {
  const mediaId = await transaction.selectValue<string>(
    `UPDATE media SET needs_relay_deletion = 0
     WHERE contact_id = :contactId AND relay_id = :relayId AND state IN ('uploaded', 'ready')
     RETURNING id`,
    { contactId, relayId },
  );
  if (mediaId === null) return;
  await transaction.execute(
    `INSERT OR IGNORE INTO media_deletions
       (media_id, relay_id, identity_id, has_local_files, has_relay_copy)
     SELECT id, relay_id, identity_id, 0, 1 FROM media WHERE id = :mediaId`,
    { mediaId },
  );
  transaction.changes.record('mediaDeletionQueued');
}
