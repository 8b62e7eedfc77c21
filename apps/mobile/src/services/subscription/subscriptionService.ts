import { Mutex } from 'async-mutex';

import {
  BillingError,
  getSubscriptionPhase,
  TRIAL_DURATION_MS,
  type Product,
  type PurchaseOutcome,
  type Subscription,
} from '../../model/subscription';
import type { BillingStatus } from '../../platform';
import { BackgroundTask } from '../backgroundTask';
import type { ServiceContext } from '../context';
import { readPreference, writePreference, type Preference } from '../preferences';

const PRODUCT_ID = 'mayfly.monthly';

const NO_SUBSCRIPTION: BillingStatus = { active: false, productId: null, expiresAt: null };

export interface SubscriptionService {
  /** Null if no store is connected. */
  getSubscription(): Subscription | null;
  canSend(): boolean;
  /** Resolves to null if the store does not respond. */
  fetchProduct(): Promise<Product | null>;
  /** A call during a purchase shares its outcome. Never rejects. */
  subscribe(): Promise<PurchaseOutcome>;
  /** Never rejects. */
  restore(): Promise<PurchaseOutcome>;
}

/** No purchase is possible, so sending is not gated and no trial starts. */
const SERVICE_WITHOUT_STORE: SubscriptionService = {
  getSubscription: () => null,
  canSend: () => true,
  fetchProduct: async () => null,
  subscribe: async () => 'unavailable',
  restore: async () => 'unavailable',
};

export async function createSubscriptionService(
  context: Pick<ServiceContext, 'clock' | 'events' | 'platform' | 'scope'>,
): Promise<SubscriptionService> {
  const { clock, events, platform, scope } = context;
  const { billing, preferences } = platform;
  if (billing === null) return SERVICE_WITHOUT_STORE;

  // Without this mutex, a slow status request could overwrite the result of a later purchase.
  const billingMutex = new Mutex();
  let pendingPurchase: Promise<PurchaseOutcome> | null = null;

  const storedStatus = await readPreference(preferences, 'billingStatus');
  const storedTrial = await readPreference(preferences, 'trial');
  let subscription: Subscription = {
    ...mergeStatus(storedStatus ?? NO_SUBSCRIPTION, storedStatus?.hasSubscribed ?? false),
    trialEndsAt: storedTrial?.isVerified ? storedTrial.endsAt : null,
  };

  const saveTask = new BackgroundTask(scope, async () => {
    const { trialEndsAt: endsAt, ...status } = subscription;
    await writePreference(preferences, 'billingStatus', status);
    if (endsAt !== null) await writePreference(preferences, 'trial', { endsAt, isVerified: true });
  });

  /** The change applies even if it cannot be saved yet. */
  async function updateSubscription(change: Partial<Subscription>): Promise<void> {
    subscription = { ...subscription, ...change };
    events.emit('subscriptionChanged', subscription);
    await saveTask.run();
  }

  /** A failure keeps the last known status. */
  function requestStatus(
    request: () => Promise<BillingStatus>,
    inactiveOutcome: PurchaseOutcome,
  ): Promise<PurchaseOutcome> {
    return billingMutex.runExclusive(async () => {
      let status: BillingStatus;
      try {
        status = await request();
      } catch (error) {
        return error instanceof BillingError ? error.reason : 'unavailable';
      }
      await updateSubscription(mergeStatus(status, subscription.hasSubscribed));
      return status.active ? 'active' : inactiveOutcome;
    });
  }

  const refreshStatus = (): void => {
    if (platform.appState.getState() !== 'active') return;
    void requestStatus(() => billing.getStatus(), 'nothingToRestore');
  };

  // The trial starts on the relay's time. Pairing needs the relay, so no use comes before that.
  events.on('clockCorrected', () => {
    if (subscription.trialEndsAt !== null) return;
    void updateSubscription({ trialEndsAt: clock.getTime() + TRIAL_DURATION_MS });
  });
  scope.addCleanup(platform.appState.onChange(refreshStatus));
  refreshStatus();

  return {
    getSubscription: () => subscription,
    canSend() {
      const phase = getSubscriptionPhase(subscription, clock.getTime());
      return phase === 'subscribed' || phase === 'trial';
    },
    fetchProduct: () => billing.getProduct(PRODUCT_ID).catch(() => null),
    subscribe() {
      pendingPurchase ??= requestStatus(() => billing.subscribe(PRODUCT_ID), 'refused').finally(
        () => (pendingPurchase = null),
      );
      return pendingPurchase;
    },
    restore: () => requestStatus(() => billing.restore(), 'nothingToRestore'),
  };
}

/** A store can report a lapsed subscription as if there had never been one. */
function mergeStatus(
  { active, productId, expiresAt }: BillingStatus,
  hadSubscribed: boolean,
): Required<Preference<'billingStatus'>> {
  const hasSubscribed = hadSubscribed || active || expiresAt !== null;
  return { active, productId, expiresAt, hasSubscribed };
}
