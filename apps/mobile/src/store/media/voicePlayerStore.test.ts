import { createConversation } from '../../../test/createTestEnvironment';
import {
  getMessage,
  listTemporaryFiles,
  sendAttachment,
} from '../../../test/integration/mediaActions';
import { MINUTE_MS } from '../../model/timer';
import { createVoicePlayerStore } from './voicePlayerStore';

async function receiveVoiceMessage() {
  const conversation = await createConversation();
  const { sender, recipient, senderId } = conversation;
  const recording = await sender.services.media.startRecording(() => undefined);
  const keys = await sendAttachment(conversation, await recording.stop());
  const { audioPlayer } = recipient.platform;
  const store = createVoicePlayerStore(recipient.services, audioPlayer, senderId);
  return { ...conversation, ...keys, audioPlayer, player: store.getState() };
}

describe('voice player store', () => {
  it('starts no "After read" countdown at a pause', async () => {
    const { environment, recipient, incomingKey, player } = await receiveVoiceMessage();
    await player.play(incomingKey.id);

    await player.pause();
    await environment.waitUntilIdle();

    expect((await getMessage(recipient, incomingKey)).readAt).toBeNull();
  });

  it('starts the "After read" countdown at the end of playback', async () => {
    const { environment, recipient, incomingKey, audioPlayer, player } =
      await receiveVoiceMessage();

    await player.play(incomingKey.id);
    audioPlayer.listener.onEnd();
    await environment.waitUntilIdle();

    expect((await getMessage(recipient, incomingKey)).readAt).not.toBeNull();
  });

  it('resumes an unfinished message after another one has played', async () => {
    const { environment, sender, incomingKey, audioPlayer, player, ...conversation } =
      await receiveVoiceMessage();
    const recording = await sender.services.media.startRecording(() => undefined);
    const other = await sendAttachment(
      { environment, sender, ...conversation },
      await recording.stop(),
    );
    await player.play(incomingKey.id);
    audioPlayer.listener.onProgress(400);
    await player.play(other.incomingKey.id);
    await environment.advance(MINUTE_MS);

    await player.play(incomingKey.id);

    expect(audioPlayer).toMatchObject({ state: 'playing', positionMs: 400 });
  });

  it('leaves a message that the player rejects unread', async () => {
    const { recipient, incomingKey, audioPlayer, player } = await receiveVoiceMessage();
    jest.spyOn(audioPlayer, 'start').mockRejectedValue(new Error('Unsupported codec'));

    await player.play(incomingKey.id).catch(() => undefined);

    expect(await getMessage(recipient, incomingKey)).toMatchObject({
      status: 'delivered',
      hasOpenFailed: true,
    });
  });

  it('stops when the sender deletes the message for both', async () => {
    const { environment, sender, incomingKey, outgoingKey, audioPlayer, player } =
      await receiveVoiceMessage();
    await player.play(incomingKey.id);

    await sender.services.messages.deleteForBoth(outgoingKey);
    await environment.waitUntilIdle();

    expect(audioPlayer.state).toBe('stopped');
  });

  it('leaves a paused message paused after a seek', async () => {
    const { incomingKey, audioPlayer, player } = await receiveVoiceMessage();
    await player.play(incomingKey.id);
    await player.pause();

    await player.seek(incomingKey.id, 600);

    expect(audioPlayer).toMatchObject({ state: 'paused', positionMs: 600 });
  });

  it('applies a seek in an unloaded message only when it is played', async () => {
    const { incomingKey, audioPlayer, player } = await receiveVoiceMessage();
    await player.seek(incomingKey.id, 600);
    expect(audioPlayer.state).toBe('stopped');

    await player.play(incomingKey.id);

    expect(audioPlayer).toMatchObject({ state: 'playing', positionMs: 600 });
  });

  it('applies a rate chosen during a pause when playback resumes', async () => {
    const { incomingKey, audioPlayer, player } = await receiveVoiceMessage();
    await player.play(incomingKey.id);
    await player.pause();
    await player.selectNextRate();
    expect(audioPlayer.rate).toBe(1);

    await player.play(incomingKey.id);

    expect(audioPlayer.rate).toBe(1.5);
  });

  it('deletes the plaintext of a file that the player rejects', async () => {
    const { recipient, incomingKey, audioPlayer, player } = await receiveVoiceMessage();
    jest.spyOn(audioPlayer, 'start').mockRejectedValue(new Error('Unsupported codec'));

    await expect(player.play(incomingKey.id)).rejects.toMatchObject({ reason: 'unplayable' });

    expect(listTemporaryFiles(recipient)).toEqual([]);
  });
});

describe('consecutive voice messages', () => {
  /** Sends a voice message for each timer, or a text for "text", and plays the first to its end. */
  async function playFirstToEnd(entries) {
    const conversation = await createConversation();
    const { environment, sender, recipient, senderId, recipientId } = conversation;
    for (const entry of entries) {
      if (entry === 'text') {
        await sender.services.messages.sendText({
          contactId: recipientId,
          body: 'Hi',
          replyToId: null,
        });
      } else {
        await sender.services.contacts.setTimer(recipientId, entry);
        const recording = await sender.services.media.startRecording(() => undefined);
        await sendAttachment(conversation, await recording.stop());
      }
    }
    const ids = (await recipient.listMessages(senderId)).map(({ id }) => id);
    const { audioPlayer } = recipient.platform;
    const store = createVoicePlayerStore(recipient.services, audioPlayer, senderId);
    await store.getState().play(ids[0]);
    audioPlayer.listener.onEnd();
    await environment.waitUntilIdle();
    return { ids, state: store.getState() };
  }

  it('play automatically with fixed timers', async () => {
    const { ids, state } = await playFirstToEnd(['1h', '1d']);

    expect(state).toMatchObject({ messageId: ids[1], phase: 'playing' });
  });

  it.each([
    ['an "After read" message', ['1h', 'afterRead']],
    ['a text', ['1h', 'text', '1h']],
  ])('stop at %s', async (_, entries) => {
    const { state } = await playFirstToEnd(entries);

    expect(state.phase).toBe('idle');
  });
});
