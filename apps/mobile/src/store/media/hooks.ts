import { useEffect, useState } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { MessageKey } from '../../model/message';
import type { Unsubscribe } from '../../platform';
import { useServices } from '../context';
import { usePlatform } from '../hooks';
import { createAlbumViewerStore, type AlbumViewerState } from './albumViewerStore';
import {
  createAttachmentPreviewStore,
  type AttachmentPreviewState,
  type AttachmentSource,
} from './attachmentPreviewStore';
import { createMediaFileStore, type MediaFileState } from './mediaFileStore';
import { createReaderStore, type ReaderState } from './readerStore';

/** Creates a store once, runs it while the caller is mounted, and returns its state. */
function useScreenStore<State extends { start: () => Unsubscribe }>(
  create: () => StoreApi<State>,
): State {
  const [store] = useState(create);
  useEffect(() => store.getState().start(), [store]);
  return useStore(store);
}

export function useAttachmentPreview(source: AttachmentSource): AttachmentPreviewState {
  const services = useServices();
  const { appState } = usePlatform();
  return useScreenStore(() => createAttachmentPreviewStore(services, appState, source));
}

export function useAlbumViewer(key: MessageKey): AlbumViewerState {
  const services = useServices();
  return useScreenStore(() => createAlbumViewerStore(services, key));
}

export function useMediaFile(key: MessageKey): MediaFileState {
  const services = useServices();
  const { sharing } = usePlatform();
  return useScreenStore(() => createMediaFileStore(services, sharing, key));
}

export function useReader(key: MessageKey): ReaderState {
  const services = useServices();
  return useScreenStore(() => createReaderStore(services, key));
}
