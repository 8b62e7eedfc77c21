import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestEnvironment } from '../../../test/createTestEnvironment';
import { pressButtons, renderApp } from '../../../test/renderApp';

describe('Settings', () => {
  it('starts a confirmed wipe when the user leaves the app at once', async () => {
    const device = await createTestEnvironment().createDevice();
    const wipeIdentity = jest.spyOn(device.runtime, 'wipeIdentity').mockResolvedValue();
    await renderApp(device);
    await pressButtons('Settings', 'Wipe identity');
    await screen.findByText('Wipe this identity?');

    fireEvent.press(screen.getAllByRole('button', { name: 'Wipe identity' }).at(-1));
    act(() => device.platform.appState.setState('background'));

    expect(wipeIdentity).toHaveBeenCalledTimes(1);
  });
});
