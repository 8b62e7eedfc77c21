import { AttachmentError, type Attachment, type Recording } from '../../model/attachment';
import { MAX_VOICE_DURATION_MS, MAX_WAVEFORM_LENGTH } from '../../model/media';
import type { Platform } from '../../platform';
import { toAttachmentError } from './attachmentErrors';
import { createCleanFile } from './cleanFile';
import { createTemporaryPath, deleteTemporaryFile } from './temporaryFiles';

type RecordingPlatform = Pick<Platform, 'files' | 'recorder' | 'permissions'>;

/** Reduces levels from 0 to 1 to at most MAX_WAVEFORM_LENGTH peaks from 0 to 100. */
export function createWaveform(levels: number[]): number[] {
  const length = Math.min(levels.length, MAX_WAVEFORM_LENGTH);
  const getStartIndex = (barIndex: number): number =>
    Math.floor((barIndex * levels.length) / length);
  return Array.from({ length }, (_, barIndex) => {
    const peak = Math.max(0, ...levels.slice(getStartIndex(barIndex), getStartIndex(barIndex + 1)));
    return Math.round(100 * Math.min(peak, 1));
  });
}

async function finishRecording(
  { files }: RecordingPlatform,
  path: string,
  levels: number[],
  stopResult: Promise<{ durationMs: number }>,
): Promise<Attachment> {
  try {
    const { durationMs } = await stopResult;
    const file = await createCleanFile(files, 'voice', path);
    await deleteTemporaryFile(files, path);
    return {
      ...file,
      kind: 'voice',
      // The recorder continues briefly after it is stopped at the limit.
      durationMs: Math.min(Math.round(durationMs), MAX_VOICE_DURATION_MS),
      waveform: createWaveform(levels),
      fileName: null,
      width: null,
      height: null,
      thumbnail: null,
    };
  } catch (error) {
    // Android's recorder fails to stop when it has captured no audio.
    const attachmentError = toAttachmentError(error, 'empty');
    if (attachmentError.reason !== 'diskFull') await deleteTemporaryFile(files, path);
    throw attachmentError;
  }
}

export async function startRecording(
  platform: RecordingPlatform,
  onLevel: (level: number) => void,
): Promise<Recording> {
  const { files, recorder, permissions } = platform;
  if (!(await permissions.request('microphone'))) {
    throw new AttachmentError('permissionDenied');
  }
  const levels: number[] = [];
  const path = await createTemporaryPath(files, 'm4a');
  try {
    await recorder.start(path, (level) => {
      levels.push(level);
      onLevel(level);
    });
  } catch (error) {
    await deleteTemporaryFile(files, path);
    throw toAttachmentError(error, 'microphoneUnavailable');
  }
  let stopResult: Promise<{ durationMs: number }> | undefined;
  const stopRecorder = () => (stopResult ??= recorder.stop());
  return {
    stop: () => finishRecording(platform, path, levels, stopRecorder()),
    async cancel() {
      await stopRecorder().catch(() => undefined);
      await deleteTemporaryFile(files, path);
    },
  };
}
