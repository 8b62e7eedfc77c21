import mime from 'mime';
import { v4 as generateUuid } from 'uuid';
import { sanitizeBaseName } from '../../model/fileName';
import { IMAGE_MIMES } from '../../model/image';
import type { MediaDescription, MediaKind } from '../../model/media';
import type { FileSystem } from '../../platform';

export const QUICKTIME_MIME = 'video/quicktime';

const IMAGE_EXTENSIONS = new Map([
  [IMAGE_MIMES.png, 'png'],
  [IMAGE_MIMES.gif, 'gif'],
]);

const FILE_NAME_EXTENSION = /\.([a-z0-9]{1,12})$/i;

/**
 * Players and other apps choose a decoder by extension. The peer controls `media`, so only a
 * document's extension comes from it, and that is alphanumeric.
 */
export function getFileExtension(
  kind: MediaKind,
  media: Pick<MediaDescription, 'mime' | 'fileName'>,
): string {
  switch (kind) {
    case 'voice':
      return 'm4a';
    case 'image':
      return IMAGE_EXTENSIONS.get(media.mime) ?? 'jpg';
    case 'video':
      return media.mime === QUICKTIME_MIME ? 'mov' : 'mp4';
    case 'document':
      return (
        media.fileName?.match(FILE_NAME_EXTENSION)?.[1]?.toLowerCase() ??
        mime.getExtension(media.mime) ??
        'bin'
      );
  }
}

/** The system may remove the cache directory at any time, so each call creates it. */
export async function createTemporaryPath(files: FileSystem, extension: string): Promise<string> {
  await files.createDirectory(files.temporaryDirectory);
  return `${files.temporaryDirectory}/${generateUuid()}.${extension}`;
}

/** A failure must not hide the caller's result; the next start deletes what remains. */
export async function deleteTemporaryFile(files: FileSystem, path: string): Promise<void> {
  await files.deletePath(path).catch(() => undefined);
}

/** Deletes the output of a step, unless the step returned its input unchanged. */
export async function deleteDerivedFile(
  files: FileSystem,
  path: string,
  sourcePath: string,
): Promise<void> {
  if (path !== sourcePath) await deleteTemporaryFile(files, path);
}

/** Another app sees a document's name, so each viewed file has its own directory. */
export async function createViewingPath(
  files: FileSystem,
  kind: MediaKind,
  media: Pick<MediaDescription, 'mime' | 'fileName'>,
): Promise<string> {
  const directory = `${files.temporaryDirectory}/${generateUuid()}`;
  await files.createDirectory(directory);
  const baseName =
    kind === 'document'
      ? sanitizeBaseName(media.fileName?.replace(FILE_NAME_EXTENSION, '') ?? '')
      : kind;
  return `${directory}/${baseName}.${getFileExtension(kind, media)}`;
}

/** `path` is a result of createViewingPath. */
export function deleteViewedFile(files: FileSystem, path: string): Promise<void> {
  return deleteTemporaryFile(files, path.slice(0, path.lastIndexOf('/')));
}
