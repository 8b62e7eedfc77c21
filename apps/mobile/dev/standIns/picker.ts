import type { MediaPicker, PickedItem, PickSource } from '../../src/platform';
import type { DeviceStore } from '../deviceState';
import type { IndexedDbFileSystem } from './indexedDbFileSystem';

const VIDEO_TYPES = 'video/mp4,video/quicktime';

const CHOOSER_OPTIONS: Record<PickSource, { accept: string; multiple: boolean }> = {
  library: { accept: `image/*,${VIDEO_TYPES}`, multiple: true },
  documents: { accept: '', multiple: true },
  photoCamera: { accept: 'image/*', multiple: false },
  videoCamera: { accept: VIDEO_TYPES, multiple: false },
};

function chooseFiles(source: PickSource): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true }, CHOOSER_OPTIONS[source]);
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

/** The browser's file chooser stands in for the library, the document picker and the camera app. */
export function createPicker(store: DeviceStore, files: IndexedDbFileSystem): MediaPicker {
  async function copyFile(source: PickSource, file: File): Promise<PickedItem> {
    const mediaKind = file.type.startsWith('video/') ? 'video' : 'image';
    const kind = source === 'documents' ? 'document' : mediaKind;
    // Copies the bytes, because a stored File still refers to the original on disk.
    const bytes = await file.arrayBuffer().catch(() => null);
    if (bytes === null) return { kind, fileName: file.name, failure: 'unreadable' };
    const path = await files.writeTemporaryBlob(new Blob([bytes]));
    return { kind, path, mime: file.type || null, fileName: file.name };
  }

  return {
    async pick(source) {
      const { deniedPermissions, camera } = store.getState();
      const access = source === 'library' ? 'library' : 'camera';
      if (source !== 'documents') {
        if (deniedPermissions.includes(access)) return { outcome: 'permissionDenied' };
        if (access === 'camera' && camera === 'broken') return { outcome: 'cameraUnavailable' };
      }
      const items: PickedItem[] = [];
      for (const file of await chooseFiles(source)) items.push(await copyFile(source, file));
      return items.length === 0 ? { outcome: 'cancelled' } : { outcome: 'picked', items };
    },
  };
}
