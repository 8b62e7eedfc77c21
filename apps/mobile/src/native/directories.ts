import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** Where libraries write their output. On Android this equals CACHE_DIRECTORY. */
export const SYSTEM_TEMPORARY_DIRECTORY = TemporaryDirectoryPath.replace(/\/$/, '');
export const CACHE_DIRECTORY = CachesDirectoryPath;

export const PLAINTEXT_DIRECTORY = `${SYSTEM_TEMPORARY_DIRECTORY}/plaintext`;
export const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/database`;
export const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/media`;

/** Excludes the directory from iOS backups. On Android, the manifest excludes all app data. */
export function createDirectory(path: string): Promise<void> {
  return mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

export async function listDirectory(path: string): Promise<string[]> {
  return (await exists(path)) ? readdir(path) : [];
}

export async function deletePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // unlink rejects for a missing path, with no error code on Android.
    if (await exists(path)) throw error;
  }
}
