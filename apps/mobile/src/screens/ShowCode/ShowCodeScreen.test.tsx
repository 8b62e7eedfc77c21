import { act, screen } from '@testing-library/react-native';
import { createTestEnvironment } from '../../../test/createTestEnvironment';
import { pressButtons, renderApp } from '../../../test/renderApp';
import { parseCodeInput } from '../../model/codeInput';
import { CODE_LIFETIME_MS } from '../../model/pairingCode';
import { MINUTE_MS } from '../../model/timer';

let environment, initiator, joiner, code;

beforeEach(async () => {
  environment = createTestEnvironment();
  joiner = await environment.createDevice();
  initiator = await environment.createDevice({ nickname: 'Kite' });
  await renderApp(initiator);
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

it('shows the code again after a restart', async () => {
  screen.unmount();
  await initiator.restart();

  await renderApp(initiator);

  expect(await screen.findByTestId('pairing-code')).toHaveTextContent(code.slice(0, 4), {
    exact: false,
  });
});

it.each([
  ['on the expired code', []],
  ['after New code', ['New code']],
  ['after Back', ['Back', 'Back']],
])('shows Paired %s for a code that was used while offline', async (_name, buttonNames) => {
  await act(() => environment.setOnline(initiator, false));
  await claimCode();
  await act(() => environment.advance(CODE_LIFETIME_MS));
  await pressButtons(...buttonNames);

  await act(() => environment.setOnline(initiator, true));

  expect(await screen.findByText(/Paired with/)).toBeOnTheScreen();
});
