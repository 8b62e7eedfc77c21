/** Keeps the process running, and its network open, behind an ongoing notification. */
export interface ForegroundService {
  /**
   * A repeated call updates the notification to the active language. In the background, the first
   * call rejects while the battery is optimized.
   */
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
