import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestEnvironment } from '../../test/createTestEnvironment';
import { pressButtons, renderApp } from '../../test/renderApp';

let device;

beforeEach(async () => {
  device = await createTestEnvironment().createDevice({ nickname: 'Wren' });
  await renderApp(device);
  await screen.findByText('No connections yet');
});

async function chooseRussianInSettings() {
  await pressButtons('Settings', /^Language/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Русский' }));
  await screen.findByText('Язык');
}

it('stays in Settings when a language is chosen there', async () => {
  await chooseRussianInSettings();

  expect(screen.getByRole('heading', { name: 'Настройки' })).toBeOnTheScreen();
});

it('applies a chosen language to the screens lower in the stack', async () => {
  await chooseRussianInSettings();

  await pressButtons('Назад');

  expect(await screen.findByText('Пока нет контактов')).toBeOnTheScreen();
});

it('keeps a chosen language after a restart', async () => {
  await chooseRussianInSettings();
  screen.unmount();

  await device.restart();
  await renderApp(device);

  expect(await screen.findByText('Пока нет контактов')).toBeOnTheScreen();
});

it('follows the phone’s new language on a return to the app', async () => {
  await act(async () => device.platform.appState.setState('background'));
  device.platform.localization.phoneLocale.languageCodes = ['ru'];

  await act(async () => device.platform.appState.setState('active'));

  expect(await screen.findByText('Пока нет контактов')).toBeOnTheScreen();
});
