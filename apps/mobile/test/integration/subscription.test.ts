import { DAY_MS } from '../../src/model/timer';
import { TRIAL_DURATION_MS } from '../../src/services/subscription/subscriptionService';
import { createTestEnvironment, createConversation } from '../createTestEnvironment';
import { FakeClock } from '../fakes/fakeClock';
import { listStatuses, setAppState } from './helpers';

async function createDeviceAfterTrial() {
  const environment = createTestEnvironment();
  const device = await environment.createDevice();
  await environment.advance(TRIAL_DURATION_MS);
  return { environment, device, subscription: device.services.subscription };
}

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

  it('does not restart after a wipe', async () => {
    const { environment, device } = await createDeviceAfterTrial();

    await device.runtime.wipeIdentity();
    await device.runtime.createIdentity('');
    await environment.settle();

    expect(device.services.subscription.canSend()).toBe(false);
  });
});

describe('after the trial', () => {
  it('refuses to send and keeps the draft', async () => {
    const { environment, sender, recipientId } = await createConversation();
    await environment.advance(TRIAL_DURATION_MS);
    await sender.services.contacts.saveDraft(recipientId, 'hello');

    await expect(environment.sendText(sender, recipientId, 'hello')).rejects.toMatchObject({
      reason: 'subscriptionRequired',
    });
    expect(await sender.services.contacts.getDraft(recipientId)).toBe('hello');
  });

  it('still receives messages and sends receipts', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await environment.advance(TRIAL_DURATION_MS);
    await sender.services.subscription.subscribe();

    const { id } = await environment.sendText(sender, recipientId, 'hello');
    await recipient.services.messages.markRead(senderId, [id]);
    await environment.settle();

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
    await environment.settle();

    expect(device.services.subscription.canSend()).toBe(true);
  });

  it('notices a lapsed subscription when the app becomes active', async () => {
    const { environment, device, subscription } = await createDeviceAfterTrial();
    await subscription.subscribe();
    device.platform.billing.status = { active: false, productId: null, expiresAt: null };

    await setAppState(environment, device, 'active');

    expect(subscription.canSend()).toBe(false);
  });
});
