import { act, fireEvent, screen } from '@testing-library/react-native';
import { createConversation, createTestEnvironment } from '../../../test/createTestEnvironment';
import { pressButtons, renderApp } from '../../../test/renderApp';

describe('Settings', () => {
  it('warns that a wipe loses a deletion request that was not sent', async () => {
    const { environment, sender, recipientId } = await createConversation('1d');
    const message = await environment.sendText(sender, recipientId, 'regret');
    await environment.setOnline(sender, false);
    await sender.services.messages.deleteForBoth(message);
    await renderApp(sender);

    await pressButtons('Settings', 'Wipe identity');

    expect(await screen.findByText('1 deletion request can’t be sent')).toBeOnTheScreen();
  });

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
