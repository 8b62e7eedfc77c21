import { createConversation } from '../../../test/createTestEnvironment';
import { listStatuses, setAppState } from '../../../test/integration/helpers';
import { SECOND_MS } from '../../model/timer';
import { createMessageListStore } from './messageListStore';
import { createRevealStore } from './revealStore';

/** Opens the recipient's chat on `bodies`, with its list laid out at `position`. */
async function openChat(bodies: string[], position: 'end' | 'beforeEnd' = 'end') {
  const { environment, sender, recipient, senderId, recipientId } = await createConversation();
  const receiveText = (body) => environment.sendText(sender, recipientId, body);
  for (const body of bodies) await receiveText(body);

  const { services, platform } = recipient;
  const list = createMessageListStore(services, platform.appState, senderId);
  const reveal = createRevealStore(services, platform.screenReader, list, senderId).getState();
  list.getState().start();
  reveal.start();
  reveal.setChatVisible(true);
  await environment.waitUntilIdle();
  list.getState().setPosition(position);
  await environment.waitUntilIdle();

  const getStatuses = () => listStatuses(recipient, senderId);
  return { environment, recipient, list, reveal, receiveText, getStatuses };
}

describe('reveal store', () => {
  it('reveals on opening', async () => {
    const { getStatuses } = await openChat(['a', 'b']);

    expect(await getStatuses()).toEqual(['read', 'read']);
  });

  it('does not reveal when the list reaches its end later', async () => {
    const { environment, list, getStatuses } = await openChat(['a'], 'beforeEnd');

    list.getState().setPosition('end');
    await environment.waitUntilIdle();

    expect(await getStatuses()).toEqual(['delivered']);
  });

  it('does not reveal when a countdown ends', async () => {
    const { environment, receiveText, getStatuses } = await openChat(['a'.repeat(400)]);
    await receiveText('b');

    await environment.advance(31 * SECOND_MS);

    expect(await getStatuses()).toEqual(['delivered']);
  });

  it('does not reveal on a return to the app', async () => {
    const { environment, recipient, reveal, receiveText, getStatuses } = await openChat([]);
    reveal.setChatVisible(false);
    await receiveText('a');
    await setAppState(environment, recipient, 'background');

    await setAppState(environment, recipient, 'active');
    reveal.setChatVisible(true);
    await environment.waitUntilIdle();

    expect(await getStatuses()).toEqual(['delivered']);
  });

  it('reveals one batch for two simultaneous presses of Show next', async () => {
    const { reveal, getStatuses } = await openChat(['a'.repeat(400), 'b']);

    await Promise.all([reveal.showNext(), reveal.showNext()]);

    expect(await getStatuses()).toEqual(['read', 'delivered']);
  });
});
