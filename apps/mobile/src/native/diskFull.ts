import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { DiskFullError } from '../platform/errors';

/** File systems reserve blocks, so a write fails before the reported free space reaches zero. */
const RESERVED_DISK_BYTES = 16 * 1024 * 1024;

/**
 * Rejects with DiskFullError if `write` fails on a full disk. The native error does not name the
 * cause: iOS reports every failed file write as ENOENT, and SQLite can report an I/O error.
 */
export async function detectDiskFull<Result>(
  write: Promise<Result>,
  byteCount = 0,
): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    const { freeSpace } = await getFSInfo();
    throw freeSpace < byteCount + RESERVED_DISK_BYTES ? new DiskFullError() : error;
  }
}
