import { appendFile, read, readFile, stat, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { FileSystem } from '../platform';
import {
  createDirectory,
  deletePath,
  listDirectory,
  MEDIA_DIRECTORY,
  PLAINTEXT_DIRECTORY,
} from './directories';
import { detectDiskFull } from './diskFull';
import { convertPathToUri } from './fileUri';
import { deleteTemporaryFiles } from './temporaryFiles';

async function getFileSize(path: string): Promise<number> {
  return (await stat(path)).size;
}

function writeBytes(write: typeof appendFile, path: string, bytes: Uint8Array): Promise<void> {
  return detectDiskFull(write(path, fromByteArray(bytes), 'base64'), bytes.length);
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
