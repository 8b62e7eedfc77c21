import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { MAX_PICKED_COUNT } from '../model/attachment';
import { MAX_FILE_BYTES } from '../model/media';
import type { PickedItem, PickResult } from '../platform';
import { deletePath } from './directories';
import { convertUriToPath } from './fileUri';
import { moveToPlaintextDirectory } from './temporaryFiles';

const COPY_NAME = 'document';

async function copyDocument({
  uri,
  size,
  name,
  type,
}: DocumentPickerResponse): Promise<PickedItem> {
  const item = { kind: 'document', fileName: name } as const;
  if (size !== null && size > MAX_FILE_BYTES) return { ...item, failure: 'tooLarge' };

  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  // Android treats a copy of 0 bytes as an error.
  if (copy.status === 'error') return { ...item, failure: size === 0 ? 'empty' : 'unreadable' };

  const copyPath = convertUriToPath(copy.localUri);
  try {
    const path = await moveToPlaintextDirectory(copyPath);
    return { ...item, path, mime: type };
  } catch {
    return { ...item, failure: 'unreadable' };
  } finally {
    // The library creates a directory for each copy.
    await deletePath(copyPath.slice(0, copyPath.lastIndexOf('/')));
  }
}

export async function pickDocuments(): Promise<PickResult> {
  let documents: DocumentPickerResponse[];
  try {
    documents = await pick({ mode: 'import', allowMultiSelection: true });
  } catch (error) {
    const isCancelled = isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
    return { outcome: isCancelled ? 'cancelled' : 'unreadable' };
  }

  try {
    if (documents.length > MAX_PICKED_COUNT) return { outcome: 'tooMany' };
    const items: PickedItem[] = [];
    for (const document of documents) items.push(await copyDocument(document));
    return { outcome: 'picked', items };
  } finally {
    // iOS imports a private copy, which remains unless keepLocalCopy moved it. Android's URI
    // refers to the user's own file.
    if (Platform.OS === 'ios') {
      await Promise.all(documents.map(({ uri }) => deletePath(convertUriToPath(uri))));
    }
  }
}
