import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createConversation } from '../../test/createTestEnvironment';
import { readMediaFixture } from '../../test/fakes/mediaFakes';
import { setAppState } from '../../test/integration/helpers';
import { listTemporaryFiles, sendAttachment, sendFile } from '../../test/integration/mediaActions';
import { pressButtons, renderApp } from '../../test/renderApp';
import { DAY_MS } from '../model/timer';

const TEXT = 'Meet at the harbour';

function VideoPlayer({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ seek: jest.fn() }));
  return <View testID="video" {...props} />;
}

/** Renders the recipient's app on the chat, after `send` has sent one message to it. */
async function openChat(send, timer = '5m') {
  const conversation = await createConversation(timer);
  const { environment, recipient } = conversation;
  await send(conversation);
  recipient.platform.views.VideoPlayer = VideoPlayer;
  await renderApp(recipient);
  await pressButtons(/1 new message/);
  const changeAppState = async (state) => {
    await act(() => setAppState(environment, recipient, state));
    await act(() => environment.waitUntilIdle());
  };
  return { recipient, changeAppState };
}

describe('an open chat without an app lock', () => {
  const sendText = ({ environment, sender, recipientId }) =>
    environment.sendText(sender, recipientId, TEXT);
  const findText = () => screen.findByText(new RegExp(TEXT), { includeHiddenElements: true });

  it('is invisible in the background', async () => {
    const { changeAppState } = await openChat(sendText);
    await findText();

    await changeAppState('background');

    expect(screen.getByLabelText('Message')).not.toBeVisible();
  });

  it('removes the sheet of a message in the background', async () => {
    const { changeAppState } = await openChat(sendText);
    const bubble = await screen.findByLabelText(new RegExp(TEXT));
    fireEvent(bubble, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
    await screen.findByText('Copy');

    await changeAppState('background');

    expect(screen.queryByText('Copy')).toBeNull();
  });

  it('is visible again on return', async () => {
    const { changeAppState } = await openChat(sendText);
    await findText();
    await changeAppState('background');

    await changeAppState('active');

    expect(screen.getByLabelText('Message')).toBeVisible();
  });
});

it('does not show an expired long message in the first render of a return', async () => {
  const { recipient, changeAppState } = await openChat(
    ({ environment, sender, recipientId }) =>
      environment.sendText(sender, recipientId, TEXT.repeat(30)),
    'afterRead',
  );
  await pressButtons(/Long message/);
  await screen.findByText(new RegExp(TEXT));
  await changeAppState('background');
  recipient.platform.clock.shiftWallClock(8 * DAY_MS);

  act(() => recipient.platform.appState.setState('active'));

  expect(screen.queryByText(new RegExp(TEXT))).toBeNull();
  await changeAppState('active');
});

describe('an unfinished video', () => {
  async function playVideo() {
    const bytes = readMediaFixture('location.mp4');
    const chat = await openChat(
      (conversation) => sendFile(conversation, { kind: 'video', bytes }),
      'afterRead',
    );
    await pressButtons(/Tap to view/);
    const video = await screen.findByTestId('video');
    fireEvent(video, 'load', 10_000);
    fireEvent(video, 'progress', 4000);
    return chat;
  }

  it('has no plaintext in the background', async () => {
    const { recipient, changeAppState } = await playVideo();

    await changeAppState('background');

    expect(listTemporaryFiles(recipient)).toEqual([]);
  });

  it('is paused at its position on return', async () => {
    const { changeAppState } = await playVideo();
    await changeAppState('background');

    await changeAppState('active');
    const video = await screen.findByTestId('video');
    fireEvent(video, 'load', 10_000);

    expect(video).toHaveProp('paused', true);
    expect(screen.getByText('0:04')).toBeOnTheScreen();
  });
});

describe('an unfinished voice message', () => {
  async function playVoiceMessage() {
    const chat = await openChat(async (conversation) => {
      const recording = await conversation.sender.services.media.startRecording(jest.fn());
      await sendAttachment(conversation, await recording.stop());
    });
    await pressButtons(/^Play/);
    await screen.findByRole('button', { name: /^Pause/ });
    act(() => chat.recipient.platform.audioPlayer.listener.onProgress(400));
    return chat;
  }

  it('has no plaintext in the background', async () => {
    const { recipient, changeAppState } = await playVoiceMessage();

    await changeAppState('background');

    expect(listTemporaryFiles(recipient)).toEqual([]);
  });

  it('resumes at its position on return', async () => {
    const { recipient, changeAppState } = await playVoiceMessage();
    await changeAppState('background');
    await changeAppState('active');

    await pressButtons(/^Play/);
    await screen.findByRole('button', { name: /^Pause/ });

    expect(recipient.platform.audioPlayer).toMatchObject({ state: 'playing', positionMs: 400 });
  });
});
