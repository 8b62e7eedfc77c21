import { createConversation } from '../../../test/createTestEnvironment';
import { listFragmentFiles, listTemporaryFiles } from '../../../test/integration/mediaActions';
import { MAX_VOICE_DURATION_MS } from '../../model/media';
import { DAY_MS, SECOND_MS } from '../../model/timer';
import { createVoiceRecorderStore } from './voiceRecorderStore';

async function openRecorder() {
  const conversation = await createConversation();
  const store = createVoiceRecorderStore(conversation.sender.services, conversation.recipientId);
  const stop = store.getState().start();
  return { ...conversation, store, recorder: store.getState(), stop };
}

describe('voice recorder store', () => {
  it('sends nothing when the button is released before the recorder has started', async () => {
    const { recorder, sender } = await openRecorder();

    const [, outcome] = await Promise.all([
      recorder.startRecording({ isLocked: false }),
      recorder.send(null),
    ]);

    expect(outcome).toBe('tooShort');
    expect(sender.platform.recorder.isRecording).toBe(false);
  });

  it('stops at the limit without sending', async () => {
    const { environment, recorder, store, sender, recipientId } = await openRecorder();
    await recorder.startRecording({ isLocked: true });

    await environment.advance(MAX_VOICE_DURATION_MS);

    expect(store.getState()).toMatchObject({ phase: 'stopped', stopReason: 'limit' });
    expect(await sender.listMessages(recipientId)).toEqual([]);
  });

  it('keeps a recording on a full disk and sends it once there is space', async () => {
    const { environment, recorder, sender, recipientId } = await openRecorder();
    await recorder.startRecording({ isLocked: false });
    await environment.advance(SECOND_MS);
    sender.platform.disk.setFull(true);
    await expect(recorder.send(null)).rejects.toMatchObject({ reason: 'diskFull' });

    sender.platform.disk.setFull(false);
    await recorder.send(null);

    expect(await sender.listMessages(recipientId)).toMatchObject([{ kind: 'voice' }]);
    expect(listTemporaryFiles(sender)).toEqual([]);
  });

  it('keeps a recording after the trial and sends it after a subscription', async () => {
    const { environment, recorder, sender, recipientId } = await openRecorder();
    await environment.advance(8 * DAY_MS);
    await recorder.startRecording({ isLocked: false });
    await environment.advance(SECOND_MS);
    await expect(recorder.send(null)).rejects.toMatchObject({ reason: 'subscriptionRequired' });

    await sender.services.subscription.subscribe();
    await recorder.send(null);

    expect(await sender.listMessages(recipientId)).toMatchObject([{ kind: 'voice' }]);
  });

  it('keeps no plaintext of an interrupted recording', async () => {
    const { environment, recorder, sender } = await openRecorder();
    await recorder.startRecording({ isLocked: true });
    await environment.advance(SECOND_MS);

    recorder.interrupt();
    await environment.waitUntilIdle();

    expect(listTemporaryFiles(sender)).toEqual([]);
  });

  it('deletes an interrupted recording when the chat closes', async () => {
    const { environment, recorder, stop, sender } = await openRecorder();
    await recorder.startRecording({ isLocked: true });
    await environment.advance(SECOND_MS);
    recorder.interrupt();
    await environment.waitUntilIdle();
    expect(listFragmentFiles(sender)).toHaveLength(1);

    stop();
    await environment.waitUntilIdle();

    expect(sender.platform.files.listFiles()).toEqual([]);
  });
});
