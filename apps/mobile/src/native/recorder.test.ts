import '../../test/native/mocks/nativeModules';
import { createSound } from 'react-native-nitro-sound';
import { createRecorder } from './recorder';

async function startRecorder() {
  const recorder = createRecorder();
  const onLevel = jest.fn();
  await recorder.start('/voice.m4a', onLevel);
  const [reportProgress] = createSound().addRecordBackListener.mock.lastCall;
  return { recorder, onLevel, reportProgress };
}

describe('recorder', () => {
  it.each([
    [-160, 0],
    [-30, 0.5],
    [3, 1],
  ])('maps %i dB to level %d', async (decibels, expectedLevel) => {
    const { onLevel, reportProgress } = await startRecorder();

    reportProgress({ currentPosition: 100, currentMetering: decibels });

    expect(onLevel).toHaveBeenCalledWith(expectedLevel);
  });

  it('reports the last position as the duration', async () => {
    const { recorder, reportProgress } = await startRecorder();

    reportProgress({ currentPosition: 1234.4 });

    expect(await recorder.stop()).toEqual({ durationMs: 1234 });
  });

  it("does not carry a recording's duration over to the next", async () => {
    const { recorder, onLevel, reportProgress } = await startRecorder();
    reportProgress({ currentPosition: 5000 });
    await recorder.stop();

    await recorder.start('/next.m4a', onLevel);

    expect(await recorder.stop()).toEqual({ durationMs: 0 });
  });
});
