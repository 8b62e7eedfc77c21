import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { AttachmentError, type Recording } from '../../model/attachment';
import { MAX_VOICE_DURATION_MS } from '../../model/media';
import type { Unsubscribe } from '../../platform';
import type { Services } from '../../services';
import type { StagedAttachment } from '../../services/media';

/** A shorter hold is a tap. */
const MIN_RECORDING_MS = 700;
const LIVE_LEVEL_COUNT = 48;

export type StopReason = 'limit' | 'interruption' | 'sendFailure';

export interface VoiceRecorderState {
  /** `stopped`: the recording is kept until the user sends or discards it. */
  phase: 'idle' | 'starting' | 'recording' | 'stopped' | 'sending';
  /** A locked recording continues after the microphone button is released. */
  isLocked: boolean;
  stopReason: StopReason | null;
  durationMs: number;
  /** The latest input levels, from 0 to 100. */
  levels: number[];

  /** The returned function discards any recording. */
  start: () => Unsubscribe;
  /** Rejects with AttachmentError. */
  startRecording: (options: { isLocked: boolean }) => Promise<void>;
  lock: () => void;
  interrupt: () => void;
  discard: () => Promise<void>;
  /** Keeps the recording if it rejects with SendError or for a full disk. */
  send: (replyToId: string | null) => Promise<'sent' | 'tooShort' | 'nothingRecorded'>;
}

const IDLE_STATE = {
  phase: 'idle',
  isLocked: false,
  stopReason: null,
  durationMs: 0,
  levels: [],
} satisfies Partial<VoiceRecorderState>;

export function createVoiceRecorderStore(
  services: Pick<Services, 'media' | 'clock'>,
  contactId: string,
): StoreApi<VoiceRecorderState> {
  // The button can be released while the recorder is still starting, so commands run in order.
  const mutex = new Mutex();
  let recording: Recording<StagedAttachment> | null = null;
  /** Stopped, but a full disk has left no space for its attachment. */
  let unfinishedRecording: Recording<StagedAttachment> | null = null;
  let attachment: StagedAttachment | null = null;
  let startedAt = 0;
  let cancelLimitTimer: (() => void) | null = null;

  return createStore<VoiceRecorderState>((set, get) => {
    const getElapsedMs = () =>
      Math.min(services.clock.getTime() - startedAt, MAX_VOICE_DURATION_MS);
    const isTooShort = () => recording !== null && getElapsedMs() < MIN_RECORDING_MS;
    const hasStoppedRecording = () => attachment !== null || unfinishedRecording !== null;

    function handleLevel(level: number): void {
      if (get().phase !== 'recording') return;
      const levels = [...get().levels, Math.round(level * 100)].slice(-LIVE_LEVEL_COUNT);
      set({ levels, durationMs: getElapsedMs() });
    }

    function takeRecording(): Recording<StagedAttachment> | null {
      const activeRecording = recording ?? unfinishedRecording;
      recording = null;
      unfinishedRecording = null;
      cancelLimitTimer?.();
      return activeRecording;
    }

    async function finishRecording(): Promise<void> {
      if (recording !== null) set({ durationMs: getElapsedMs() });
      const activeRecording = takeRecording();
      if (activeRecording === null) return;
      attachment = await activeRecording.stop().catch((error) => {
        const isKept = error instanceof AttachmentError && error.reason === 'diskFull';
        if (isKept) unfinishedRecording = activeRecording;
        throw error;
      });
      set({ levels: attachment.waveform ?? [] });
    }

    async function reset(): Promise<void> {
      const unsentAttachment = attachment;
      attachment = null;
      set(IDLE_STATE);
      await takeRecording()?.cancel();
      if (unsentAttachment) await services.media.discardStagedAttachment(unsentAttachment);
    }

    function stopRecording(stopReason: StopReason): void {
      void mutex.runExclusive(async () => {
        if (recording === null) return;
        if (isTooShort()) return reset();
        await finishRecording().catch(() => undefined);
        set(hasStoppedRecording() ? { phase: 'stopped', stopReason } : IDLE_STATE);
      });
    }

    return {
      ...IDLE_STATE,

      start: () => () => void get().discard(),

      startRecording: ({ isLocked }) =>
        mutex.runExclusive(async () => {
          if (get().phase !== 'idle') return;
          set({ phase: 'starting', isLocked });
          try {
            recording = await services.media.startRecording(handleLevel);
          } catch (error) {
            set(IDLE_STATE);
            throw error;
          }
          startedAt = services.clock.getTime();
          cancelLimitTimer = services.clock.schedule(MAX_VOICE_DURATION_MS, () =>
            stopRecording('limit'),
          );
          set({ phase: 'recording' });
        }),

      lock: () => set({ isLocked: true }),
      interrupt: () => stopRecording('interruption'),
      discard: () => mutex.runExclusive(reset),

      send: (replyToId) =>
        mutex.runExclusive(async () => {
          if (get().phase === 'idle') return 'nothingRecorded';
          if (isTooShort()) {
            await reset();
            return 'tooShort';
          }
          set({ phase: 'sending' });
          try {
            await finishRecording();
            if (attachment === null) throw new AttachmentError('empty');
            await services.media.sendStagedAttachments({
              contactId,
              attachments: [attachment],
              caption: null,
              replyToId,
            });
          } catch (error) {
            set(
              hasStoppedRecording() ? { phase: 'stopped', stopReason: 'sendFailure' } : IDLE_STATE,
            );
            throw error;
          }
          attachment = null;
          set(IDLE_STATE);
          return 'sent';
        }),
    };
  });
}
