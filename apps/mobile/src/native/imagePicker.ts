import {
  type Asset,
  type ErrorCode,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { MAX_PICKED_COUNT } from '../model/attachment';
import type { PickedItem, PickResult, PickSource } from '../platform';
import { SYSTEM_TEMPORARY_DIRECTORY } from './directories';
import { convertUriToPath } from './fileUri';
import { permissions } from './permissions';
import { deleteMatchingEntries, moveToPlaintextDirectory } from './temporaryFiles';

/**
 * On Android the library makes several copies of a file, and returns the URI of one. On iOS it
 * leaves its copies behind when it reports an error.
 */
const LIBRARY_COPY_PATTERN = /^rn_image_picker_lib_temp_|\.(jpg|png|gif|mov|mp4|m4v)$/i;

const ERROR_OUTCOMES = {
  camera_unavailable: 'cameraUnavailable',
  permission: 'permissionDenied',
  others: 'unreadable',
} as const satisfies Record<ErrorCode, PickResult['outcome']>;

type Source = Exclude<PickSource, 'documents'>;

function launchPicker(source: Source): Promise<ImagePickerResponse> {
  const presentationStyle = 'fullScreen';
  return source === 'library'
    ? launchImageLibrary({
        mediaType: 'mixed',
        selectionLimit: MAX_PICKED_COUNT,
        presentationStyle,
      })
    : launchCamera({ mediaType: source === 'photoCamera' ? 'photo' : 'video', presentationStyle });
}

async function moveAsset({ uri, type, duration }: Asset): Promise<PickedItem> {
  // Only a video has a duration. Its MIME type can be missing.
  const kind = duration === undefined ? 'image' : 'video';
  const path = uri && (await moveToPlaintextDirectory(convertUriToPath(uri)).catch(() => null));
  return path
    ? { kind, path, mime: type ?? null, fileName: null }
    : { kind, fileName: null, failure: 'unreadable' };
}

export async function pickPhotosAndVideos(source: Source): Promise<PickResult> {
  // The library does not request this permission: Android fails and iOS shows a black preview.
  if (source !== 'library' && !(await permissions.request('camera'))) {
    return { outcome: 'permissionDenied' };
  }
  try {
    const { didCancel, errorCode, assets = [] } = await launchPicker(source);
    if (didCancel) return { outcome: 'cancelled' };
    if (errorCode) return { outcome: ERROR_OUTCOMES[errorCode] };
    if (assets.length === 0) return { outcome: 'unreadable' };
    return { outcome: 'picked', items: await Promise.all(assets.map(moveAsset)) };
  } finally {
    await deleteMatchingEntries(SYSTEM_TEMPORARY_DIRECTORY, (name) =>
      LIBRARY_COPY_PATTERN.test(name),
    );
  }
}
