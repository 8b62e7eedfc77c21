import type { MediaDescription, MediaKind } from './media';

export const MAX_PICKED_COUNT = 20;

/** A plaintext file that is ready to be encrypted: within the limits and without metadata. */
export interface Attachment extends Omit<MediaDescription, 'id' | 'fragmentCount' | 'albumId'> {
  kind: MediaKind;
  path: string;
  /** The picked image was animated, and this is its first frame. */
  isAnimationLost?: boolean;
}

export type PickableKind = Exclude<MediaKind, 'voice'>;

export type AttachmentFailure =
  /** The caller's AbortSignal fired. */
  | 'cancelled'
  | 'permissionDenied'
  | 'cameraUnavailable'
  | 'microphoneUnavailable'
  /** The file has 0 bytes, or the recording has no audio. */
  | 'empty'
  /** The file exceeds MAX_FILE_BYTES; an image or a video is measured after compression. */
  | 'tooLarge'
  /** The selection exceeds MAX_PICKED_COUNT. */
  | 'tooMany'
  /** The file cannot be read or decoded. */
  | 'unreadable'
  /** The file's metadata cannot be removed. */
  | 'cannotClean'
  | 'diskFull'
  /** A fragment or the file's hash failed verification. */
  | 'damaged'
  /** The message was deleted, has expired or is not downloaded yet. */
  | 'unavailable'
  /** The player rejected a verified file. */
  | 'unplayable';

export class AttachmentError extends Error {
  constructor(readonly reason: AttachmentFailure) {
    super(`Attachment operation failed: reason=${reason}`);
    this.name = 'AttachmentError';
  }
}

export function isPermissionDenied(error: unknown): boolean {
  return error instanceof AttachmentError && error.reason === 'permissionDenied';
}

/** `fraction` is from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface Recording<Result = Attachment> {
  /**
   * Resolves to the recording so far. The caller sends or discards it. After the failure `diskFull`
   * the audio is kept, until another `stop` or `cancel`.
   */
  stop(): Promise<Result>;
  cancel(): Promise<void>;
}

/** A verified plaintext copy of a message's media. */
export interface OpenedMedia {
  path: string;
  uri: string;
  /** Deletes the copy. Repeated calls have no effect. */
  close(): Promise<void>;
}
