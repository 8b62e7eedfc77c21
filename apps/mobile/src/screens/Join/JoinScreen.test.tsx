import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { createTestEnvironment } from '../../../test/createTestEnvironment';
import { pressButtons, renderApp, SCANNER_TEST_ID, scanQrCode } from '../../../test/renderApp';
import { getSharedCodeText } from '../../features/pairing/sharedText';
import { createQrPayload, formatCode } from '../../model/pairingCode';
import { SECOND_MS } from '../../model/timer';

const CLAIM_OPERATION = /claim/;
const UNKNOWN_DEVICE_ID = 'f'.repeat(64);

let environment, joiner;

beforeEach(async () => {
  environment = createTestEnvironment();
  joiner = await environment.createDevice();
});

async function createPeerCode() {
  const initiator = await environment.createDevice();
  return initiator.services.pairing.createCode('Kite');
}

async function openJoinScreen() {
  await renderApp(joiner);
  await pressButtons('Pair', 'Enter code');
}

const typeCode = (text) => fireEvent.changeText(screen.getByLabelText('Pairing code'), text);
const countClaims = () =>
  environment.relay.requests.filter(({ operation }) => CLAIM_OPERATION.test(operation)).length;

it.each([
  ['in lower case with a hyphen', (code) => formatCode(code).toLowerCase()],
  ['inside the shared sentence', (code) => getSharedCodeText(code, 'Kite')],
])('pairs with a code entered %s', async (_, formatInput) => {
  const { code } = await createPeerCode();
  await openJoinScreen();

  typeCode(formatInput(code));
  await pressButtons('Join');

  expect(await screen.findByText(/Paired with .Kite/)).toBeOnTheScreen();
});

it('spells the typed characters to a screen reader', async () => {
  await openJoinScreen();

  typeCode('k7qm4');

  expect(screen.getByHintText('K 7 Q M, 4')).toBeOnTheScreen();
});

it('replaces typed characters with a pasted code', async () => {
  await openJoinScreen();
  typeCode('ABC');

  typeCode('ABCk7qm-4xwd');

  expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue('K7QM4XWD');
});

it('lets the user choose among the codes in a pasted text', async () => {
  await openJoinScreen();

  typeCode('not K7QM-4XWD but HAVR-CZX2');
  await pressButtons(/HAVR-CZX2/);

  expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue('HAVRCZX2');
});

it.each([
  ['see you when they land', /no code or invitation in that text/],
  ['K7Ж', /never contain “.Ж.”/],
])('explains why %j is not a code', async (text, expectedMessage) => {
  await openJoinScreen();

  typeCode(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('pairs when a code that was scanned offline is scanned again', async () => {
  const { qrPayload } = await createPeerCode();
  await environment.setOnline(joiner, false);
  await openJoinScreen();
  await scanQrCode(qrPayload);
  await screen.findByText('Offline');
  await act(() => environment.setOnline(joiner, true));

  await scanQrCode(qrPayload);

  expect(await screen.findByText(/Paired with/)).toBeOnTheScreen();
});

it('shows Paired once a claim whose response was lost has been finished', async () => {
  const { qrPayload } = await createPeerCode();
  environment.relay.injectFault({ operation: 'POST /codes/:code/claim', effect: 'loseResponse' });
  await openJoinScreen();
  await scanQrCode(qrPayload);

  await act(() => environment.advance(SECOND_MS));

  expect(await screen.findByText(/Paired with/)).toBeOnTheScreen();
});

it('stops the scanner while the field has focus', async () => {
  await openJoinScreen();
  await screen.findByTestId(SCANNER_TEST_ID);

  fireEvent(screen.getByLabelText('Pairing code'), 'focus');
  expect(screen.queryByTestId(SCANNER_TEST_ID)).toBeNull();

  fireEvent(screen.getByLabelText('Pairing code'), 'blur');
  expect(screen.getByTestId(SCANNER_TEST_ID)).toBeOnTheScreen();
});

it('removes the focus when the keyboard is hidden', async () => {
  await openJoinScreen();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  DeviceEventEmitter.emit('keyboardDidHide', {});

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('hints at an ambiguous character instead of sending the code', async () => {
  await openJoinScreen();

  typeCode('K7QM4XW0');
  await pressButtons('Join');

  expect(screen.getByText(/never contain 0, O, 1 or I/)).toBeOnTheScreen();
  expect(countClaims()).toBe(0);
});

it('rejects an unrelated QR code without a request', async () => {
  await openJoinScreen();

  await scanQrCode('https://example.com/menu');

  expect(screen.getByText('Not a pairing code')).toBeOnTheScreen();
  expect(countClaims()).toBe(0);
});

it('keeps scanning after an unrelated QR code', async () => {
  const { qrPayload } = await createPeerCode();
  await openJoinScreen();
  await scanQrCode('https://example.com/menu');

  await scanQrCode(qrPayload);

  expect(await screen.findByText(/Paired with/)).toBeOnTheScreen();
});

it('claims a code once while it stays in front of the camera', async () => {
  const payload = createQrPayload('K7QM4XWD', UNKNOWN_DEVICE_ID);
  await openJoinScreen();
  await scanQrCode(payload);
  await screen.findByText('Code not found or expired');

  await scanQrCode(payload);

  expect(countClaims()).toBe(1);
});

it('checks the scanned device ID again when Join is pressed after a key mismatch', async () => {
  const { code } = await createPeerCode();
  await openJoinScreen();
  await scanQrCode(createQrPayload(code, UNKNOWN_DEVICE_ID));
  await screen.findByText(/key doesn’t match/);
  const claimCode = jest.spyOn(joiner.services.pairing, 'claimCode');

  await pressButtons('Join');

  expect(claimCode).toHaveBeenCalledWith({ code, initiatorId: UNKNOWN_DEVICE_ID }, null);
});

it('explains that a code is the user’s own', async () => {
  await openJoinScreen();
  const { code } = await act(() => joiner.services.pairing.createCode(null));

  typeCode(code);
  await pressButtons('Join');

  expect(await screen.findByText(/your own code/)).toBeOnTheScreen();
});

it('opens the existing chat for the code of a contact', async () => {
  joiner = await environment.createDevice({ nickname: 'Wren' });
  const initiator = await environment.createDevice({ nickname: 'Kite' });
  await environment.pairDevices(initiator, joiner);
  const { code } = await initiator.services.pairing.createCode('Kite');
  await openJoinScreen();

  typeCode(code);
  await pressButtons('Join');

  expect(await screen.findByRole('button', { name: 'Chat menu' })).toBeOnTheScreen();
  expect(screen.getByText('You’re already connected')).toBeOnTheScreen();
});

it('keeps the text field when the camera is denied', async () => {
  joiner.platform.permissions.denied.add('camera');

  await openJoinScreen();

  expect(await screen.findByText('Camera off — type the code')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pairing code')).toBeEnabled();
});
