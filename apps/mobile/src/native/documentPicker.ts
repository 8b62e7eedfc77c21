import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { MAX_FILE_BYTES } from '../model/media';
import type { PickResult } from '../platform';
import { deletePath } from './directories';
import { convertUriToPath } from './fileUri';
import { moveToPlaintextDirectory } from './temporaryFiles';

const COPY_NAME = 'document';

async function copyDocument({
  uri,
  size,
  name,
  type,
}: DocumentPickerResponse): Promise<PickResult> {
  if (size !== null && size > MAX_FILE_BYTES) return { outcome: 'tooLarge' };

  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  // Android treats a copy of 0 bytes as an error.
  if (copy.status === 'error') return { outcome: size === 0 ? 'empty' : 'unreadable' };

  const copyPath = convertUriToPath(copy.localUri);
  try {
    const path = await moveToPlaintextDirectory(copyPath);
    return { outcome: 'picked', file: { path, mime: type, fileName: name } };
  } finally {
    // The library creates a directory for each copy.
    await deletePath(copyPath.slice(0, copyPath.lastIndexOf('/')));
  }
}

export async function pickDocument(): Promise<PickResult> {
  let pickedDocument: DocumentPickerResponse;
  try {
    [pickedDocument] = await pick({ mode: 'import' });
  } catch (error) {
    const isCancelled = isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
    return { outcome: isCancelled ? 'cancelled' : 'unreadable' };
  }

  try {
    return await copyDocument(pickedDocument);
  } finally {
    // iOS imports a private copy, which remains unless keepLocalCopy moved it. Android's URI
    // refers to the user's own file.
    if (Platform.OS === 'ios') await deletePath(convertUriToPath(pickedDocument.uri));
  }
}
