import { readSetting, writeSetting } from '../../db/settingsRepository';
import {
  DEFAULT_DELIVERY_MODE,
  type DeliveryMode,
  type DeliveryRestriction,
} from '../../model/delivery';
import { BackgroundTask } from '../backgroundTask';
import type { ConnectionManager } from '../connection/connectionManager';
import type { ServiceContext } from '../context';
import type { AppLock } from '../identity/appLock';

export interface DeliveryService {
  /** The modes that this phone supports. */
  modes: DeliveryMode[];
  getMode(): DeliveryMode;
  /** False until the user has answered the one-time question. */
  hasChosenMode(): boolean;
  /** A mode that notifies also requests the notification permission. */
  chooseMode(mode: DeliveryMode): Promise<void>;
  /** Reads the system settings, whichever mode they affect. */
  listRestrictions(): Promise<DeliveryRestriction[]>;
  /** Shows the system's prompt or settings page for `restriction`. The user decides there. */
  requestRestrictionRemoval(restriction: DeliveryRestriction): Promise<void>;
  /**
   * Starts or stops the foreground service to match the mode. Never rejects. Runtime stops it when
   * the phase is no longer `ready`.
   */
  updateForegroundService(): Promise<void>;
}

export async function createDeliveryService(
  context: Pick<ServiceContext, 'database' | 'events' | 'platform' | 'scope'>,
  connection: Pick<ConnectionManager, 'holdOpen'>,
  appLock: Pick<AppLock, 'runSystemPrompt'>,
): Promise<DeliveryService> {
  const { database, events, platform, scope } = context;
  const { background, notifier, permissions } = platform;
  const { foregroundService } = background;

  let chosenMode = await database.read((reader) => readSetting(reader, 'deliveryMode'));
  /** Set while the foreground service runs. */
  let releaseSocket: (() => void) | null = null;

  const serviceTask = new BackgroundTask(scope, async () => {
    if (foregroundService === null) return;
    if (chosenMode !== 'instant') {
      releaseSocket?.();
      releaseSocket = null;
      return foregroundService.stop();
    }
    try {
      await foregroundService.start();
      releaseSocket ??= connection.holdOpen();
    } catch (error) {
      // Android refuses in the background. The next wake or return to the app tries again.
      scope.reportError(error);
    }
  });

  function requestNotifications(): Promise<boolean> {
    return appLock.runSystemPrompt(() => permissions.request('notifications'));
  }

  scope.addCleanup(
    platform.appState.onChange((state) => {
      if (state === 'active') serviceTask.request();
    }),
  );

  return {
    modes: foregroundService ? ['instant', 'periodic', 'whenOpen'] : ['periodic', 'whenOpen'],
    getMode: () => chosenMode ?? DEFAULT_DELIVERY_MODE,
    hasChosenMode: () => chosenMode !== null,
    async updateForegroundService() {
      await serviceTask.run();
    },

    async chooseMode(mode) {
      await database.write((transaction) => writeSetting(transaction, 'deliveryMode', mode));
      chosenMode = mode;
      events.emit('deliveryModeChanged', mode);
      // Before the prompt, which Android counts as leaving the app.
      await serviceTask.run();
      if (mode !== 'whenOpen') await requestNotifications();
    },

    async listRestrictions() {
      const restrictions: DeliveryRestriction[] = [];
      if (!(await notifier.isAllowed())) restrictions.push('notificationsDenied');
      if (!(await background.arePeriodicWakesAllowed())) restrictions.push('wakesDenied');
      if (await foregroundService?.isBatteryOptimized()) restrictions.push('batteryOptimized');
      return restrictions;
    },

    async requestRestrictionRemoval(restriction) {
      if (restriction === 'batteryOptimized') return foregroundService?.openBatterySettings();
      if (restriction === 'notificationsDenied') {
        // iOS lists an app's notifications in its settings only after the app has asked.
        await requestNotifications();
        if (await notifier.isAllowed()) return;
      }
      await permissions.openSystemSettings();
    },
  };
}
