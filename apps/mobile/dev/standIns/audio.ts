import type { AudioPlayer, AudioRecorder } from '../../src/platform';
import type { IndexedDbFileSystem } from './indexedDbFileSystem';

const LEVEL_INTERVAL_MS = 100;
const AUDIO_BITS_PER_SECOND = 32_000;

/** Reports the peak amplitude of `stream` and returns a function that stops the meter. */
function startLevelMeter(stream: MediaStream, onLevel: (level: number) => void): () => void {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);

  const intervalId = window.setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    onLevel(Math.min(1, Math.sqrt(Math.max(...samples.map(Math.abs)))));
  }, LEVEL_INTERVAL_MS);

  return () => {
    window.clearInterval(intervalId);
    void context.close();
  };
}

export function createAudioRecorder(files: IndexedDbFileSystem): AudioRecorder {
  let finishRecording: AudioRecorder['stop'] | null = null;

  return {
    async start(path, onLevel) {
      await files.writeBlob(path, new Blob());
      const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
      const recorder = new MediaRecorder(stream, {
        mimeType: 'audio/mp4',
        audioBitsPerSecond: AUDIO_BITS_PER_SECOND,
      });
      const recording = new Promise<Blob>((resolve) => {
        recorder.ondataavailable = (event) => resolve(event.data);
      });
      const stopLevelMeter = startLevelMeter(stream, onLevel);
      recorder.start();
      const startedAt = performance.now();

      finishRecording = async () => {
        const durationMs = Math.round(performance.now() - startedAt);
        recorder.stop();
        stopLevelMeter();
        stream.getTracks().forEach((track) => track.stop());
        await files.storeBlob(path, await recording);
        return { durationMs };
      };
    },

    async stop() {
      const finish = finishRecording;
      if (finish === null) {
        throw new Error('stop() requires a recording in progress');
      }
      finishRecording = null;
      return finish();
    },
  };
}

export function createAudioPlayer(files: IndexedDbFileSystem): AudioPlayer {
  const audio = new Audio();

  return {
    async start(path, listener) {
      audio.src = await files.getFileUri(path);
      audio.ontimeupdate = () => listener.onProgress(audio.currentTime * 1000);
      audio.onended = () => listener.onEnd();
      await audio.play();
    },
    pause: async () => audio.pause(),
    resume: () => audio.play(),
    async seek(positionMs) {
      audio.currentTime = positionMs / 1000;
    },
    async setRate(rate) {
      audio.playbackRate = rate;
    },
    async stop() {
      audio.ontimeupdate = null;
      audio.onended = null;
      audio.removeAttribute('src');
      audio.load();
    },
  };
}
