import notifee, { AndroidForegroundServiceType, AndroidVisibility } from '@notifee/react-native';
import { describeNotification } from '../i18n/systemText';
import type { ForegroundService } from '../platform';
import { createChannel } from './notificationChannels';

export function createForegroundService(): ForegroundService {
  let isStarted = false;
  let finishTask: (() => void) | undefined;

  // The service runs until this headless task ends. Notifee can begin the task after `stop`.
  notifee.registerForegroundService(async () => {
    if (isStarted) await new Promise<void>((resolve) => (finishTask = resolve));
  });

  return {
    async start() {
      isStarted = true;
      const channelId = await createChannel('connection');
      await notifee.displayNotification({
        id: 'connection',
        ...describeNotification('foregroundService'),
        android: {
          channelId,
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
          ],
          ongoing: true,
          autoCancel: false,
          visibility: AndroidVisibility.SECRET,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
      });
    },

    async stop() {
      if (!isStarted) return;
      isStarted = false;
      finishTask?.();
      await notifee.stopForegroundService();
    },

    isBatteryOptimized: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
}
