import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/model/timer';
import { createConversation, createTestEnvironment } from '../../createTestEnvironment';
import { PASSCODE } from '../../passcodes';
import { listStatuses } from '../helpers';

async function createDeviceWithLock(delayMs) {
  const device = await createTestEnvironment().createDevice();
  await device.services.appLock.setDelayMs(delayMs);
  return { device, appLock: device.services.appLock, platform: device.platform };
}

/** The monotonic clock does not run while a phone sleeps. */
function simulateBackgroundPeriod({ appState, clock }, durationMs) {
  appState.setState('background');
  clock.shiftWallClock(durationMs);
  appState.setState('active');
}

describe('app lock', () => {
  it('stays off when enrollment is rejected', async () => {
    const device = await createTestEnvironment().createDevice();
    device.platform.authenticator.result = 'rejected';

    await device.services.appLock.setDelayMs(0);

    expect(device.services.appLock.getDelayMs()).toBeNull();
  });

  it('cannot be turned off without authentication', async () => {
    const { appLock, platform } = await createDeviceWithLock(0);
    platform.authenticator.result = 'rejected';

    await appLock.setDelayMs(null);

    expect(appLock.getDelayMs()).toBe(0);
  });

  it('is locked after a restart', async () => {
    const { device } = await createDeviceWithLock(HOUR_MS);

    await device.restart();

    expect(device.services.appLock.isLocked()).toBe(true);
  });

  it('locks on entering the background when there is no delay', async () => {
    const { appLock, platform } = await createDeviceWithLock(0);

    platform.appState.setState('background');

    expect(appLock.isLocked()).toBe(true);
  });

  it.each([
    [MINUTE_MS - 1, false],
    [MINUTE_MS, true],
  ])('after %i ms of a 1-minute delay has isLocked=%s', async (durationMs, isLocked) => {
    const { appLock, platform } = await createDeviceWithLock(MINUTE_MS);

    simulateBackgroundPeriod(platform, durationMs);

    expect(appLock.isLocked()).toBe(isLocked);
  });

  it('locks when the clock was set back in the background', async () => {
    const { appLock, platform } = await createDeviceWithLock(HOUR_MS);

    simulateBackgroundPeriod(platform, -HOUR_MS);

    expect(appLock.isLocked()).toBe(true);
  });

  it('stays locked after a rejected attempt', async () => {
    const { appLock, platform } = await createDeviceWithLock(0);
    simulateBackgroundPeriod(platform, 0);
    platform.authenticator.result = 'rejected';

    await appLock.unlock();

    expect(appLock.isLocked()).toBe(true);
  });

  it('does not lock again because of its own prompt', async () => {
    const { appLock, platform } = await createDeviceWithLock(0);
    simulateBackgroundPeriod(platform, 0);
    platform.authenticator.onPrompt = () => {
      platform.appState.setState('background');
      platform.clock.advance(HOUR_MS);
    };

    await appLock.unlock();
    platform.appState.setState('active');

    expect(appLock.isLocked()).toBe(false);
  });

  it.each([
    [20 * SECOND_MS, false],
    [100 * SECOND_MS, true],
  ])('after %i ms in a system picker has isLocked=%s', async (durationMs, isLocked) => {
    const { device, appLock, platform } = await createDeviceWithLock(0);
    platform.picker.pick = async () => {
      simulateBackgroundPeriod(platform, durationMs);
      return { outcome: 'cancelled' };
    };

    await device.services.media.pickItems('documents');

    expect(appLock.isLocked()).toBe(isLocked);
  });

  describe('after the device passcode has been removed', () => {
    async function createLockedDevice() {
      const lockedDevice = await createDeviceWithLock(0);
      simulateBackgroundPeriod(lockedDevice.platform, 0);
      lockedDevice.platform.authenticator.result = 'unavailable';
      return lockedDevice;
    }

    it('stays locked until the user has chosen', async () => {
      const { appLock } = await createLockedDevice();

      expect(await appLock.unlock()).toBe('unavailable');
      expect(appLock.isLocked()).toBe(true);
    });

    it.each([
      ['off', (appLock) => appLock.setDelayMs(null)],
      ['passcode', (appLock) => appLock.setPasscode(PASSCODE)],
    ])('opens with the method %s', async (expectedMethod, selectMethod) => {
      const { appLock } = await createLockedDevice();

      await selectMethod(appLock);

      expect([appLock.getMethod(), appLock.isLocked()]).toEqual([expectedMethod, false]);
    });
  });

  it('marks nothing read while locked', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await recipient.services.appLock.setDelayMs(0);
    simulateBackgroundPeriod(recipient.platform, 0);
    const { id } = await environment.sendText(sender, recipientId, 'hello');

    await recipient.services.messages.markRead(senderId, [id]);

    expect(await listStatuses(recipient, senderId)).toEqual(['delivered']);
  });
});
