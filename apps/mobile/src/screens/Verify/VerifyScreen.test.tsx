import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createTestEnvironment } from '../../../test/createTestEnvironment';
import { pressButtons, renderApp } from '../../../test/renderApp';

let contact;

beforeEach(async () => {
  const environment = createTestEnvironment();
  const device = await environment.createDevice({ nickname: 'Wren' });
  await environment.pairDevices(await environment.createDevice({ nickname: 'Kite' }), device);
  [contact] = await device.services.contacts.listContacts();
  await renderApp(device);
  await pressButtons(/Kite/, 'Chat menu', /Safety fingerprint/, /^Verify/);
});

it('spells the safety fingerprint to a screen reader', async () => {
  const label = (await screen.findByTestId('safety-fingerprint')).props['aria-label'];

  expect(label.split(/,? /)).toEqual([...contact.fingerprint.toUpperCase()]);
});

it('announces that the contact was marked as verified', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await pressButtons('Mark as verified');

  await waitFor(() => expect(announce).toHaveBeenCalledWith('Verified'));
});
