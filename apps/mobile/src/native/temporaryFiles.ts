import { moveFile } from '@dr.pogodin/react-native-fs';
import { v4 as generateUuid, validate as isUuid } from 'uuid';
import {
  CACHE_DIRECTORY,
  createDirectory,
  deletePath,
  listDirectory,
  PLAINTEXT_DIRECTORY,
  SYSTEM_TEMPORARY_DIRECTORY,
} from './directories';

const EXTENSION_PATTERN = /\.[a-z0-9]{1,8}$/i;

/** `extension` is empty or starts with a dot. */
export async function createTemporaryPath(extension: string): Promise<string> {
  await createDirectory(PLAINTEXT_DIRECTORY);
  return `${PLAINTEXT_DIRECTORY}/${generateUuid()}${extension}`;
}

/**
 * Moves a library's output under a random name, since libraries disagree on how special characters
 * in a URI are escaped. The extension is kept because iOS selects a decoder by it.
 */
export async function moveToPlaintextDirectory(sourcePath: string): Promise<string> {
  const path = await createTemporaryPath(EXTENSION_PATTERN.exec(sourcePath)?.[0] ?? '');
  await moveFile(sourcePath, path);
  return path;
}

export async function deleteMatchingEntries(
  directory: string,
  isMatch: (name: string) => boolean,
): Promise<void> {
  const names = (await listDirectory(directory)).filter(isMatch);
  await Promise.all(names.map((name) => deletePath(`${directory}/${name}`)));
}

export async function deleteTemporaryFiles(): Promise<void> {
  await deleteMatchingEntries(SYSTEM_TEMPORARY_DIRECTORY, () => true);
  // iOS keeps system data in the cache directory too. Only the compressor's thumbnails and the
  // document picker's UUID-named directories hold plaintext.
  await deleteMatchingEntries(CACHE_DIRECTORY, (name) => name === 'thumbnails' || isUuid(name));
  await createDirectory(PLAINTEXT_DIRECTORY);
}
