import type { AppStateMonitor, BackgroundExecution, ForegroundService } from '../../src/platform';

class FakeForegroundService implements ForegroundService {
  isRunning = false;
  hasBatteryExemption = false;

  constructor(private readonly appState: AppStateMonitor) {}

  isBatteryOptimized = async () => !this.hasBatteryExemption;

  async start(): Promise<void> {
    const isInBackground = this.appState.getState() === 'background';
    if (isInBackground && !this.isRunning && !this.hasBatteryExemption) {
      throw new Error('ForegroundServiceStartNotAllowedException');
    }
    this.isRunning = true;
  }

  async stop(): Promise<void> {
    this.isRunning = false;
  }

  async openBatterySettings(): Promise<void> {}
}

/** Android's. Set `foregroundService` to null for iOS. */
export class FakeBackground implements BackgroundExecution {
  foregroundService: FakeForegroundService | null;
  allowsWakes = true;

  constructor(appState: AppStateMonitor) {
    this.foregroundService = new FakeForegroundService(appState);
  }

  arePeriodicWakesAllowed = async () => this.allowsWakes;
}
