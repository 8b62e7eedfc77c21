import { Buffer } from 'node:buffer';
import crypto from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createNativeMediaCipher } from '../../src/crypto/mediaCipher';
import type {
  AudioPlayer,
  AudioRecorder,
  EncodedFile,
  FileSystem,
  FragmentBodyCodec,
  ImageOptions,
  MediaCompressor,
  MediaPicker,
  PickedFile,
  PickResult,
  PlaybackListener,
} from '../../src/platform';

export function readMediaFixture(name: string): Uint8Array {
  return new Uint8Array(readFileSync(join(__dirname, '../fixtures/media', name)));
}

/** Writes a file where a picker or codec would, and returns its path. */
export async function writeTemporaryFile(files: FileSystem, bytes: Uint8Array): Promise<string> {
  const path = `${files.temporaryDirectory}/${crypto.randomUUID()}`;
  await files.createDirectory(files.temporaryDirectory);
  await files.writeFile(path, bytes);
  return path;
}

export interface SelectedFile extends Partial<Omit<PickedFile, 'path'>> {
  bytes: Uint8Array;
}

class FakeMediaPicker implements MediaPicker {
  result: PickResult = { outcome: 'cancelled' };

  constructor(private readonly files: FileSystem) {}

  /** Makes the next pick return these files. */
  async selectFiles(selections: SelectedFile[]) {
    const items: PickedFile[] = [];
    for (const { bytes, kind = 'document', fileName = null, mime = null } of selections) {
      items.push({ kind, path: await writeTemporaryFile(this.files, bytes), fileName, mime });
    }
    this.result = { outcome: 'picked', items };
  }

  pick = async () => this.result;
}

const PNG_FIRST_BYTE = 0x89;
const JPEG_FIRST_BYTE = 0xff;

/** By default the worst case for privacy: the output has the input's metadata. */
class FakeMediaCompressor implements MediaCompressor {
  sourceSize = { width: 48, height: 64 };

  transform = (bytes: Uint8Array, format?: ImageOptions['format']): Uint8Array => {
    if (format === 'png' && bytes[0] !== PNG_FIRST_BYTE) return readMediaFixture('gps.png');
    if (format === 'jpeg' && bytes[0] !== JPEG_FIRST_BYTE) {
      return readMediaFixture('gps-png-reencoded.jpg');
    }
    return bytes;
  };

  constructor(private readonly files: FileSystem) {}

  async compressImage(path: string, options: ImageOptions): Promise<EncodedFile> {
    const bytes = this.transform(await this.files.readFile(path), options.format);
    return { ...(await this.writeOutput(bytes)), ...options.getOutputSize(this.sourceSize) };
  }

  async compressVideo(path: string) {
    const output = await this.writeOutput(this.transform(await this.files.readFile(path)));
    return { ...output, durationMs: 1000 };
  }

  extractVideoFrame(): Promise<EncodedFile> {
    return this.writeOutput(readMediaFixture('progressive.jpg'));
  }

  private async writeOutput(bytes: Uint8Array): Promise<EncodedFile> {
    return { path: await writeTemporaryFile(this.files, bytes), ...this.sourceSize };
  }
}

export class FakeAudioRecorder implements AudioRecorder {
  durationMs = 1000;
  isRecording = false;
  emitLevel: (level: number) => void = () => undefined;

  constructor(private readonly files: FileSystem) {}

  async start(path: string, onLevel: (level: number) => void) {
    await this.files.writeFile(path, readMediaFixture('voice.m4a'));
    this.emitLevel = onLevel;
    this.isRecording = true;
  }

  async stop() {
    this.isRecording = false;
    return { durationMs: this.durationMs };
  }
}

class FakeAudioPlayer implements AudioPlayer {
  state: 'stopped' | 'playing' | 'paused' = 'stopped';
  listener: PlaybackListener | null = null;
  positionMs = 0;
  rate = 1;

  async start(_path: string, listener: PlaybackListener) {
    this.listener = listener;
    this.positionMs = 0;
    this.state = 'playing';
  }

  async pause() {
    this.state = 'paused';
  }

  async resume() {
    this.state = 'playing';
  }

  async seek(positionMs: number) {
    this.positionMs = positionMs;
  }

  async setRate(rate: number) {
    this.rate = rate;
  }

  async stop() {
    this.state = 'stopped';
  }
}

export function createMediaFakes(files: FileSystem) {
  const fragmentBodyCodec: FragmentBodyCodec = {
    createRequestBody: async (path) => Buffer.from(await files.readFile(path)),
    responseType: 'arraybuffer',
    readResponseBody: async (data) => new Uint8Array(data as ArrayBuffer),
  };
  return {
    mediaCipher: createNativeMediaCipher(crypto),
    fragmentBodyCodec,
    picker: new FakeMediaPicker(files),
    compressor: new FakeMediaCompressor(files),
    recorder: new FakeAudioRecorder(files),
    audioPlayer: new FakeAudioPlayer(),
  };
}
