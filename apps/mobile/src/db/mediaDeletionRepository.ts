import { inList } from './namedParameters';
import type { Reader, Transaction } from './transaction';

export function listLocalDeletions(reader: Reader): Promise<string[]> {
  return reader.selectValues('SELECT media_id FROM media_deletions WHERE has_local_files');
}

/** Local deletion comes first because it stops the upload, which would recreate the relay's copy. */
export function listRelayDeletions(reader: Reader): Promise<string[]> {
  return reader.selectValues(
    'SELECT media_id FROM media_deletions WHERE has_relay_copy AND NOT has_local_files',
  );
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
