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
  MediaCompressor,
  MediaPicker,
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

class FakeMediaPicker implements MediaPicker {
  result: PickResult = { outcome: 'cancelled' };

  constructor(private readonly files: FileSystem) {}

  /** Makes the next pick return a file with `bytes`. */
  async selectFile(bytes: Uint8Array, fileName: string | null = null, mime: string | null = null) {
    const path = await writeTemporaryFile(this.files, bytes);
    this.result = { outcome: 'picked', file: { path, fileName, mime } };
  }

  pickImage = async () => this.result;
  pickVideo = async () => this.result;
  pickDocument = async () => this.result;
}

/** By default the worst case for privacy: the output is the input, with all its metadata. */
class FakeMediaCompressor implements MediaCompressor {
  transform = (bytes: Uint8Array): Uint8Array => bytes;

  constructor(private readonly files: FileSystem) {}

  async compressImage(path: string): Promise<EncodedFile> {
    return this.writeOutput(this.transform(await this.files.readFile(path)));
  }

  async compressVideo(path: string) {
    const output = await this.writeOutput(this.transform(await this.files.readFile(path)));
    return { ...output, durationMs: 1000 };
  }

  extractVideoFrame(): Promise<EncodedFile> {
    return this.writeOutput(readMediaFixture('progressive.jpg'));
  }

  private async writeOutput(bytes: Uint8Array): Promise<EncodedFile> {
    return { path: await writeTemporaryFile(this.files, bytes), width: 48, height: 64 };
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
