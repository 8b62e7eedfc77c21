import {
  type ErrorCode,
  launchCamera,
  launchImageLibrary,
  type MediaType,
} from 'react-native-image-picker';
import type { CaptureSource, PickResult } from '../platform';
import { SYSTEM_TEMPORARY_DIRECTORY } from './directories';
import { convertUriToPath } from './fileUri';
import { permissions } from './permissions';
import { deleteMatchingEntries, moveToPlaintextDirectory } from './temporaryFiles';

/** On Android the library makes several copies of a file, and returns the URI of one. */
const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

const ERROR_OUTCOMES = {
  camera_unavailable: 'cameraUnavailable',
  permission: 'permissionDenied',
  others: 'unreadable',
} as const satisfies Record<ErrorCode, PickResult['outcome']>;

export async function pickImageOrVideo(
  mediaType: Exclude<MediaType, 'mixed'>,
  source: CaptureSource,
): Promise<PickResult> {
  // The library does not request this permission: Android fails and iOS shows a black preview.
  if (source === 'camera' && !(await permissions.request('camera'))) {
    return { outcome: 'permissionDenied' };
  }
  try {
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const response = await launch({ mediaType, presentationStyle: 'fullScreen' });
    if (response.didCancel) return { outcome: 'cancelled' };
    if (response.errorCode) return { outcome: ERROR_OUTCOMES[response.errorCode] };

    const asset = response.assets?.[0];
    if (!asset?.uri) return { outcome: 'unreadable' };
    const path = await moveToPlaintextDirectory(convertUriToPath(asset.uri));
    return { outcome: 'picked', file: { path, mime: asset.type ?? null, fileName: null } };
  } finally {
    await deleteMatchingEntries(SYSTEM_TEMPORARY_DIRECTORY, (name) =>
      name.startsWith(ANDROID_COPY_PREFIX),
    );
  }
}
