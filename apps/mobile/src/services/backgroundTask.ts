import { MINUTE_MS, SECOND_MS } from '../model/timer';
import type { AppStateMonitor, Clock, Unsubscribe } from '../platform';

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** Lets the UI render and handle input before the caller continues. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Never waits for a timer in the background, where there is no UI and Android pauses timers. */
export async function yieldToUi(appState: AppStateMonitor): Promise<void> {
  if (appState.getState() === 'background') return;
  let unsubscribe: Unsubscribe | undefined;
  const stateChange = new Promise((resolve) => {
    unsubscribe = appState.onChange(resolve);
  });
  await Promise.race([yieldToEventLoop(), stateChange]);
  unsubscribe?.();
}

/** Owns the timers and listeners of a group of services, so that they all stop together. */
export class TaskScope {
  private readonly cleanups = new Set<() => void>();
  private hasStopped = false;

  constructor(
    private readonly clock: Pick<Clock, 'schedule'>,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Work that the stop itself interrupted is not reported. */
  readonly reportError = (error: unknown): void => {
    if (!this.hasStopped) this.onError(error);
  };

  get isStopped(): boolean {
    return this.hasStopped;
  }

  addCleanup(cleanup: Unsubscribe): void {
    this.cleanups.add(cleanup);
  }

  /** The child stops with this scope, and can also stop before it. */
  createChild(): TaskScope {
    const child = new TaskScope(this.clock, this.reportError);
    const stopChild = () => child.stop();
    this.addCleanup(stopChild);
    child.addCleanup(() => this.cleanups.delete(stopChild));
    if (this.hasStopped) child.stop();
    return child;
  }

  /** Like Clock.schedule, but the timer is cancelled when the scope stops. */
  schedule(delayMs: number, callback: () => void): () => void {
    if (this.hasStopped) return () => undefined;
    const cancelTimer = this.clock.schedule(delayMs, () => {
      this.cleanups.delete(cancelTimer);
      callback();
    });
    this.cleanups.add(cancelTimer);
    return () => {
      this.cleanups.delete(cancelTimer);
      cancelTimer();
    };
  }

  stop(): void {
    this.hasStopped = true;
    this.cleanups.forEach((cleanup) => cleanup());
    this.cleanups.clear();
  }
}

/**
 * Runs `work` one call at a time. Requests during a run cause one more run, and a run that
 * rejects is retried with exponential backoff.
 */
export class BackgroundTask {
  private isRunning = false;
  /** The callers of `run` that wait for the next run. */
  private readonly waiters: ((hasSucceeded: boolean) => void)[] = [];
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private cancelTimer?: () => void;

  constructor(
    private readonly scope: TaskScope,
    private readonly work: () => Promise<void>,
  ) {}

  readonly request = (): void => {
    void this.run();
  };

  /** Replaces any earlier delayed request. Starting a run cancels it. */
  requestAfter(delayMs: number): void {
    this.cancelTimer?.();
    this.cancelTimer = this.scope.schedule(delayMs, this.request);
  }

  /** Resolves to whether the first run that started after this call succeeded. Never rejects. */
  run(): Promise<boolean> {
    if (!this.isRunning) {
      this.isRunning = true;
      void Promise.resolve().then(() => this.runWhileRequested());
    }
    return new Promise((resolve) => this.waiters.push(resolve));
  }

  private async runWhileRequested(): Promise<void> {
    while (this.waiters.length > 0) {
      const waiters = this.waiters.splice(0);
      const hasSucceeded = !this.scope.isStopped && (await this.runOnce());
      waiters.forEach((resolve) => resolve(hasSucceeded));
    }
    this.isRunning = false;
  }

  private async runOnce(): Promise<boolean> {
    this.cancelTimer?.();
    try {
      await this.work();
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      return true;
    } catch (error) {
      this.scope.reportError(error);
      this.requestAfter(this.retryDelayMs);
      this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
      return false;
    }
  }
}
