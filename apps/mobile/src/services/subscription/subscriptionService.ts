import { Mutex } from 'async-mutex';

import { BillingError, type PurchaseOutcome, type Subscription } from '../../model/subscription';
import { DAY_MS } from '../../model/timer';
import type { BillingStatus } from '../../platform';
import type { ServiceContext } from '../context';
import { readPreference, writePreference } from '../preferences';

const PRODUCT_ID = 'mayfly.monthly';
export const TRIAL_DURATION_MS = 7 * DAY_MS;

const NO_SUBSCRIPTION: BillingStatus = { active: false, productId: null, expiresAt: null };

export interface SubscriptionService {
  getSubscription(): Subscription;
  canSend(): boolean;
  subscribe(): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
}

export async function createSubscriptionService(
  context: Pick<ServiceContext, 'clock' | 'events' | 'platform' | 'scope'>,
): Promise<SubscriptionService> {
  const { clock, events, platform, scope } = context;
  const { billing, preferences } = platform;
  // Without it, a slow status request could overwrite the result of a later purchase.
  const billingMutex = new Mutex();

  let status = (await readPreference(preferences, 'billingStatus')) ?? NO_SUBSCRIPTION;
  const storedTrial = await readPreference(preferences, 'trial');
  let trial = storedTrial ?? { endsAt: clock.getTime() + TRIAL_DURATION_MS, isVerified: false };
  if (!storedTrial) await writePreference(preferences, 'trial', trial);

  const getSubscription = (): Subscription => ({ ...status, trialEndsAt: trial.endsAt });

  /** A failure keeps the last known status. */
  function requestStatus(
    request: () => Promise<BillingStatus>,
    inactiveOutcome: PurchaseOutcome,
  ): Promise<PurchaseOutcome> {
    return billingMutex.runExclusive(async () => {
      try {
        status = await request();
      } catch (error) {
        return error instanceof BillingError ? error.reason : 'unavailable';
      }
      events.emit('subscriptionChanged', getSubscription());
      if (!scope.isStopped) await writePreference(preferences, 'billingStatus', status);
      return status.active ? 'active' : inactiveOutcome;
    });
  }

  function refreshStatus(): void {
    if (platform.appState.getState() !== 'active') return;
    requestStatus(() => billing.getStatus(), 'nothingToRestore').catch(scope.reportError);
  }

  // The trial can start offline, on a wrong clock. The first correction moves it accordingly.
  events.on('clockCorrected', ({ deltaMs }) => {
    if (trial.isVerified) return;
    const endsAt = Math.min(trial.endsAt + deltaMs, clock.getTime() + TRIAL_DURATION_MS);
    trial = { endsAt, isVerified: true };
    events.emit('subscriptionChanged', getSubscription());
    writePreference(preferences, 'trial', trial).catch(scope.reportError);
  });
  scope.addCleanup(platform.appState.onChange(refreshStatus));
  refreshStatus();

  return {
    getSubscription,
    canSend: () => status.active || clock.getTime() < trial.endsAt,
    subscribe: () => requestStatus(() => billing.subscribe(PRODUCT_ID), 'refused'),
    restore: () => requestStatus(() => billing.restore(), 'nothingToRestore'),
  };
}
