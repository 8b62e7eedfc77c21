import type { CaptureSource, MediaPicker, PickResult } from '../../src/platform';
import type { DeviceStore } from '../deviceState';
import type { IndexedDbFileSystem } from './indexedDbFileSystem';

function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  input.hidden = true;
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  }).finally(() => input.remove());
}

/** The browser's file chooser stands in for the library, the document picker and the camera app. */
export function createPicker(store: DeviceStore, files: IndexedDbFileSystem): MediaPicker {
  async function pickFile(accept: string): Promise<PickResult> {
    const file = await chooseFile(accept);
    if (file === null) {
      return { outcome: 'cancelled' };
    }
    // Copies the bytes, because a stored File still refers to the original on disk.
    const bytes = await file.arrayBuffer().catch(() => null);
    if (bytes === null) {
      return { outcome: 'unreadable' };
    }
    const path = await files.writeTemporaryBlob(new Blob([bytes]));
    return { outcome: 'picked', file: { path, mime: file.type || null, fileName: file.name } };
  }

  async function pickMedia(accept: string, source: CaptureSource): Promise<PickResult> {
    const { deniedPermissions, camera } = store.getState();
    if (deniedPermissions.includes(source)) {
      return { outcome: 'permissionDenied' };
    }
    if (source === 'camera' && camera === 'broken') {
      return { outcome: 'cameraUnavailable' };
    }
    return pickFile(accept);
  }

  return {
    pickImage: (source) => pickMedia('image/*', source),
    pickVideo: (source) => pickMedia('video/mp4,video/quicktime', source),
    pickDocument: () => pickFile(''),
  };
}
