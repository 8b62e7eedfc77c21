import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestEnvironment } from '../../../test/createTestEnvironment';
import { pressButtons, renderApp, runAccessibilityAction } from '../../../test/renderApp';
import { waitUntil } from '../../../test/waitUntil';
import { MINUTE_MS, SECOND_MS } from '../../model/timer';
import { Bubble } from './bubble/Bubble';

jest.mock('./bubble/Bubble', () => ({
  Bubble: jest.fn(jest.requireActual('./bubble/Bubble').Bubble),
}));

let environment, device, peer, peerId, ownId;

beforeEach(async () => {
  environment = createTestEnvironment();
  device = await environment.createDevice({ nickname: 'Wren' });
  peer = await environment.createDevice({ nickname: 'Kite' });
  await environment.pairDevices(peer, device);
  peerId = await device.getContactId(peer);
  ownId = await peer.getContactId(device);
});

async function receiveText(body) {
  await peer.services.messages.sendText({ contactId: ownId, body, replyToId: null });
  await waitUntil(async () => (await device.listBodies(peerId)).includes(body));
}

async function openChat() {
  await renderApp(device);
  await pressButtons(/Kite/);
}

it('re-renders no bubble when a countdown ticks', async () => {
  await device.services.contacts.setTimer(peerId, '5m');
  await device.services.messages.sendText({
    contactId: peerId,
    body: 'hello',
    replyToId: null,
  });
  await openChat();
  await screen.findByLabelText(/hello, Delivered/);
  await act(() => environment.advance(4.5 * MINUTE_MS));
  jest.mocked(Bubble).mockClear();

  await act(() => environment.advance(2 * SECOND_MS));

  expect(screen.getByText(/^2\ds$/, { includeHiddenElements: true })).toBeOnTheScreen();
  expect(Bubble).not.toHaveBeenCalled();
});

it('reveals a short message when the chat opens', async () => {
  await receiveText('hello');

  await openChat();

  expect(await screen.findByText('30s', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('labels the header’s timer as that of the user’s own messages', async () => {
  await openChat();

  expect(await screen.findByText(/^Yours.*after read$/i)).toBeOnTheScreen();
});

it.each([
  ['7d', /now on\. The latest message here from .Kite. goes after 7 days\.$/],
  ['1h', /now on\.$/],
])('describes a peer’s %s timer in the Timer sheet beside an own 1h', async (timer, expected) => {
  await device.services.contacts.setTimer(peerId, '1h');
  await peer.services.contacts.setTimer(ownId, timer);
  await receiveText('hello');
  await openChat();

  await pressButtons(/^Disappearing timer/);
  await act(() => environment.waitUntilIdle());

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('closes the actions sheet when its message expires', async () => {
  await peer.services.contacts.setTimer(ownId, '5m');
  await receiveText('hello');
  await openChat();
  await runAccessibilityAction(/hello/, 'longpress');
  await screen.findByText('Delete for me');

  await act(() => environment.advance(6 * MINUTE_MS));

  await waitFor(() => expect(screen.queryByText('Delete for me')).toBeNull());
});

it('offers Delete for both only on the user’s own messages', async () => {
  await receiveText('hello');
  await openChat();

  await runAccessibilityAction(/hello/, 'longpress');

  await screen.findByText('Delete for me');
  expect(screen.queryByText('Delete for both')).toBeNull();
});

it.each([
  ['en', 60, true],
  ['en', -60, false],
  ['ar', -60, true],
  ['ar', 60, false],
])(
  'in language=%s, replies on a swipe of %i points: %s',
  async (language, translationX, expected) => {
    device.platform.localization.phoneLocale.languageCodes = [language];
    await peer.services.contacts.setTimer(ownId, '1h');
    await receiveText('hello');
    await openChat();
    await screen.findByText('hello');

    const events = [{ translationX: 0 }, { translationX: 0 }, { translationX }, { translationX }];
    await act(async () => fireGestureHandler(getByGestureTestId('swipe-to-reply'), events));

    await act(() => environment.advance(SECOND_MS));
    const { replyToId } = await device.services.contacts.getDraft(peerId);
    expect(replyToId !== null).toBe(expected);
  },
);

it('records hands-free when a screen reader activates the microphone', async () => {
  await openChat();

  await runAccessibilityAction('Record voice message', 'activate');

  expect(await screen.findByRole('button', { name: 'Discard recording' })).toBeOnTheScreen();
  await waitFor(() => expect(device.platform.recorder.isRecording).toBe(true));
});

it('turns the microphone off when the pairing ends', async () => {
  await openChat();
  await runAccessibilityAction('Record voice message', 'activate');
  await waitFor(() => expect(device.platform.recorder.isRecording).toBe(true));

  await act(() => peer.services.contacts.removeContact(ownId));

  await screen.findByText('This connection has ended');
  await waitFor(() => expect(device.platform.recorder.isRecording).toBe(false));
});

it('names the limit and disables Send for a message that is too long', async () => {
  await openChat();

  fireEvent.changeText(await screen.findByLabelText('Message'), 'é'.repeat(10_002));

  expect(screen.getByText('The limit is 10,000 characters. Remove 2 to send.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('shows an update prompt for a message of an unknown kind', async () => {
  await receiveText('hello');
  const page = await device.services.messages.loadInitialPage(peerId);
  const messages = [{ ...page.messages[0], kind: 'unsupported' as const, body: null, readAt: 0 }];
  jest.spyOn(device.services.messages, 'loadInitialPage').mockResolvedValue({ ...page, messages });
  jest.spyOn(device.services.messages, 'getMessages').mockResolvedValue(messages);

  await openChat();

  expect(await screen.findByText('Update Mayfly to see this message')).toBeOnTheScreen();
});
