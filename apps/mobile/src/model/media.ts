import { MINUTE_MS } from './timer';

export const FRAGMENT_BYTES = 1024 * 1024;
export const MAX_FRAGMENT_COUNT = 100;
export const MAX_FILE_BYTES = MAX_FRAGMENT_COUNT * FRAGMENT_BYTES;
export const MAX_VOICE_DURATION_MS = 5 * MINUTE_MS;

/** A caption and a thumbnail share one envelope, whose ciphertext is limited to 64 KiB. */
export const MAX_CAPTION_LENGTH = 2000;
export const MAX_THUMBNAIL_BYTES = 30 * 1024;
export const MAX_WAVEFORM_LENGTH = 64;

export const MEDIA_KINDS = ['voice', 'image', 'video', 'document'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export type MediaState = 'uploading' | 'uploaded' | 'downloading' | 'ready';

/** Why a transfer stopped. `missing`: the relay no longer has the fragments. */
export type TransferError = 'network' | 'quota' | 'diskFull' | 'missing' | 'damaged' | 'cancelled';

/** A transfer's delay from the relay's Retry-After header. */
export interface TransferPause {
  reason: 'rateLimited' | 'unavailable';
  endsAt: number;
}

/** The fields of a file that both devices store and can display. */
export interface MediaDescription {
  /** Local to this device, which chooses a new one for an incoming file. */
  id: string;
  mime: string;
  sizeBytes: number;
  fragmentCount: number;
  /** Documents only. */
  fileName: string | null;
  durationMs: number | null;
  width: number | null;
  height: number | null;
  /** Voice only: integer levels from 0 to 100. */
  waveform: number[] | null;
  /** A base64 JPEG. Null with the `afterRead` timer. */
  thumbnail: string | null;
  /** Shared by the photos and videos that were sent together. */
  albumId: string | null;
}

export interface MediaSecrets {
  /** The sender's ID for the file. The relay, the peer and the cipher know only this one. */
  relayId: string;
  fileKey: Uint8Array;
  nonceBase: Uint8Array;
  sha256: string;
}

export interface Media extends MediaDescription {
  state: MediaState;
  /** Every fragment below this index has been transferred. */
  nextFragmentIndex: number;
  transferError: TransferError | null;
  pause: TransferPause | null;
}
