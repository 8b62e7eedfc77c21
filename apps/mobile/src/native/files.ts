import {
  appendFile,
  getFSInfo,
  read,
  readFile,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { FileSystem } from '../platform';
import { DiskFullError } from '../platform/errors';
import {
  createDirectory,
  deletePath,
  listDirectory,
  MEDIA_DIRECTORY,
  PLAINTEXT_DIRECTORY,
} from './directories';
import { convertPathToUri } from './fileUri';
import { deleteTemporaryFiles } from './temporaryFiles';

/** File systems reserve blocks, so a write fails before the reported free space reaches zero. */
const RESERVED_DISK_BYTES = 16 * 1024 * 1024;

async function getFileSize(path: string): Promise<number> {
  return (await stat(path)).size;
}

async function writeBytes(
  write: typeof appendFile,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  try {
    await write(path, fromByteArray(bytes), 'base64');
  } catch (error) {
    // The error does not name the cause: iOS reports every failed write as ENOENT.
    const { freeSpace } = await getFSInfo();
    throw freeSpace < bytes.length + RESERVED_DISK_BYTES ? new DiskFullError() : error;
  }
}

export const files: FileSystem = {
  mediaDirectory: MEDIA_DIRECTORY,
  temporaryDirectory: PLAINTEXT_DIRECTORY,
  createDirectory,
  listDirectory,
  getFileSize,
  deletePath,
  deleteTemporaryFiles,
  writeFile: (path, bytes) => writeBytes(writeFile, path, bytes),
  appendFile: (path, bytes) => writeBytes(appendFile, path, bytes),
  getFileUri: async (path) => convertPathToUri(path),

  async readFile(path) {
    return toByteArray(await readFile(path, 'base64'));
  },

  async readRange(path, offset, length) {
    // iOS reads the whole file for length 0, and Android rejects a read at the end of the file.
    const availableLength = Math.min(length, (await getFileSize(path)) - offset);
    if (availableLength <= 0) return new Uint8Array(0);
    return toByteArray(await read(path, availableLength, offset, 'base64'));
  },
};
