import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestEnvironment } from '../../../test/createTestEnvironment';
import { pressButtons, renderApp, waitPastDoubleTap } from '../../../test/renderApp';
import { findInvitation } from '../../model/invitation';
import { DAY_MS } from '../../model/timer';

let environment, creator, link;

beforeEach(async () => {
  environment = createTestEnvironment();
  creator = await environment.createDevice({ nickname: 'Kite' });
  await renderApp(creator);
  await pressButtons('Pair', 'Send an invitation for later');
  fireEvent.press(await screen.findByRole('radio', { name: '7 days' }));
  await screen.findByText(/7 days left · As/);
  [{ link }] = await creator.services.pairing.listInvitations();
});

async function claimInvitation() {
  const joiner = await environment.createDevice();
  await joiner.services.pairing.claimCode(findInvitation(link), 'Wren');
  await environment.waitUntilIdle();
}

it('shares a message that contains the link', async () => {
  const shareText = jest.spyOn(creator.platform.sharing, 'shareText');
  await waitPastDoubleTap();

  await pressButtons('Share link');

  expect(shareText).toHaveBeenCalledWith(expect.stringContaining(link));
});

it('shares only the link of an invitation without a name', async () => {
  const shareText = jest.spyOn(creator.platform.sharing, 'shareText');
  await pressButtons('Back', 'Pair');
  fireEvent.press(await screen.findByRole('radio', { name: /Without name/ }));
  await pressButtons('Send an invitation for later');
  fireEvent.press(await screen.findByRole('radio', { name: '7 days' }));
  await screen.findByText(/7 days left · Without name/);
  await waitPastDoubleTap();

  await pressButtons('Share link');

  expect(shareText).toHaveBeenCalledWith(expect.stringMatching(/^mayfly:\/\/invite\/\w+$/));
});

it('stays open, and is listed in Chats, after Back', async () => {
  await pressButtons('Back');
  await act(() => environment.advance(DAY_MS));

  expect(await screen.findByText('Invitation · 6 days left')).toBeOnTheScreen();
});

it('is removed from Chats once it is revoked', async () => {
  await pressButtons('Revoke', 'Revoke');

  expect(await screen.findByText('No connections yet')).toBeOnTheScreen();
});

it('shows Paired when someone joins', async () => {
  await act(claimInvitation);

  expect(await screen.findByText(/Paired with .Wren/)).toBeOnTheScreen();
});

it('shows the expired state after its lifetime', async () => {
  await act(() => environment.advance(7 * DAY_MS));

  expect(screen.getByText('Invitation expired')).toBeOnTheScreen();
});
