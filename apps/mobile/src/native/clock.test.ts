import { clock } from './clock';
import androidTimer from './specs/NativeTimerAndroid';

jest.mock('./specs/NativeTimerAndroid', () => ({ schedule: jest.fn(), cancel: jest.fn() }));

function scheduleTimer() {
  const callback = jest.fn();
  const cancelTimer = clock.schedule(30_000, callback);
  const [timerId, delayMs, fireNativeTimer] = androidTimer.schedule.mock.lastCall;
  return { callback, cancelTimer, timerId, delayMs, fireNativeTimer };
}

describe('the clock on Android', () => {
  it('fires through the native timer, which the background does not pause', () => {
    const { callback, delayMs, fireNativeTimer } = scheduleTimer();

    fireNativeTimer();

    expect(delayMs).toBe(30_000);
    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('cancels only its own native timer', () => {
    const first = scheduleTimer();
    const second = scheduleTimer();

    first.cancelTimer();

    expect(androidTimer.cancel).toHaveBeenCalledWith(first.timerId);
    expect(androidTimer.cancel).not.toHaveBeenCalledWith(second.timerId);
  });

  it('ignores a callback that was in flight when the timer was cancelled', () => {
    const { callback, cancelTimer, fireNativeTimer } = scheduleTimer();

    cancelTimer();
    fireNativeTimer();

    expect(callback).not.toHaveBeenCalled();
  });
});
