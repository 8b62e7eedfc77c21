/** Keeps the process running, and its network open, behind an ongoing notification. */
export interface ForegroundService {
  /** Can be repeated. In the background it rejects while the battery is optimized. */
  start(): Promise<void>;
  stop(): Promise<void>;
  isBatteryOptimized(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
}

/** How the app runs while it is not in the foreground. Wakes arrive through `PushGateway`. */
export interface BackgroundExecution {
  /** Null on iOS. */
  foregroundService: ForegroundService | null;
  /** False if the user has turned the app's background activity off in the system settings. */
  arePeriodicWakesAllowed(): Promise<boolean>;
}
