import { getSubscriptionPhase, TRIAL_DURATION_MS } from '../../../src/model/subscription';
import { DAY_MS, MINUTE_MS } from '../../../src/model/timer';
import { createTestEnvironment, createConversation } from '../../createTestEnvironment';
import { FakeClock } from '../../fakes/fakeClock';
import { listStatuses, setAppState } from '../helpers';

async function createDeviceAfterTrial() {
  const environment = createTestEnvironment();
  const device = await environment.createDevice();
  await environment.advance(TRIAL_DURATION_MS);
  return { environment, device, subscription: device.services.subscription };
}

async function createDeviceWithoutStore() {
  const environment = createTestEnvironment();
  const device = await environment.createDevice({ hasIdentity: false });
  const { billing } = device.platform;
  device.platform.billing = null;
  await device.restart();
  await device.runtime.createIdentity('');
  await environment.advance(30 * DAY_MS);
  return { environment, device, billing };
}

describe('a build without a store', () => {
  it('has no subscription and always sends', async () => {
    const { subscription } = (await createDeviceWithoutStore()).device.services;

    expect(subscription.getSubscription()).toBeNull();
    expect(subscription.canSend()).toBe(true);
  });

  it('starts the trial only when an update connects one', async () => {
    const { environment, device, billing } = await createDeviceWithoutStore();

    device.platform.billing = billing;
    await device.restart();
    await environment.waitUntilIdle();

    expect(device.services.subscription.getSubscription().trialEndsAt).toBe(
      environment.clock.getTime() + TRIAL_DURATION_MS,
    );
  });
});

describe('the trial', () => {
  it('lasts exactly 7 days', async () => {
    const environment = createTestEnvironment();
    const { subscription } = (await environment.createDevice()).services;

    await environment.advance(7 * DAY_MS - 1);
    expect(subscription.canSend()).toBe(true);
    await environment.advance(1);
    expect(subscription.canSend()).toBe(false);
  });

  it.each([-365, 365])('lasts 7 days on a phone that is wrong by %i days', async (dayCount) => {
    const environment = createTestEnvironment();
    const now = environment.clock.getTime();

    const device = await environment.createDevice({
      clock: new FakeClock(now + dayCount * DAY_MS),
    });

    expect(device.services.subscription.getSubscription().trialEndsAt).toBe(now + 7 * DAY_MS);
  });

  it('survives a clock that is set ahead and back before the first connection', async () => {
    const environment = createTestEnvironment();
    const device = await environment.createDevice({ hasIdentity: false });
    await environment.setOnline(device, false);
    await device.runtime.createIdentity('');
    await setAppState(environment, device, 'background');
    device.platform.clock.shiftWallClock(30 * DAY_MS);
    await setAppState(environment, device, 'active');
    device.platform.clock.shiftWallClock(-30 * DAY_MS);

    await environment.setOnline(device, true);

    expect(device.services.subscription.getSubscription().trialEndsAt).toBe(
      environment.clock.getTime() + TRIAL_DURATION_MS,
    );
  });

  it('does not restart after a wipe', async () => {
    const { environment, device } = await createDeviceAfterTrial();

    await device.runtime.wipeIdentity();
    await device.runtime.createIdentity('');
    await environment.waitUntilIdle();

    expect(device.services.subscription.canSend()).toBe(false);
  });
});

describe('after the trial', () => {
  it('refuses to send', async () => {
    const { environment, sender, recipientId } = await createConversation();
    await environment.advance(TRIAL_DURATION_MS);

    await expect(environment.sendText(sender, recipientId, 'hello')).rejects.toMatchObject({
      reason: 'subscriptionRequired',
    });
  });

  it('keeps the draft of a refused message', async () => {
    const { environment, sender, recipientId } = await createConversation();
    await environment.advance(TRIAL_DURATION_MS);
    await sender.services.contacts.saveDraft(recipientId, { text: 'hello', replyToId: null });

    await expect(environment.sendText(sender, recipientId, 'hello')).rejects.toThrow();

    expect((await sender.services.contacts.getDraft(recipientId)).text).toBe('hello');
  });

  it('still receives messages and sends receipts', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await environment.advance(TRIAL_DURATION_MS);
    await sender.services.subscription.subscribe();

    const { id } = await environment.sendText(sender, recipientId, 'hello');
    await recipient.services.messages.markRead(senderId, [id]);
    await environment.waitUntilIdle();

    expect(await listStatuses(sender, recipientId)).toEqual(['read']);
  });

  it.each(['cancelled', 'refused', 'unavailable'] as const)(
    'stays gated when the purchase is %s',
    async (failure) => {
      const { device, subscription } = await createDeviceAfterTrial();
      device.platform.billing.failure = failure;

      expect(await subscription.subscribe()).toBe(failure);
      expect(subscription.canSend()).toBe(false);
    },
  );

  it('makes one purchase for two calls to a slow store', async () => {
    const { device, subscription } = await createDeviceAfterTrial();
    const subscribe = jest.spyOn(device.platform.billing, 'subscribe');

    const outcomes = await Promise.all([subscription.subscribe(), subscription.subscribe()]);

    expect(outcomes).toEqual(['active', 'active']);
    expect(subscribe).toHaveBeenCalledTimes(1);
  });

  it('accepts a purchase whose status cannot be saved, and saves it later', async () => {
    const { environment, device, subscription } = await createDeviceAfterTrial();
    jest.spyOn(device.platform.preferences, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));

    expect(await subscription.subscribe()).toBe('active');

    await environment.advance(MINUTE_MS);
    device.platform.billing.failure = 'unavailable';
    await device.restart();
    expect(device.services.subscription.canSend()).toBe(true);
  });

  it('distinguishes a lapsed subscription from an ended trial, also after a restart', async () => {
    const { environment, device, subscription } = await createDeviceAfterTrial();
    await subscription.subscribe();
    device.platform.billing.status = { active: false, productId: null, expiresAt: null };
    await setAppState(environment, device, 'active');

    await device.restart();

    const { clock, subscription: restartedService } = device.services;
    expect(getSubscriptionPhase(restartedService.getSubscription(), clock.getTime())).toBe(
      'lapsed',
    );
  });

  it('reports that there is nothing to restore', async () => {
    const { subscription } = await createDeviceAfterTrial();

    expect(await subscription.restore()).toBe('nothingToRestore');
  });

  it('restores an earlier purchase', async () => {
    const { device, subscription } = await createDeviceAfterTrial();
    device.platform.billing.status = { active: true, productId: 'monthly', expiresAt: null };

    expect(await subscription.restore()).toBe('active');
    expect(subscription.canSend()).toBe(true);
  });

  it('uses the last known status while the store is unreachable', async () => {
    const { environment, device, subscription } = await createDeviceAfterTrial();
    await subscription.subscribe();
    device.platform.billing.failure = 'unavailable';

    await device.restart();
    await environment.waitUntilIdle();

    expect(device.services.subscription.canSend()).toBe(true);
  });

  it('detects a lapsed subscription when the app becomes active', async () => {
    const { environment, device, subscription } = await createDeviceAfterTrial();
    await subscription.subscribe();
    device.platform.billing.status = { active: false, productId: null, expiresAt: null };

    await setAppState(environment, device, 'active');

    expect(subscription.canSend()).toBe(false);
  });
});
