export interface Clock {
  /** Wall-clock milliseconds since the epoch. The user can change this clock. */
  getTime(): number;
  /** Milliseconds from an arbitrary origin. Never decreases while the process runs. */
  getMonotonicTime(): number;
  /** Calls `callback` once after `delayMs` and returns a function that cancels the timer. */
  schedule(delayMs: number, callback: () => void): () => void;
}
