import '../../test/native/mocks/nativeModules';
import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { startPeriodicWakes } from './periodicWakes';

function startInBackground(operatingSystem) {
  Platform.OS = operatingSystem;
  AppState.currentState = 'background';
  const onWake = jest.fn(async () => {});
  startPeriodicWakes(onWake);
  const [runHeadlessTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  const [, reportAppState] = AppState.addEventListener.mock.lastCall;
  return { onWake, runHeadlessTask, reportAppState };
}

describe('periodic wakes', () => {
  it('are scheduled on Android once the app is opened', () => {
    startInBackground('android').reportAppState('active');

    expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
  });

  it('are not rescheduled by a headless start on Android, which would end its wake', () => {
    startInBackground('android');

    expect(BackgroundFetch.configure).not.toHaveBeenCalled();
  });

  it('are listened to by a background start on iOS', () => {
    const { onWake } = startInBackground('ios');
    const [, onEvent] = BackgroundFetch.configure.mock.lastCall;

    onEvent('task');

    expect(onWake).toHaveBeenCalledTimes(1);
  });

  it('finish the task only after the app has handled the wake', async () => {
    const { onWake, runHeadlessTask } = startInBackground('android');
    let finishWake;
    onWake.mockReturnValue(new Promise((resolve) => (finishWake = resolve)));

    const task = runHeadlessTask({ taskId: 'task', timeout: false });
    expect(BackgroundFetch.finish).not.toHaveBeenCalled();
    finishWake();
    await task;

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
  });

  it('finish a task that has timed out, without another wake', async () => {
    const { onWake, runHeadlessTask } = startInBackground('android');

    await runHeadlessTask({ taskId: 'task', timeout: true });

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
    expect(onWake).not.toHaveBeenCalled();
  });
});
