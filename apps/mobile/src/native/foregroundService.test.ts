import '../../test/native/mocks/nativeModules';
import notifee from '@notifee/react-native';
import { waitForNextTask } from '../../test/waitUntil';
import { createForegroundService } from './foregroundService';

/** android.content.pm.ServiceInfo.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING */
const REMOTE_MESSAGING = 512;

async function startService() {
  const service = createForegroundService();
  const [runTask] = notifee.registerForegroundService.mock.lastCall;
  await service.start();
  return { service, runTask };
}

describe('foreground service', () => {
  it('starts with the type that the manifest declares', async () => {
    await startService();

    expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [REMOTE_MESSAGING],
    });
  });

  it('keeps its headless task running until it is stopped', async () => {
    const { service, runTask } = await startService();
    const onTaskEnd = jest.fn();
    const task = runTask().then(onTaskEnd);
    await waitForNextTask();
    expect(onTaskEnd).not.toHaveBeenCalled();

    await service.stop();
    await task;

    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  it('ends a headless task that begins after the stop', async () => {
    const { service, runTask } = await startService();

    await service.stop();

    await expect(runTask()).resolves.toBeUndefined();
  });
});
