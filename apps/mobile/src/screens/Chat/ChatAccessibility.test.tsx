import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createTestEnvironment } from '../../../test/createTestEnvironment';
import { readMediaFixture } from '../../../test/fakes/mediaFakes';
import { sendAttachment, sendFiles } from '../../../test/integration/mediaActions';
import { pressButtons, renderApp, runAccessibilityAction } from '../../../test/renderApp';
import { FRAGMENT_BYTES } from '../../model/media';
import { isolateBidi } from '../../model/text';
import { MINUTE_MS, SECOND_MS } from '../../model/timer';
import { ANNOUNCEMENT_DEBOUNCE_MS } from '../useArrivalAnnouncement';

const FROM_PEER = `from ${isolateBidi('Kite')}`;
const PHOTO = { kind: 'image', bytes: readMediaFixture('progressive.jpg') } as const;
const VIDEO = { kind: 'video', bytes: readMediaFixture('location.mp4') } as const;
const DOCUMENT = { fileName: 'plan.pdf', bytes: new Uint8Array(1) };

let environment, device, peer, peerId, ownId;

beforeEach(async () => {
  environment = createTestEnvironment();
  device = await environment.createDevice({ nickname: 'Wren' });
  peer = await environment.createDevice({ nickname: 'Kite' });
  await environment.pairDevices(peer, device);
  peerId = await device.getContactId(peer);
  ownId = await peer.getContactId(device);
  device.platform.screenReader.isEnabled = async () => true;
});

const getPeerConversation = () => ({
  environment,
  sender: peer,
  senderId: peerId,
  recipientId: ownId,
});
const setPeerTimer = (timer) => peer.services.contacts.setTimer(ownId, timer);
const receiveText = (body) => environment.sendText(peer, ownId, body);
const receiveFiles = (...files) => sendFiles(getPeerConversation(), files);
const advanceClock = (durationMs) => act(() => environment.advance(durationMs));

async function receiveVoiceMessage() {
  const recording = await peer.services.media.startRecording(() => undefined);
  await sendAttachment(getPeerConversation(), await recording.stop());
}

async function openChat() {
  await renderApp(device);
  await pressButtons(/Kite/);
  await act(() => environment.waitUntilIdle());
}

async function openChatWithOwnText(timer) {
  await device.services.contacts.setTimer(peerId, timer);
  await environment.sendText(device, peerId, 'hello');
  await openChat();
}

/** The bubble's kind, its timer, the start of its label, and a function that receives it. */
const BUBBLE_KINDS = [
  ['text', '1h', 'Message', () => receiveText('hello')],
  ['emoji', '1h', 'Message', () => receiveText('👍')],
  ['masked text', 'afterRead', 'Hidden message', () => receiveText('hello')],
  ['long message', 'afterRead', 'Long message', () => receiveText('a'.repeat(401))],
  ['photo', '1h', 'Photo', () => receiveFiles(PHOTO)],
  ['photo card', 'afterRead', 'Photo', () => receiveFiles(PHOTO)],
  ['video', '1h', 'Video', () => receiveFiles(VIDEO)],
  ['document', '1h', 'plan.pdf', () => receiveFiles(DOCUMENT)],
  ['voice message', 'afterRead', 'Play voice message', receiveVoiceMessage],
  ['album', '1h', 'Photo 1 of 2', () => receiveFiles(PHOTO, PHOTO)],
  ['album card', 'afterRead', '2 photos', () => receiveFiles(PHOTO, PHOTO)],
] as const;

it.each(BUBBLE_KINDS)(
  'gives a full label and actions to the bubble kind: %s',
  async (_, timer, title, receiveMessage) => {
    await setPeerTimer(timer);
    await receiveMessage();

    await openChat();

    const label = new RegExp(`^${title}.*, ${FROM_PEER}, .*Unread, Disappears`);
    expect((await screen.findByLabelText(label)).props.accessibilityActions).toEqual([
      { name: 'longpress', label: 'Message actions' },
      { name: 'reply', label: 'Reply' },
    ]);
  },
);

it('starts a reply from a screen reader action', async () => {
  await openChatWithOwnText('1h');

  await runAccessibilityAction(/hello/, 'reply');

  expect(await screen.findByRole('button', { name: 'Cancel reply' })).toBeOnTheScreen();
});

describe('a bubble’s label', () => {
  it('states the status and the timer of an own message', async () => {
    await openChatWithOwnText('afterRead');

    expect(
      await screen.findByLabelText(
        'Message, from you, hello, Delivered, Disappears after it’s read',
      ),
    ).toBeOnTheScreen();
  });

  it('states an unconfirmed edit as pending', async () => {
    await openChatWithOwnText('1h');
    await act(() => environment.setOnline(peer, false));
    const [message] = await device.listMessages(peerId);

    await act(() => device.services.messages.editMessage(message, 'goodbye'));

    expect(await screen.findByLabelText(/goodbye, Pending, Edit pending/)).toBeOnTheScreen();
  });

  it('does not change while the countdown shows seconds', async () => {
    await openChatWithOwnText('5m');
    await advanceClock(4 * MINUTE_MS + SECOND_MS);
    const initialLabel = screen.getByLabelText(/hello/).props['aria-label'];

    await advanceClock(58 * SECOND_MS);

    expect(screen.getByLabelText(initialLabel)).toBeOnTheScreen();
  });

  it('changes when the time left crosses a minute', async () => {
    await advanceClock(20 * SECOND_MS);
    await openChatWithOwnText('5m');

    await advanceClock(4 * MINUTE_MS + SECOND_MS);

    expect(screen.getByLabelText(/hello.*Disappears in less than a minute$/)).toBeOnTheScreen();
  });

  it('omits the progress of a download', async () => {
    await receiveFiles(DOCUMENT);
    const { messages: service } = device.services;
    const page = await service.loadInitialPage(peerId);
    const [message] = page.messages;
    const progress = { state: 'downloading', nextFragmentIndex: 3, sizeBytes: 9 * FRAGMENT_BYTES };
    const messages = [{ ...message, media: { ...message.media, ...progress } }];
    jest.spyOn(service, 'loadInitialPage').mockResolvedValue({ ...page, messages });

    await openChat();

    await screen.findByText('Receiving · 3 of 9 MB');
    const expectedLabel = `plan.pdf, Transfer in progress, ${FROM_PEER}, Unread, Disappears after it’s opened`;
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('replaces the countdown, which changes every second', async () => {
    await openChatWithOwnText('5m');

    expect(
      await screen.findByTestId('countdown', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(screen.queryByTestId('countdown')).toBeNull();
  });

  it('omits masked text, also from its actions', async () => {
    await receiveText('secret at https://secret.example.org');

    await openChat();

    const bubble = await screen.findByLabelText(/^Hidden message/);
    expect(JSON.stringify(bubble.props.accessibilityActions)).not.toContain('secret');
    expect(screen.queryByLabelText(/secret/, { includeHiddenElements: true })).toBeNull();
  });

  it('is translated, with its actions', async () => {
    device.platform.localization.phoneLocale.languageCodes = ['es'];

    await openChatWithOwnText('afterRead');

    const bubble = await screen.findByLabelText(/^Mensaje, de tu parte, hello, Entregado/);
    expect(bubble.props.accessibilityActions).toContainEqual({ name: 'reply', label: 'Responder' });
  });
});

describe('an announcement', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  const setAppState = (state) => act(async () => device.platform.appState.setState(state));

  /** Discards the announcement of the empty state. */
  async function openEmptyChat() {
    await openChat();
    announce.mockClear();
  }

  async function listAnnouncements() {
    await advanceClock(ANNOUNCEMENT_DEBOUNCE_MS);
    return announce.mock.calls.flat();
  }

  beforeEach(() => announce.mockClear());

  it.each(['afterRead', '1h'])('omits the content of an arrival with timer=%s', async (timer) => {
    await setPeerTimer(timer);
    await openEmptyChat();

    await act(() => receiveText('secret'));

    expect(await listAnnouncements()).toEqual(['New message']);
  });

  it('is made once for a batch', async () => {
    await openEmptyChat();

    for (const body of ['a', 'b', 'c']) await act(() => receiveText(body));

    expect(await listAnnouncements()).toEqual(['3 new messages']);
  });

  it('is made again for a later arrival', async () => {
    await openEmptyChat();
    await act(() => receiveText('a'));
    await advanceClock(ANNOUNCEMENT_DEBOUNCE_MS);

    await act(() => receiveText('b'));

    expect(await listAnnouncements()).toEqual(['New message', 'New message']);
  });

  it('is not made for a message that arrived before the chat opened', async () => {
    await receiveText('a');

    await openChat();

    expect(await listAnnouncements()).toEqual([]);
  });

  it('is made on Chats, for the arrival alone', async () => {
    await receiveText('a');
    await renderApp(device);
    await screen.findByRole('button', { name: /Kite/ });

    await act(() => receiveText('b'));

    expect(await listAnnouncements()).toEqual(['New message']);
  });

  it('is not made behind another screen', async () => {
    await openEmptyChat();
    await pressButtons('Chat menu', /Safety fingerprint/);
    await screen.findByText('Contact details');

    await act(() => receiveText('a'));

    expect(await listAnnouncements()).toEqual([]);
  });

  it('is cancelled when the app leaves the foreground', async () => {
    await openEmptyChat();
    await act(() => receiveText('a'));

    await setAppState('background');

    expect(await listAnnouncements()).toEqual([]);
  });

  it.each([
    ['an arrival', () => receiveText('a')],
    ['the end of the pairing', () => peer.services.contacts.removeContact(ownId)],
  ])('is not made for %s behind the lock screen', async (_, causeEvent) => {
    await device.services.appLock.setDelayMs(0);
    await openEmptyChat();
    device.platform.authenticator.result = 'rejected';
    await setAppState('background');
    await setAppState('active');
    await screen.findByRole('button', { name: 'Unlock' });
    announce.mockClear();

    await act(causeEvent);
    await act(() => environment.waitUntilIdle());

    expect(await listAnnouncements()).toEqual([]);
  });
});

describe('the screen reader’s focus', () => {
  let focusedLabels;

  beforeEach(async () => {
    focusedLabels = [];
    device.platform.screenReader.moveFocus = (view) => focusedLabels.push(view.props['aria-label']);
    await receiveText('first');
    await receiveText('second');
    await openChat();
  });

  it('moves to the text that a tap reveals', async () => {
    const [, secondBubble] = await screen.findAllByLabelText(/^Hidden message/);

    await act(async () => fireEvent.press(secondBubble, { nativeEvent: {} }));

    await waitFor(() => expect(focusedLabels).toEqual([expect.stringContaining('second')]));
  });

  it('moves to the first text that Show next reveals', async () => {
    await pressButtons('Show next');

    await waitFor(() => expect(focusedLabels).toEqual([expect.stringContaining('first')]));
  });
});

it('moves the screen reader’s focus to the title of a sheet’s second step', async () => {
  const focusedTitles: string[] = [];
  device.platform.screenReader.moveFocus = (heading) =>
    focusedTitles.push(heading.props.children?.props.children);
  await openChat();
  await pressButtons('Chat menu', /^Connection expiry/);
  await waitFor(() => expect(focusedTitles).toContain('End this connection'));

  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'In 1 hour' })));

  await waitFor(() => expect(focusedTitles.at(-1)).toBe('End in 1 hour?'));
});
