import { Platform } from 'react-native';
import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';
import { WAKE_INTERVAL_MS } from '../model/delivery';
import { MINUTE_MS } from '../model/timer';
import { appState } from './appState';

/** It requires no network, because an offline wake still deletes expired data. */
const CONFIG: BackgroundFetchConfig = {
  minimumFetchInterval: WAKE_INTERVAL_MS / MINUTE_MS,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** Has the system call `onWake` periodically. Must run at each start of the process. */
export function startPeriodicWakes(onWake: () => Promise<void>): void {
  const finishTask = (taskId: string): void => BackgroundFetch.finish(taskId);
  const runTask = (taskId: string): Promise<void> => onWake().finally(() => finishTask(taskId));

  function scheduleWakes(): void {
    // iOS rejects while Background App Refresh is off, which Settings reports.
    BackgroundFetch.configure(CONFIG, (taskId) => void runTask(taskId), finishTask).catch(() => {});
  }

  // Android uses this task while no activity exists, and the callbacks of `configure` otherwise.
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );

  // iOS holds a wake until `configure` is called. On Android, that call ends the running wake.
  if (Platform.OS === 'ios' || appState.getState() === 'active') scheduleWakes();
  appState.onChange((state) => {
    if (state === 'active') scheduleWakes();
  });
}

export async function arePeriodicWakesAllowed(): Promise<boolean> {
  return (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE;
}
