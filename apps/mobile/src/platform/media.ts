import type { PickableKind } from '../model/attachment';
import type { Size } from '../model/image';

export interface AeadParameters {
  key: Uint8Array;
  /** 24 bytes. */
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

export interface Sha256Hasher {
  update(bytes: Uint8Array): void;
  digestHex(): string;
}

/** XChaCha20-Poly1305 and SHA-256 for bulk data. */
export interface MediaCipher {
  encrypt(parameters: AeadParameters, plaintext: Uint8Array): Uint8Array;
  /** Throws if authentication fails. */
  decrypt(parameters: AeadParameters, ciphertext: Uint8Array): Uint8Array;
  createSha256(): Sha256Hasher;
}

/** Converts fragments to and from HTTP bodies without base64 work in JavaScript. */
export interface FragmentBodyCodec {
  /** Returns the axios `data` that uploads the file at `path`, untransformed. */
  createRequestBody(path: string): Promise<unknown>;
  responseType: 'blob' | 'arraybuffer';
  readResponseBody(data: unknown): Promise<Uint8Array>;
}

/** A private plaintext copy, which the caller deletes. */
export interface PickedFile {
  kind: PickableKind;
  path: string;
  mime: string | null;
  fileName: string | null;
}

/** A picker that knows the size beforehand can refuse a file without copying it. */
export interface RefusedFile extends Pick<PickedFile, 'kind' | 'fileName'> {
  failure: 'empty' | 'tooLarge' | 'unreadable';
}

export type PickedItem = PickedFile | RefusedFile;

export type PickResult =
  | { outcome: 'picked'; items: PickedItem[] }
  | { outcome: 'cancelled' | 'permissionDenied' | 'cameraUnavailable' | 'unreadable' | 'tooMany' };

/** `library` offers photos and videos. It and `documents` allow several items. */
export type PickSource = 'library' | 'documents' | 'photoCamera' | 'videoCamera';

export interface MediaPicker {
  pick(source: PickSource): Promise<PickResult>;
}

/** A new plaintext file, which the caller deletes. Dimensions are as displayed. */
export interface EncodedFile {
  path: string;
  width: number;
  height: number;
}

export interface ImageOptions {
  format: 'jpeg' | 'png';
  /** From 0 to 1. */
  quality: number;
  /** The upright source is scaled to cover this size, and cropped at its right or bottom edge. */
  getOutputSize(source: Size): Size;
}

/** Output can still contain metadata. Each method rejects if it cannot decode its input. */
export interface MediaCompressor {
  /** Writes the first frame on white, with the EXIF orientation applied to its pixels. */
  compressImage(path: string, options: ImageOptions): Promise<EncodedFile>;
  /** Writes an MP4 or QuickTime file. */
  compressVideo(
    path: string,
    options: { signal: AbortSignal; onProgress: (fraction: number) => void },
  ): Promise<EncodedFile & { durationMs: number }>;
  /** Writes the first frame. */
  extractVideoFrame(path: string, options: ImageOptions): Promise<EncodedFile>;
}

export interface AudioRecorder {
  /** Records mono audio in an MP4 container. `level` is from 0 to 1, about every 100 ms. */
  start(path: string, onLevel: (level: number) => void): Promise<void>;
  /** Resolves when the file is complete. */
  stop(): Promise<{ durationMs: number }>;
}

export interface PlaybackListener {
  onProgress(positionMs: number): void;
  onEnd(): void;
}

/** Plays one file at a time. */
export interface AudioPlayer {
  /** Rejects if the file cannot be played. */
  start(path: string, listener: PlaybackListener): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  seek(positionMs: number): Promise<void>;
  setRate(rate: number): Promise<void>;
  stop(): Promise<void>;
}
