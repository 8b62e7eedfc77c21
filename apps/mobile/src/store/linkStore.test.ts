import { createTestEnvironment } from '../../test/createTestEnvironment';
import { DURESS_PASSCODE, PASSCODE } from '../../test/passcodes';
import { createLinkStore } from './linkStore';

const LINK = 'mayfly://invite/link';

async function openLinkAtLock() {
  const environment = createTestEnvironment();
  const device = await environment.createDevice();
  await device.services.appLock.setPasscode(PASSCODE);
  await device.services.appLock.setDuressPasscode(DURESS_PASSCODE);
  await device.restart();
  const store = createLinkStore(device.platform.links, device.runtime);
  device.platform.links.open(LINK);

  async function enterPasscode(passcode: string): Promise<void> {
    await device.services.appLock.unlockWithPasscode(passcode);
    await environment.waitUntilIdle();
  }
  return { store, enterPasscode };
}

describe('a link that is opened at the lock', () => {
  it('is kept by the passcode', async () => {
    const { store, enterPasscode } = await openLinkAtLock();

    await enterPasscode(PASSCODE);

    expect(store.getState().url).toBe(LINK);
  });

  it('is dropped by the duress passcode', async () => {
    const { store, enterPasscode } = await openLinkAtLock();

    await enterPasscode(DURESS_PASSCODE);

    expect(store.getState().url).toBeNull();
  });
});
