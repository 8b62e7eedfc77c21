import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createTestEnvironment } from '../test/createTestEnvironment';
import { pressButtons, renderApp } from '../test/renderApp';
import { HOUR_MS, MINUTE_MS } from './model/timer';

let environment, device, peer;

beforeEach(async () => {
  environment = createTestEnvironment();
  device = await environment.createDevice({ nickname: 'Wren' });
  peer = await environment.createDevice({ nickname: 'Kite' });
  await environment.pairDevices(peer, device);
});
afterEach(() => jest.restoreAllMocks());

it('opens the same identity when a failed start is retried', async () => {
  jest.spyOn(device.platform.keyStore, 'readPrivateKey').mockRejectedValueOnce(new Error('locked'));
  await device.restart();
  await renderApp(device);

  await pressButtons('Try again');

  expect(await screen.findByText('Kite')).toBeOnTheScreen();
});

it('returns to Chats when the open contact expires', async () => {
  await device.services.contacts.setPairingLifetime(await device.getContactId(peer), '1h');
  await renderApp(device);
  await pressButtons(/Kite/, 'Chat menu', /Safety fingerprint/);
  await screen.findByText('Contact details');

  await act(() => environment.advance(HOUR_MS));

  expect(await screen.findByText('No connections yet')).toBeOnTheScreen();
});

it('keeps the contact and its draft after a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(device.services.contacts, 'getVerificationPayload').mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  await renderApp(device);
  await pressButtons(/Kite/);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Half a thought');
  await pressButtons('Chat menu', /Safety fingerprint/, /^Verify/);

  await pressButtons('Try again', /Kite/);

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

describe('app lock', () => {
  beforeEach(() => device.services.appLock.setDelayMs(0));

  const setAppState = (state) => act(async () => device.platform.appState.setState(state));

  it('mounts no screen before the first unlock', async () => {
    device.platform.authenticator.result = 'rejected';
    await device.restart();

    await renderApp(device);

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
    expect(screen.queryByText('Kite', { includeHiddenElements: true })).toBeNull();
  });

  it('hides the current screen from screen readers', async () => {
    await renderApp(device);
    await screen.findByText('Kite');

    await setAppState('background');

    expect(screen.queryByText('Kite')).toBeNull();
  });

  it('announces nothing from the hidden screen', async () => {
    await renderApp(device);
    await screen.findByText('Kite');
    await setAppState('background');
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await act(async () => device.services.contacts.removeContact(await device.getContactId(peer)));

    await screen.findByText('No connections yet', { includeHiddenElements: true });
    expect(announce).not.toHaveBeenCalled();
  });

  it('removes an open sheet', async () => {
    await renderApp(device);
    await pressButtons('Settings', 'Wipe identity');
    await screen.findByText('Wipe this identity?');

    await setAppState('background');

    expect(screen.queryByText('Wipe this identity?', { includeHiddenElements: true })).toBeNull();
  });

  it('hides the screen and its sheet in the background before the delay has passed', async () => {
    await device.services.appLock.setDelayMs(MINUTE_MS);
    await renderApp(device);
    await pressButtons('Settings', 'Wipe identity');
    await screen.findByText('Wipe this identity?');

    await setAppState('background');

    expect(screen.queryByText('What the relay holds')).toBeNull();
    expect(screen.queryByText('Wipe this identity?', { includeHiddenElements: true })).toBeNull();
  });

  it('shows the screen without a prompt after a return within the delay', async () => {
    await device.services.appLock.setDelayMs(MINUTE_MS);
    device.platform.authenticator.result = 'rejected';
    await renderApp(device);

    await setAppState('background');
    await setAppState('active');

    expect(await screen.findByText('Kite')).toBeOnTheScreen();
  });

  it('keeps typed text until the user has unlocked', async () => {
    await renderApp(device);
    await pressButtons(/Kite/);
    fireEvent.changeText(await screen.findByLabelText('Message'), 'Half a thought');

    await setAppState('background');
    await setAppState('active');

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('does not prompt again by itself after a rejection', async () => {
    const { authenticator } = device.platform;
    authenticator.result = 'rejected';
    authenticator.onPrompt = jest.fn();
    await renderApp(device);
    await setAppState('background');
    await setAppState('active');
    await waitFor(() => expect(authenticator.onPrompt).toHaveBeenCalled());

    await setAppState('inactive');
    await setAppState('active');

    expect(authenticator.onPrompt).toHaveBeenCalledTimes(1);
  });
});
