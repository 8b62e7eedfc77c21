import { Buffer } from 'node:buffer';
import { FakePermissions } from '../../../test/fakes/deviceFakes';
import { InMemoryFileSystem } from '../../../test/fakes/inMemoryFileSystem';
import { FakeAudioRecorder } from '../../../test/fakes/mediaFakes';
import { MAX_VOICE_DURATION_MS, MAX_WAVEFORM_LENGTH } from '../../model/media';
import { createWaveform, startRecording } from './recording';

let platform;

beforeEach(() => {
  const files = new InMemoryFileSystem();
  platform = { files, recorder: new FakeAudioRecorder(files), permissions: new FakePermissions() };
});

describe('startRecording', () => {
  it('reports a denied microphone', async () => {
    platform.permissions.denied.add('microphone');
    const starting = startRecording(platform, jest.fn());
    await expect(starting).rejects.toMatchObject({ reason: 'permissionDenied' });
  });

  it('reports a microphone that cannot start', async () => {
    jest.spyOn(platform.recorder, 'start').mockRejectedValue(new Error());
    const starting = startRecording(platform, jest.fn());
    await expect(starting).rejects.toMatchObject({ reason: 'microphoneUnavailable' });
  });

  it('leaves one file, without metadata', async () => {
    const { path } = await (await startRecording(platform, jest.fn())).stop();
    expect(platform.files.listFiles()).toEqual([path]);
    expect(Buffer.from(await platform.files.readFile(path)).includes('Secret')).toBe(false);
  });

  it('turns the input levels into the waveform', async () => {
    const recording = await startRecording(platform, jest.fn());
    [0, 0.5, 1].forEach((level) => platform.recorder.emitLevel(level));
    expect((await recording.stop()).waveform).toEqual([0, 50, 100]);
  });

  it('limits the reported duration', async () => {
    platform.recorder.durationMs = MAX_VOICE_DURATION_MS + 80;
    const attachment = await (await startRecording(platform, jest.fn())).stop();
    expect(attachment.durationMs).toBe(MAX_VOICE_DURATION_MS);
  });

  it('stops and deletes a cancelled recording', async () => {
    await (await startRecording(platform, jest.fn())).cancel();
    expect(platform.recorder.isRecording).toBe(false);
    expect(platform.files.listFiles()).toEqual([]);
  });
});

describe('createWaveform', () => {
  it('keeps a short peak in a long recording', () => {
    const levels = Array(3000).fill(0).with(2999, 1);
    expect(createWaveform(levels)).toEqual(Array(MAX_WAVEFORM_LENGTH).fill(0).with(-1, 100));
  });
});
