import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { linkAbortController } from '../../model/abortSignal';
import { AttachmentError, type OpenedMedia } from '../../model/attachment';
import type { PhotoQuality } from '../../model/image';
import type { AppStateMonitor, PickedItem, Unsubscribe } from '../../platform';
import type { Services } from '../../services';
import type { StagedAttachment } from '../../services/media';

export interface AttachmentSource {
  contactId: string;
  pickedItems: PickedItem[];
  replyToId: string | null;
}

export type PreviewItem = { id: number; picked: PickedItem } & (
  | { phase: 'preparing'; staged: StagedAttachment | null; progress: number }
  | { phase: 'ready'; staged: StagedAttachment }
  /** `staged` remains from before a change of quality. */
  | { phase: 'failed'; staged: StagedAttachment | null; error: unknown }
);

export interface AttachmentPreviewState {
  phase: 'editing' | 'sending' | 'sent';
  items: PreviewItem[];
  selectedId: number;
  /** The one decrypted item, once all are prepared. `uri` is null if it cannot be decrypted. */
  shown: { id: number; uri: string | null } | null;
  quality: PhotoQuality;

  /** Prepares the items sequentially. The returned function cancels and deletes what is unsent. */
  start: () => Unsubscribe;
  selectItem: (id: number) => void;
  removeItem: (id: number) => void;
  /** Prepares every item again that failed on a full disk. */
  retryItems: () => void;
  setQuality: (quality: PhotoQuality) => void;
  /** Waits for the preparation and sends the items that did not fail. A rejection keeps them. */
  send: (caption: string) => Promise<void>;
}

/** Only a full disk leaves the picked file for another attempt. */
export function canRetryItem(item: PreviewItem): boolean {
  return (
    item.phase === 'failed' &&
    item.error instanceof AttachmentError &&
    item.error.reason === 'diskFull'
  );
}

export function createAttachmentPreviewStore(
  { appLock, events, media }: Pick<Services, 'appLock' | 'events' | 'media'>,
  appState: AppStateMonitor,
  { contactId, pickedItems, replyToId }: AttachmentSource,
): StoreApi<AttachmentPreviewState> {
  const controller = new AbortController();
  const { signal } = controller;
  /** Held for all work on files, so that only one item is plaintext at a time. */
  const mutex = new Mutex();
  let preparation: { id: number; abort: () => void } | null = null;
  let shownFile: OpenedMedia | null = null;

  return createStore<AttachmentPreviewState>((set, get) => {
    const findItem = (id: number) => get().items.find((item) => item.id === id);

    function replaceItem(newItem: PreviewItem): void {
      set({ items: get().items.map((item) => (item.id === newItem.id ? newItem : item)) });
    }

    async function discardItem({ picked, staged }: PreviewItem): Promise<void> {
      await (staged ? media.discardStagedAttachment(staged) : media.discardPickedItem(picked));
    }

    async function prepareItem(
      { id, picked, staged }: PreviewItem,
      quality: PhotoQuality,
    ): Promise<PreviewItem> {
      const itemController = linkAbortController(signal);
      preparation = { id, abort: itemController.abort };
      const options = {
        quality,
        signal: itemController.signal,
        onProgress: (progress: number) =>
          replaceItem({ id, picked, staged, phase: 'preparing', progress }),
      };
      try {
        await closeShownFile();
        const result = await (staged
          ? media.restagePhoto(staged, options)
          : media.stageItem(picked, options));
        return { id, picked, staged: result, phase: 'ready' };
      } catch (error) {
        return { id, picked, staged, phase: 'failed', error };
      } finally {
        preparation = null;
        itemController.unlink();
      }
    }

    async function prepareItems(): Promise<void> {
      while (!signal.aborted) {
        const nextItem = get().items.find(({ phase }) => phase === 'preparing');
        if (nextItem === undefined) return;
        const { quality } = get();
        const item = await prepareItem(nextItem, quality);
        if (!findItem(item.id)) await discardItem(item);
        else replaceItem(quality === get().quality ? item : invalidatePhoto(item));
      }
    }

    async function closeShownFile(): Promise<void> {
      set({ shown: null });
      await shownFile?.close();
      shownFile = null;
    }

    async function showSelectedItem(): Promise<void> {
      if (appState.getState() === 'background' || appLock.isLocked()) return closeShownFile();
      const { selectedId: id, shown, phase } = get();
      if (shown?.id === id) return;
      await closeShownFile();
      const item = findItem(id);
      if (phase !== 'editing' || item?.phase !== 'ready' || item.picked.kind === 'document') return;
      shownFile = await media.openStagedAttachment(item.staged, signal).catch(() => null);
      set({ shown: { id, uri: shownFile?.uri ?? null } });
    }

    function updateFiles(): void {
      void mutex.runExclusive(async () => {
        await prepareItems();
        if (!signal.aborted) await showSelectedItem();
      });
    }

    async function sendItems(caption: string | null): Promise<void> {
      await prepareItems();
      const attachments = get().items.flatMap((item) =>
        item.phase === 'ready' ? [item.staged] : [],
      );
      if (signal.aborted || attachments.length === 0) return;
      await media.sendStagedAttachments({ contactId, attachments, caption, replyToId });
      set({ phase: 'sent' });
    }

    async function discardUnsentItems(): Promise<void> {
      await closeShownFile();
      const { items, phase } = get();
      for (const item of items) {
        if (phase !== 'sent' || item.phase !== 'ready') await discardItem(item);
      }
    }

    return {
      phase: 'editing',
      items: pickedItems.map((picked, id) => ({
        id,
        picked,
        staged: null,
        phase: 'preparing',
        progress: 0,
      })),
      selectedId: 0,
      shown: null,
      quality: 'standard',

      start() {
        updateFiles();
        const unsubscribeFromAppState = appState.onChange(updateFiles);
        events.on('lockChanged', updateFiles);
        return () => {
          unsubscribeFromAppState();
          events.off('lockChanged', updateFiles);
          controller.abort();
          void mutex.runExclusive(discardUnsentItems);
        };
      },

      selectItem(selectedId) {
        set({ selectedId });
        updateFiles();
      },

      removeItem(id) {
        const { items, selectedId } = get();
        const index = items.findIndex((item) => item.id === id);
        const item = items[index];
        if (item === undefined) return;
        const neighbourId = (items[index + 1] ?? items[index - 1] ?? item).id;
        set({
          items: items.filter((other) => other !== item),
          selectedId: selectedId === id ? neighbourId : selectedId,
        });
        if (preparation?.id === id) preparation.abort();
        else void mutex.runExclusive(() => discardItem(item));
        updateFiles();
      },

      retryItems() {
        set({ items: get().items.map((item) => (canRetryItem(item) ? resetItem(item) : item)) });
        updateFiles();
      },

      setQuality(quality) {
        set({ quality, items: get().items.map(invalidatePhoto) });
        updateFiles();
      },

      async send(caption) {
        if (get().phase !== 'editing') return;
        set({ phase: 'sending' });
        try {
          await mutex.runExclusive(() => sendItems(caption.trim() || null));
        } finally {
          if (get().phase === 'sending') set({ phase: 'editing' });
          updateFiles();
        }
      },
    };
  });
}

function resetItem({ id, picked, staged }: PreviewItem): PreviewItem {
  return { id, picked, staged, phase: 'preparing', progress: 0 };
}

/** Marks a prepared photo to be prepared again. */
function invalidatePhoto(item: PreviewItem): PreviewItem {
  return item.staged?.original ? resetItem(item) : item;
}
