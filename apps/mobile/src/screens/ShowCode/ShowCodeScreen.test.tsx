import { act, screen } from '@testing-library/react-native';
import { createTestEnvironment } from '../../../test/createTestEnvironment';
import { pressButtons, renderApp } from '../../../test/renderApp';
import { CODE_LIFETIME_MS, parseCodeInput } from '../../model/pairingCode';
import { MINUTE_MS } from '../../model/timer';

let environment, joiner, code;

beforeEach(async () => {
  environment = createTestEnvironment();
  joiner = await environment.createDevice();
  await renderApp(await environment.createDevice({ nickname: 'Kite' }));
  await pressButtons('Pair', 'Create code');
  code = parseCodeInput((await screen.findByTestId('pairing-code')).props.children).code;
});

const claimCode = () => joiner.services.pairing.claimCode({ code, initiatorId: null }, null);

it('counts down on the app’s clock', async () => {
  await act(() => environment.advance(2 * MINUTE_MS));

  expect(screen.getByText('08:00')).toBeOnTheScreen();
});

it('offers a new code after expiry', async () => {
  await act(() => environment.advance(CODE_LIFETIME_MS));

  await pressButtons('New code');

  expect(await screen.findByText('10:00')).toBeOnTheScreen();
});

it('cancels the code when the user goes back', async () => {
  await pressButtons('Back');

  await expect(claimCode()).rejects.toMatchObject({ reason: 'notFound' });
});

it('keeps the code valid when the app is closed', async () => {
  screen.unmount();

  await expect(claimCode()).resolves.toMatchObject({ wasAlreadyPaired: false });
});
