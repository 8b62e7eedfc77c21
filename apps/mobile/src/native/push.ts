import type { PushGateway } from '../platform';

const wakeHandlers = new Set<() => Promise<void>>();

/** Resolves when the app has handled the wake. Every source of wakes calls this. */
export async function dispatchWake(): Promise<void> {
  await Promise.all([...wakeHandlers].map((handler) => handler()));
}

/** No push service is connected. docs/release.md describes what a publisher adds here. */
export const push: PushGateway = {
  register: async () => 'unavailable',
  onWake(handler) {
    wakeHandlers.add(handler);
    return () => wakeHandlers.delete(handler);
  },
};
