import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestEnvironment } from '../../../test/createTestEnvironment';
import { pressButtons, renderApp, waitPastDoubleTap } from '../../../test/renderApp';
import { parseCodeInput } from '../../model/codeInput';
import { CODE_LIFETIME_MS, formatCode } from '../../model/pairingCode';
import { MINUTE_MS } from '../../model/timer';

let environment, initiator, joiner, code;

beforeEach(async () => {
  environment = createTestEnvironment();
  joiner = await environment.createDevice();
  initiator = await environment.createDevice({ nickname: 'Kite' });
  await renderApp(initiator);
  await pressButtons('Pair', 'Create code');
  code = await readShownCode();
});

async function readShownCode() {
  return parseCodeInput((await screen.findByTestId('pairing-code')).props.children).code;
}

const claimCode = () => joiner.services.pairing.claimCode({ code, initiatorId: null }, null);

it('counts down on the app’s clock', async () => {
  await act(() => environment.advance(2 * MINUTE_MS));

  expect(screen.getByText('08:00')).toBeOnTheScreen();
});

it('spells the code to a screen reader', () => {
  const [firstGroup, secondGroup] = [code.slice(0, 4), code.slice(4)].map((group) =>
    [...group].join(' '),
  );

  expect(screen.getByLabelText(`${firstGroup}, ${secondGroup}`)).toBeOnTheScreen();
});

it('keeps the code when the phone’s language changes', async () => {
  await act(async () => initiator.platform.appState.setState('background'));
  initiator.platform.localization.phoneLocale.languageCodes = ['ru'];

  await act(async () => initiator.platform.appState.setState('active'));

  await screen.findByText('Ваш код для связи');
  expect(await readShownCode()).toBe(code);
});

it('shares only the code when it was created without a name', async () => {
  const shareText = jest.spyOn(initiator.platform.sharing, 'shareText');
  await pressButtons('Back');
  fireEvent.press(await screen.findByRole('radio', { name: /Without name/ }));
  await pressButtons('Create code');
  const aliasCode = await readShownCode();
  await waitPastDoubleTap();

  await pressButtons('Share code');

  expect(shareText).toHaveBeenCalledWith(formatCode(aliasCode));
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

  expect(await readShownCode()).toBe(code);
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
