import { act, screen, waitFor } from '@testing-library/react-native';
import { createConversation } from '../../../../test/createTestEnvironment';
import { sendAttachment } from '../../../../test/integration/mediaActions';
import { pressButtons, renderApp, runAccessibilityAction } from '../../../../test/renderApp';

async function playVoiceMessage() {
  const conversation = await createConversation('1h');
  const { sender, recipient } = conversation;
  sender.platform.recorder.durationMs = 10_000;
  const recording = await sender.services.media.startRecording(() => undefined);
  await sendAttachment(conversation, await recording.stop());
  await renderApp(recipient);
  await pressButtons(/Initiator/);
  await pressButtons(/^Play voice message/);
  await screen.findByLabelText(/^Pause voice message/);
  return recipient.platform.audioPlayer;
}

it.each([
  ['increment', 6000],
  ['decrement', 4000],
])('seeks from 5000 ms on the %s action to %i ms', async (actionName, expectedPositionMs) => {
  const audioPlayer = await playVoiceMessage();
  await act(async () => audioPlayer.listener.onProgress(5000));

  await runAccessibilityAction('Playback position', actionName);

  await waitFor(() => expect(audioPlayer.positionMs).toBe(expectedPositionMs));
});

it('gives a screen reader the position as the value of an adjustable control', async () => {
  const audioPlayer = await playVoiceMessage();

  await act(async () => audioPlayer.listener.onProgress(5000));

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:05 of 0:10' });
});
