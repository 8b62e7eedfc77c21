import { exists } from '@dr.pogodin/react-native-fs';
import { isSQLCipher, open, type Scalar } from '@op-engineering/op-sqlite';
import { formatSqlCipherKey } from '../crypto/keys';
import type { DatabaseDriver, SqlRow, SqlValue } from '../platform';
import { createDirectory, DATABASE_DIRECTORY, deletePath } from './directories';
import { detectDiskFull } from './diskFull';
import { files } from './files';

const DATABASE_NAME = 'mayfly.db';

const RESERVE_PATH = `${DATABASE_DIRECTORY}/reserve`;
/** Holds the journal of a transaction that deletes this much. */
const RESERVE_BYTES = 8 * 1024 * 1024;
const RESERVE_CHUNK_BYTES = 512 * 1024;

function convertRow(row: Record<string, Scalar>): SqlRow {
  const convertedRow: SqlRow = {};
  for (const [column, value] of Object.entries(row)) {
    // op-sqlite returns a BLOB as an ArrayBuffer. Scalar's other extra types are for parameters.
    convertedRow[column] =
      value instanceof ArrayBuffer ? new Uint8Array(value) : (value as SqlValue);
  }
  return convertedRow;
}

async function allocateReserve(): Promise<void> {
  let sizeBytes = (await exists(RESERVE_PATH)) ? await files.getFileSize(RESERVE_PATH) : 0;
  for (; sizeBytes < RESERVE_BYTES; sizeBytes += RESERVE_CHUNK_BYTES) {
    await files.appendFile(RESERVE_PATH, new Uint8Array(RESERVE_CHUNK_BYTES));
  }
}

export const database: DatabaseDriver = {
  exists: () => exists(`${DATABASE_DIRECTORY}/${DATABASE_NAME}`),
  delete: () => deletePath(DATABASE_DIRECTORY),
  allocateReserve,
  releaseReserve: () => deletePath(RESERVE_PATH),

  async open(encryptionKey) {
    // A build without SQLCipher ignores encryptionKey and writes plaintext.
    if (!isSQLCipher()) {
      throw new Error('op-sqlite was built without SQLCipher: check "op-sqlite" in package.json');
    }
    await createDirectory(DATABASE_DIRECTORY);
    const handle = open({
      name: DATABASE_NAME,
      location: DATABASE_DIRECTORY,
      encryptionKey: formatSqlCipherKey(encryptionKey),
    });
    return {
      async execute(sql, parameters = []) {
        const { rows } = await detectDiskFull(handle.execute(sql, [...parameters]));
        return rows.map(convertRow);
      },
      close: () => handle.closeAsync(),
    };
  },
};
