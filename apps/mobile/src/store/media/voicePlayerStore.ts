import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { AttachmentError, type OpenedMedia } from '../../model/attachment';
import { getCursor, type Message } from '../../model/message';
import type { AudioPlayer, Unsubscribe } from '../../platform';
import type { Services } from '../../services';
import { createProgressRecorder, type ProgressRecorder } from './progressRecorder';

const PLAYBACK_RATES = [1, 1.5, 2];

export interface VoicePlayerState {
  /** The voice message that is loaded. One plays at a time. */
  messageId: string | null;
  phase: 'idle' | 'loading' | 'playing' | 'paused';
  positionMs: number;
  rate: number;
  /** The position chosen for a message that is not loaded. */
  pendingSeek: { messageId: string; positionMs: number } | null;

  /** The returned function ends playback and deletes the plaintext. */
  start: () => Unsubscribe;
  /** Starts or resumes playback. Rejects with AttachmentError. */
  play: (messageId: string) => Promise<void>;
  /** Moves the position, and neither starts nor pauses playback. */
  seek: (messageId: string, positionMs: number) => Promise<void>;
  pause: () => Promise<void>;
  /** Ends playback and deletes the plaintext. `play` then resumes at the same position. */
  suspend: () => Promise<void>;
  selectNextRate: () => Promise<void>;
}

/** Where a message that is not loaded starts to play. */
export function getStartPositionMs({ pendingSeek }: VoicePlayerState, message: Message): number {
  if (pendingSeek?.messageId === message.id) return pendingSeek.positionMs;
  return Math.round(message.resumeFraction * (message.media?.durationMs ?? 0));
}

/** An "After read" message never plays automatically, because playing it leads to its deletion. */
function canAutoPlay({ kind, timer, media }: Message): boolean {
  return kind === 'voice' && timer !== 'afterRead' && media?.state !== 'downloading';
}

export function createVoicePlayerStore(
  services: Pick<Services, 'clock' | 'media' | 'messages'>,
  audioPlayer: AudioPlayer,
  contactId: string,
): StoreApi<VoicePlayerState> {
  const mutex = new Mutex();
  let openedMedia: OpenedMedia | null = null;
  let recorder: ProgressRecorder | null = null;

  return createStore<VoicePlayerState>((set, get) => {
    async function unload(): Promise<void> {
      const media = openedMedia;
      openedMedia = null;
      recorder?.recordClose();
      recorder = null;
      set({ messageId: null, phase: 'idle', positionMs: 0 });
      if (media === null) return;
      // The plaintext must be deleted even if the player has already failed.
      await audioPlayer.stop().catch(() => undefined);
      await media.close();
    }

    function unloadMessage(messageId: string | null): void {
      void mutex.runExclusive(async () => {
        if (messageId === null || get().messageId === messageId) await unload();
      });
    }

    async function load(messageId: string): Promise<void> {
      await unload();
      set({ messageId, phase: 'loading' });
      const key = { contactId, id: messageId };
      recorder = createProgressRecorder(services, key);
      const { recordProgress, recordFinish } = recorder;
      const [message] = await services.messages.getMessages(contactId, [messageId]);
      if (!message) throw new AttachmentError('unavailable');
      const durationMs = message.media?.durationMs || Infinity;

      openedMedia = await services.media.openMedia(key, {
        onRevoked: () => unloadMessage(messageId),
      });
      await audioPlayer.start(openedMedia.path, {
        onProgress(positionMs) {
          // Until the seek has completed, the player reports the start of the file.
          if (get().phase === 'loading') return;
          set({ positionMs });
          recordProgress(positionMs / durationMs);
        },
        onEnd() {
          recordFinish();
          // The bubble of a message that fails to play shows the failure.
          runCommand(() => playNext(message)).catch(() => undefined);
        },
      });
      recordProgress(message.resumeFraction);

      const positionMs = getStartPositionMs(get(), message);
      if (positionMs > 0) await audioPlayer.seek(positionMs);
      set({ positionMs, pendingSeek: null });
    }

    async function play(messageId: string): Promise<void> {
      if (get().messageId !== messageId) await load(messageId);
      else if (get().phase === 'paused') await audioPlayer.resume();
      await audioPlayer.setRate(get().rate);
      set({ phase: 'playing' });
    }

    /** Unloads `finished`, and plays the voice message that directly follows it. */
    async function playNext(finished: Message): Promise<void> {
      if (get().messageId !== finished.id) return;
      const shouldContinue = get().phase === 'playing' && canAutoPlay(finished);
      await unload();
      if (!shouldContinue) return;
      const { messages } = await services.messages.loadPageAfter(contactId, getCursor(finished));
      const [next] = messages;
      if (next && canAutoPlay(next)) await play(next.id);
    }

    function runCommand(command: () => Promise<void>): Promise<void> {
      return mutex.runExclusive(async () => {
        try {
          await command();
        } catch (error) {
          recorder?.recordFailure();
          await unload();
          throw error instanceof AttachmentError ? error : new AttachmentError('unplayable');
        }
      });
    }

    return {
      messageId: null,
      phase: 'idle',
      positionMs: 0,
      rate: 1,
      pendingSeek: null,

      start: () => () => unloadMessage(null),

      play: (messageId) => runCommand(() => play(messageId)),

      seek: (messageId, positionMs) =>
        runCommand(async () => {
          if (get().messageId !== messageId) return set({ pendingSeek: { messageId, positionMs } });
          await audioPlayer.seek(positionMs);
          set({ positionMs });
        }),

      pause: () =>
        mutex.runExclusive(async () => {
          if (get().phase !== 'playing') return;
          await audioPlayer.pause().then(() => set({ phase: 'paused' }), unload);
        }),

      suspend: () =>
        mutex.runExclusive(async () => {
          const { messageId, positionMs } = get();
          if (messageId === null) return;
          set({ pendingSeek: { messageId, positionMs } });
          await unload();
        }),

      selectNextRate: () =>
        runCommand(async () => {
          const rate = PLAYBACK_RATES[PLAYBACK_RATES.indexOf(get().rate) + 1] ?? 1;
          set({ rate });
          // Android's MediaPlayer starts playing when its rate is set, so a paused one gets it on resume.
          if (get().phase === 'playing') await audioPlayer.setRate(rate);
        }),
    };
  });
}
