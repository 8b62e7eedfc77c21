import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestEnvironment } from '../../../test/createTestEnvironment';
import { pressButtons, renderApp } from '../../../test/renderApp';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

let environment, device;

beforeEach(async () => {
  environment = createTestEnvironment();
  device = await environment.createDevice({ hasIdentity: false });
  await renderApp(device);
});

const typeNickname = (text) => fireEvent.changeText(screen.getByLabelText(/Nickname/), text);

it.each([
  ['32 accented letters', 'é'.repeat(32), 'é'.repeat(32)],
  ['31 letters and a family emoji', 'a'.repeat(31) + FAMILY_EMOJI, 'a'.repeat(31) + FAMILY_EMOJI],
  ['only spaces, as no nickname', '   ', null],
])('accepts %s', async (_, input, expectedNickname) => {
  typeNickname(input);

  await pressButtons('Get started');
  await act(() => environment.waitUntilIdle());

  await screen.findByText('No connections yet');
  expect(device.services.profile.getNickname()).toBe(expectedNickname);
});

it('rejects 33 letters and names the limit', () => {
  typeNickname('a'.repeat(33));

  expect(screen.getByText('Use 32 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get started' })).toBeDisabled();
});

it('keeps the nickname when the key cannot be saved', async () => {
  jest.spyOn(device.platform.keyStore, 'writePrivateKey').mockRejectedValue(new Error('locked'));
  typeNickname('Kite');

  await pressButtons('Get started');

  expect(await screen.findByText(/Couldn’t save your keys/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/Nickname/)).toHaveDisplayValue('Kite');
});
