import { act, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createConversation } from '../../../../test/createTestEnvironment';
import { pressButtons, renderApp, runAccessibilityAction } from '../../../../test/renderApp';
import { SECOND_MS } from '../../../model/timer';

async function openSenderChat() {
  const conversation = await createConversation();
  const { environment, sender, recipientId } = conversation;
  await renderApp(sender);
  await pressButtons(/Joiner/);
  return {
    sender,
    async recordOneSecond() {
      await waitFor(() => expect(sender.platform.recorder.isRecording).toBe(true));
      await act(() => environment.advance(SECOND_MS));
    },
    async listSentKinds() {
      await act(() => environment.waitUntilIdle());
      return (await sender.listMessages(recipientId)).map(({ kind }) => kind);
    },
  };
}

it.each([
  ['en', -120, []],
  ['en', 120, ['voice']],
  ['ar', 120, []],
  ['ar', -120, ['voice']],
])(
  'in %s, a release after a slide of %i sends %j',
  async (language, translationX, expectedKinds) => {
    const { sender, recordOneSecond, listSentKinds } = await openSenderChat();
    await act(() => sender.runtime.setLanguageChoice(language));
    await act(async () => {});
    const hold = createGestureController('microphone-hold');
    await act(async () => {
      hold.begin();
      hold.activate({ translationX: 0, translationY: 0 });
    });
    await recordOneSecond();

    await act(async () => {
      hold.update({ translationX, translationY: 0 });
      hold.end();
    });

    expect(await listSentKinds()).toEqual(expectedKinds);
  },
);

it('keeps a recording when the language changes', async () => {
  const { sender, recordOneSecond, listSentKinds } = await openSenderChat();
  await runAccessibilityAction('Record voice message', 'activate');
  await recordOneSecond();

  await act(() => sender.runtime.setLanguageChoice('es'));
  await pressButtons('Enviar');

  await waitFor(async () => expect(await listSentKinds()).toEqual(['voice']));
});

describe('a recording that a screen reader starts', () => {
  it.each([
    ['Send', ['voice']],
    ['Discard recording', []],
  ])('ends with %s, which sends %j', async (buttonName, expectedKinds) => {
    const { sender, recordOneSecond, listSentKinds } = await openSenderChat();
    await runAccessibilityAction('Record voice message', 'activate');
    await recordOneSecond();

    await pressButtons(buttonName);

    expect(await listSentKinds()).toEqual(expectedKinds);
    expect(sender.platform.recorder.isRecording).toBe(false);
  });

  it('moves the focus to Send', async () => {
    const { sender } = await openSenderChat();
    const moveFocus = jest.spyOn(sender.platform.screenReader, 'moveFocus');

    await runAccessibilityAction('Record voice message', 'activate');

    await waitFor(() => expect(moveFocus.mock.lastCall?.[0].props.accessibilityLabel).toBe('Send'));
  });
});
