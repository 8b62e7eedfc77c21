import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Message, MessageKey } from '../../model/message';
import type { Unsubscribe } from '../../platform';
import type { Services } from '../../services';
import { createProgressRecorder, type ProgressRecorder } from './progressRecorder';
import { watchMessage } from './watchMessage';

export type Reading =
  | { phase: 'opening' }
  | { phase: 'open'; message: Message }
  | { phase: 'failed'; error: unknown }
  /** The message was deleted or has expired. */
  | { phase: 'revoked' };

export interface ReaderState extends Pick<ProgressRecorder, 'recordProgress' | 'recordFinish'> {
  reading: Reading;
  /** Loads the message. The returned function ends the viewing. */
  start: () => Unsubscribe;
}

export function createReaderStore(
  services: Pick<Services, 'events' | 'clock' | 'messages'>,
  key: MessageKey,
): StoreApi<ReaderState> {
  const { recordProgress, recordFinish, recordClose } = createProgressRecorder(services, key);

  return createStore<ReaderState>((set) => ({
    reading: { phase: 'opening' },
    recordProgress,
    recordFinish,

    start() {
      const unsubscribe = watchMessage(services, key, {
        onChange: (message) => set({ reading: { phase: 'open', message } }),
        onDelete: () => set({ reading: { phase: 'revoked' } }),
        onError: (error) => set({ reading: { phase: 'failed', error } }),
      });
      return () => {
        unsubscribe();
        recordClose();
      };
    },
  }));
}
