import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/model/timer';
import { DiskFullError } from '../../../src/platform/errors';
import type { AppLock } from '../../../src/services/identity/appLock';
import { createTestEnvironment } from '../../createTestEnvironment';
import { DURESS_PASSCODE, PASSCODE, WRONG_PASSCODE } from '../../passcodes';

/** `configure` runs while the app is unlocked. The device is then restarted, which locks it. */
async function createLockedDevice(configure?: (appLock: AppLock) => Promise<unknown>) {
  const environment = createTestEnvironment();
  const device = await environment.createDevice();
  await device.services.appLock.setPasscode(PASSCODE);
  await configure?.(device.services.appLock);
  await device.restart();

  /** Advances past each delay except the last, and resolves to the delay after each failure. */
  async function failAttempts(count: number): Promise<number[]> {
    const { appLock } = device.services;
    const delaysMs: number[] = [];
    for (let index = 0; index < count; index += 1) {
      await environment.advance(appLock.getPasscodeDelayMs());
      await appLock.unlockWithPasscode(WRONG_PASSCODE);
      delaysMs.push(appLock.getPasscodeDelayMs());
    }
    await environment.waitUntilIdle();
    return delaysMs;
  }
  return { environment, device, appLock: device.services.appLock, failAttempts };
}

describe('passcode', () => {
  it.each([
    [PASSCODE, 'accepted', false],
    [WRONG_PASSCODE, 'wrong', true],
  ])('%s is %s', async (input, expectedResult, isLocked) => {
    const { appLock } = await createLockedDevice();

    expect(await appLock.unlockWithPasscode(input)).toBe(expectedResult);
    expect(appLock.isLocked()).toBe(isLocked);
  });

  it('is not stored, even in the encrypted database', async () => {
    const { device } = await createLockedDevice();

    expect(device.platform.databaseFile.includes(PASSCODE)).toBe(false);
  });

  it('is hashed with a different salt on each device', async () => {
    const salts = [];
    for (const { device, appLock } of [await createLockedDevice(), await createLockedDevice()]) {
      const computeArgon2id = jest.spyOn(device.platform.passwordHasher, 'computeArgon2id');
      await appLock.unlockWithPasscode(PASSCODE);
      salts.push(computeArgon2id.mock.lastCall[0].salt);
    }

    expect(salts[0]).not.toEqual(salts[1]);
  });

  it("is not opened by the phone's lock", async () => {
    const { appLock } = await createLockedDevice();

    await appLock.unlock();

    expect(appLock.isLocked()).toBe(true);
  });

  it("does not replace the phone's lock without its prompt", async () => {
    const device = await createTestEnvironment().createDevice();
    await device.services.appLock.setDelayMs(0);
    device.platform.authenticator.result = 'rejected';

    expect(await device.services.appLock.setPasscode(PASSCODE)).toBe('rejected');
    expect(device.services.appLock.getMethod()).toBe('device');
  });

  it('cannot equal the duress passcode', async () => {
    const { appLock } = await createLockedDevice((lock) => lock.setDuressPasscode(DURESS_PASSCODE));

    expect(await appLock.setPasscode(DURESS_PASSCODE)).toBe('conflict');
    expect(await appLock.setDuressPasscode(PASSCODE)).toBe('conflict');
  });
});

describe('failed attempts', () => {
  it('have increasing delays from the fifth', async () => {
    const { failAttempts } = await createLockedDevice();

    expect((await failAttempts(10)).slice(3)).toEqual([
      0,
      30 * SECOND_MS,
      MINUTE_MS,
      5 * MINUTE_MS,
      15 * MINUTE_MS,
      HOUR_MS,
      HOUR_MS,
    ]);
  });

  it('delay the correct passcode too', async () => {
    const { appLock, failAttempts } = await createLockedDevice();
    await failAttempts(5);

    expect(await appLock.unlockWithPasscode(PASSCODE)).toBe('delayed');
  });

  it.each([DAY_MS, -DAY_MS])(
    'keep their delay across a restart with the clock moved by %i ms',
    async (shiftMs) => {
      const { device, failAttempts } = await createLockedDevice();
      await failAttempts(5);
      device.platform.clock.shiftWallClock(shiftMs);

      await device.restart();

      expect(device.services.appLock.getPasscodeDelayMs()).toBe(30 * SECOND_MS);
    },
  );

  it('continue their delay from when the app was left', async () => {
    const { environment, device, failAttempts } = await createLockedDevice();
    await failAttempts(5);
    await environment.advance(20 * SECOND_MS);
    device.platform.appState.setState('background');
    await environment.waitUntilIdle();

    await device.restart();

    expect(device.services.appLock.getPasscodeDelayMs()).toBe(10 * SECOND_MS);
  });

  it('are counted on a full disk', async () => {
    const { device, failAttempts } = await createLockedDevice();
    device.platform.disk.setFull(true);
    await failAttempts(2);

    await device.restart();

    expect(device.services.appLock.getPasscodeStatus().failureCount).toBe(2);
  });

  it('are counted when the app is killed during the check', async () => {
    const { environment, device, appLock } = await createLockedDevice();
    device.platform.passwordHasher.computeArgon2id = () => new Promise(() => undefined);
    void appLock.unlockWithPasscode(WRONG_PASSCODE);
    await environment.waitUntilIdle();

    await device.restart();

    expect(device.services.appLock.getPasscodeStatus().failureCount).toBe(1);
  });

  it('are reset by the correct passcode', async () => {
    const { appLock, failAttempts } = await createLockedDevice();
    await failAttempts(4);

    await appLock.unlockWithPasscode(PASSCODE);

    expect(await failAttempts(1)).toEqual([0]);
  });

  it.each([
    [false, 11, 'ready'],
    [true, 9, 'ready'],
    [true, 10, 'firstLaunch'],
  ])('with erasesAfterFailures=%s, %i leave phase=%s', async (isEnabled, count, expectedPhase) => {
    const { device, failAttempts } = await createLockedDevice((lock) =>
      lock.setErasesAfterFailures(isEnabled),
    );

    await failAttempts(count);

    expect(device.runtime.getState().phase).toBe(expectedPhase);
  });
});

describe('an attempt that cannot be stored', () => {
  async function createDeviceWithoutReserve() {
    const lockedDevice = await createLockedDevice((lock) => lock.setErasesAfterFailures(true));
    const { environment, device } = lockedDevice;
    await environment.waitUntilIdle();
    await device.platform.disk.releaseReserve();
    device.platform.disk.setFull(true);
    return lockedDevice;
  }

  it.each([PASSCODE, WRONG_PASSCODE])('does not reveal whether %s is correct', async (input) => {
    const { appLock } = await createDeviceWithoutReserve();

    await expect(appLock.unlockWithPasscode(input)).rejects.toThrow(DiskFullError);
    expect(appLock.isLocked()).toBe(true);
  });

  it('causes no delay and no erasure', async () => {
    const { device, appLock } = await createDeviceWithoutReserve();
    for (let index = 0; index < 10; index += 1) {
      await appLock.unlockWithPasscode(WRONG_PASSCODE).catch(() => undefined);
    }
    device.platform.disk.setFull(false);

    expect(await appLock.unlockWithPasscode(PASSCODE)).toBe('accepted');
  });
});

describe('biometrics', () => {
  const enableBiometrics = (appLock) => appLock.setBiometrics(true);

  it('unlock the app once enabled', async () => {
    const { appLock } = await createLockedDevice(enableBiometrics);

    await appLock.unlock();

    expect(appLock.isLocked()).toBe(false);
  });

  it('turn off, leaving the app locked, when the enrolment has changed', async () => {
    const { device, appLock } = await createLockedDevice(enableBiometrics);
    device.platform.biometrics.result = 'unavailable';

    await appLock.unlock();

    expect(appLock.isLocked()).toBe(true);
    expect(appLock.getPasscodeStatus().usesBiometrics).toBe(false);
  });

  it('stay off while a duress passcode is set', async () => {
    const { appLock } = await createLockedDevice(async (lock) => {
      await lock.setBiometrics(true);
      await lock.setDuressPasscode(DURESS_PASSCODE);
      await lock.setBiometrics(true);
    });

    await appLock.unlock();

    expect(appLock.isLocked()).toBe(true);
  });
});
