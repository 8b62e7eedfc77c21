import { describeNotification } from '../../src/i18n/systemText';
import type { NotificationKind } from '../../src/model/notification';
import type { Notifier, PushGateway, Unsubscribe } from '../../src/platform';
import type { DevelopmentRelayClient } from '../developmentRelay';
import type { DeviceStore } from '../deviceState';

const POLL_INTERVAL_MS = 1000;

/** Delivers the wakes that the development relay has recorded for this phone's tokens. */
export class PollingPushGateway implements PushGateway {
  private readonly handlers = new Set<() => Promise<void>>();
  private readonly deliveredCountsByToken = new Map<string, number>();

  constructor(
    private readonly relay: DevelopmentRelayClient,
    private readonly store: DeviceStore,
  ) {
    this.schedulePoll();
  }

  async register(token: string): Promise<'registered' | 'unavailable'> {
    if (!this.store.getState().hasPushService) {
      return 'unavailable';
    }
    if (!this.deliveredCountsByToken.has(token)) {
      // Wakes from before this start are already stale.
      this.deliveredCountsByToken.set(token, await this.relay.fetchWakeCount(token).catch(() => 0));
    }
    return 'registered';
  }

  onWake(handler: () => Promise<void>): Unsubscribe {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  async fireWake(): Promise<void> {
    await Promise.all([...this.handlers].map((handler) => handler()));
  }

  private schedulePoll(): void {
    window.setTimeout(() => void this.poll().finally(() => this.schedulePoll()), POLL_INTERVAL_MS);
  }

  private async poll(): Promise<void> {
    if (!this.store.getState().isOnline) {
      return;
    }
    for (const [token, deliveredCount] of this.deliveredCountsByToken) {
      const wakeCount = await this.relay.fetchWakeCount(token).catch(() => 0);
      if (wakeCount > 0 && wakeCount !== deliveredCount) {
        this.deliveredCountsByToken.set(token, wakeCount);
        await this.fireWake();
      }
    }
  }
}

export function createNotifier(store: DeviceStore): Notifier {
  const isAllowed = async () => !store.getState().deniedPermissions.includes('notifications');
  async function showNotification(kind: NotificationKind): Promise<void> {
    if (await isAllowed()) store.setState({ notification: describeNotification(kind).title });
  }
  return {
    isAllowed,
    showNewMessage: () => showNotification('newMessage'),
    showDiskFull: () => showNotification('diskFull'),
    async cancelAll() {
      store.setState({ notification: null });
    },
    // The preview has no channels.
    renameChannels: async () => {},
  };
}
