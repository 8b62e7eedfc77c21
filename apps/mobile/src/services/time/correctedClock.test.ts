import { FakeClock } from '../../../test/fakes/fakeClock';
import { DAY_MS, HOUR_MS } from '../../model/timer';
import { CorrectedClock } from './correctedClock';

function createClocks() {
  const deviceClock = new FakeClock(0);
  return { deviceClock, clock: new CorrectedClock(deviceClock) };
}

describe('CorrectedClock', () => {
  it('ignores a wall-clock change in the foreground', () => {
    const { deviceClock, clock } = createClocks();
    clock.setForeground(true);

    deviceClock.shiftWallClock(DAY_MS);

    expect(clock.getTime()).toBe(0);
  });

  it('counts sleep that follows a backward change', () => {
    const { deviceClock, clock } = createClocks();
    clock.setForeground(true);
    deviceClock.shiftWallClock(-DAY_MS);
    clock.setForeground(false);

    deviceClock.shiftWallClock(HOUR_MS);

    expect(clock.getTime()).toBe(HOUR_MS);
  });

  it('does not move back by the latency of a response', () => {
    const { deviceClock, clock } = createClocks();
    deviceClock.advance(500);

    clock.correct(0);

    expect(clock.getTime()).toBe(500);
  });

  it('keeps a correction across a restart', () => {
    const { deviceClock, clock } = createClocks();
    clock.correct(-DAY_MS);
    const state = clock.getState();
    deviceClock.advance(HOUR_MS);

    const restartedClock = new CorrectedClock(deviceClock);
    restartedClock.restoreState(state);

    expect(restartedClock.getTime()).toBe(HOUR_MS - DAY_MS);
  });

  it('fires a timer that is longer than setTimeout allows on time', () => {
    const { deviceClock, clock } = createClocks();
    const callback = jest.fn();
    clock.schedule(30 * DAY_MS, callback);

    for (let day = 0; day < 29; day += 1) deviceClock.advance(DAY_MS);
    expect(callback).not.toHaveBeenCalled();
    deviceClock.advance(DAY_MS);
    expect(callback).toHaveBeenCalledTimes(1);
  });
});
