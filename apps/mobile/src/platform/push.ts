import type { Unsubscribe } from './device';

/** The push service that a publisher connects. A wake carries no content. */
export interface PushGateway {
  /** Subscribes this device to wakes for `token`, a random value that the relay also stores. */
  register(token: string): Promise<'registered' | 'unavailable'>;
  /** The gateway keeps the process running until the promise of `handler` settles. */
  onWake(handler: () => Promise<void>): Unsubscribe;
}

/** The app's only notification, "New message". */
export interface Notifier {
  showNewMessage(): Promise<void>;
  cancelAll(): Promise<void>;
}
