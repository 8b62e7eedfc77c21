import { FakeAppState } from '../../test/fakes/deviceFakes';
import { FakeClock } from '../../test/fakes/fakeClock';
import { BackgroundTask, TaskScope, yieldToEventLoop, yieldToUi } from './backgroundTask';

function createTask(work) {
  const clock = new FakeClock();
  const scope = new TaskScope(clock, () => undefined);
  return { clock, scope, task: new BackgroundTask(scope, work) };
}

describe('BackgroundTask', () => {
  it('merges the requests made during a run into one more run', async () => {
    const work = jest.fn(async () => undefined);
    const { task } = createTask(work);
    work.mockImplementationOnce(async () => {
      task.request();
      task.request();
    });

    await task.run();

    expect(work).toHaveBeenCalledTimes(2);
  });

  it('retries a failure with exponential backoff', async () => {
    const runTimes = [];
    const { clock, task } = createTask(async () => {
      runTimes.push(clock.getMonotonicTime());
      throw new Error('Failure');
    });

    await task.run();
    for (let second = 0; second < 8; second += 1) {
      clock.advance(1000);
      await yieldToEventLoop();
    }

    expect(runTimes).toEqual([0, 1000, 3000, 7000]);
  });

  it('does not run after its scope has stopped', async () => {
    const work = jest.fn(async () => undefined);
    const { scope, task } = createTask(work);

    scope.stop();
    await task.run();

    expect(work).not.toHaveBeenCalled();
  });
});

describe('yieldToUi', () => {
  afterEach(() => jest.useRealTimers());

  it('resolves when the app leaves the foreground and timers are paused', async () => {
    jest.useFakeTimers();
    const appState = new FakeAppState();

    const pendingYield = yieldToUi(appState);
    appState.setState('background');

    await expect(pendingYield).resolves.toBeUndefined();
  });
});
