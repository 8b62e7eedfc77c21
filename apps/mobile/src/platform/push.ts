import type { Unsubscribe } from './device';

/** Wakes come from the system's schedule, and from a push service if a publisher connects one. */
export interface PushGateway {
  /**
   * Subscribes this phone to wakes for `token`, a random value that the relay also stores. Each
   * identity has its own, so a call adds a token and replaces none.
   */
  register(token: string): Promise<'registered' | 'unavailable'>;
  /** A wake has no content. The process keeps running until the promise of `handler` settles. */
  onWake(handler: () => Promise<void>): Unsubscribe;
}

/** The "New message" notification. */
export interface Notifier {
  /** False if the system would not show it. Never prompts. */
  isAllowed(): Promise<boolean>;
  /** Android removes it after `timeoutMs`, even if the app is not running. iOS has no timeout. */
  showNewMessage(timeoutMs: number): Promise<void>;
  /** Replaces "New message", and is replaced by it. */
  showDiskFull(): Promise<void>;
  cancelAll(): Promise<void>;
  /** Gives Android's notification channels their names in the active language. */
  renameChannels(): Promise<void>;
}
