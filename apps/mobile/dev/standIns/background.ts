import { describeNotification } from '../../src/i18n/systemText';
import { WAKE_INTERVAL_MS } from '../../src/model/delivery';
import type { BackgroundExecution, Clock, ForegroundService } from '../../src/platform';
import type { DeviceStore } from '../deviceState';

function createForegroundService(store: DeviceStore): ForegroundService {
  return {
    async start() {
      const { appState, isBatteryOptimized, ongoingNotification } = store.getState();
      if (appState === 'background' && isBatteryOptimized && ongoingNotification === null) {
        throw new Error('ForegroundServiceStartNotAllowedException');
      }
      store.setState({ ongoingNotification: describeNotification('foregroundService').title });
    },
    async stop() {
      store.setState({ ongoingNotification: null });
    },
    isBatteryOptimized: async () => store.getState().isBatteryOptimized,
    async openBatterySettings() {
      store.setState({ systemEvent: { kind: 'settings', text: 'Battery optimization' } });
    },
  };
}

export function createBackground(store: DeviceStore): BackgroundExecution {
  const isAndroid = store.getState().operatingSystem === 'android';
  return {
    foregroundService: isAndroid ? createForegroundService(store) : null,
    arePeriodicWakesAllowed: async () => store.getState().arePeriodicWakesAllowed,
  };
}

export function startPeriodicWakes(
  store: DeviceStore,
  clock: Clock,
  onWake: () => Promise<void>,
): void {
  clock.schedule(WAKE_INTERVAL_MS, () => {
    startPeriodicWakes(store, clock, onWake);
    const { appState, arePeriodicWakesAllowed } = store.getState();
    if (appState === 'background' && arePeriodicWakesAllowed) void onWake();
  });
}
