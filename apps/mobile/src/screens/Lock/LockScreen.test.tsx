import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createTestEnvironment } from '../../../test/createTestEnvironment';
import { PASSCODE, WRONG_PASSCODE } from '../../../test/passcodes';
import { pressButtons, renderApp } from '../../../test/renderApp';

const FAILURES_WITHOUT_DELAY = 4;

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
const listAnnouncements = () => announce.mock.calls.map(([message]) => message);

beforeEach(() => announce.mockClear());

async function createLockedDevice() {
  const device = await createTestEnvironment().createDevice();
  await device.services.appLock.setPasscode(PASSCODE);
  await device.restart();
  return device;
}

describe('the lock screen', () => {
  it('announces how many digits are entered, and not which', async () => {
    await renderApp(await createLockedDevice());

    await pressButtons('7', '9');

    expect(listAnnouncements()).toEqual(['1 of 6 digits entered', '2 of 6 digits entered']);
  });

  it('announces the delay that a wrong passcode starts', async () => {
    const device = await createLockedDevice();
    for (let count = 0; count < FAILURES_WITHOUT_DELAY; count += 1) {
      await device.services.appLock.unlockWithPasscode(WRONG_PASSCODE);
    }
    await renderApp(device);

    await pressButtons(...WRONG_PASSCODE);

    await waitFor(() =>
      expect(listAnnouncements().at(-1)).toBe('Too many tries. Try again in 0:30.'),
    );
  });

  it('keeps the keypad left to right in Arabic', async () => {
    const device = await createLockedDevice();
    await device.runtime.setLanguageChoice('ar');

    await renderApp(device);

    expect(await screen.findByTestId('keypad')).toHaveStyle({ direction: 'ltr' });
  });
});
