import { waitForNextTask } from '../waitUntil';

/**
 * One-way delays, counted in event-loop tasks because the tests' clocks advance only explicitly.
 * The app's local work takes about one task, so it finishes before a packet arrives, as on a phone.
 */
export interface Latency {
  httpTaskCount: number;
  socketTaskCount: number;
}

export const DEFAULT_LATENCY: Latency = { httpTaskCount: 2, socketTaskCount: 2 };
export const NO_LATENCY: Latency = { httpTaskCount: 0, socketTaskCount: 0 };

/** Delays packets. Those with equal delays arrive in the order in which they were sent. */
export class DelayQueue {
  inFlightCount = 0;

  async delay(taskCount: number): Promise<void> {
    this.inFlightCount += 1;
    for (let index = 0; index < taskCount; index += 1) await waitForNextTask();
    this.inFlightCount -= 1;
  }
}
