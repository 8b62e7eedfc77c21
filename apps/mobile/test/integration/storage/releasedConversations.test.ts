import { SECOND_MS } from '../../../src/model/timer';
import type { TestDevice } from '../../createTestDevice';
import scenario from '../../fixtures/released/scenario.json';
import { restoreDevice, restoreRelay, type ReleasedDevice } from '../../restoreReleasedData';
import type { TestEnvironment } from '../../testEnvironment';
import { findContactId, findMessage, readDocument } from './releasedMessages';

const BOTH_RECEIVED = [{ direction: 'in' }, { direction: 'in' }];

/** Brings the owner and one other device online, and lets their pending retries run. */
async function restoreConversation(name: ReleasedDevice) {
  const environment = await restoreRelay();
  const owner = await restoreDevice(environment, 'owner');
  const other = await restoreDevice(environment, name);
  await environment.advance(2 * SECOND_MS);
  return { environment, owner, other };
}

/** Sends a new message in each direction, and returns what each recipient stored. */
async function exchangeMessages(
  environment: TestEnvironment,
  owner: TestDevice,
  other: TestDevice,
  nickname: string,
) {
  await environment.sendText(owner, await findContactId(owner, nickname), 'question');
  await environment.sendText(other, await findContactId(other, 'Owner'), 'answer');
  return [
    await findMessage(other, 'Owner', 'question'),
    await findMessage(owner, nickname, 'answer'),
  ];
}

describe('released data, back online', () => {
  it.each([
    ['peer', 'Peer'],
    ['silent', 'Silent'],
    ['joiner', 'Joiner'],
  ] as const)('continues the conversation with %s in both directions', async (name, nickname) => {
    const { environment, owner, other } = await restoreConversation(name);

    const received = await exchangeMessages(environment, owner, other, nickname);

    expect(received).toMatchObject(BOTH_RECEIVED);
    expect([...owner.taskErrors, ...other.taskErrors]).toEqual([]);
  });

  it('delivers sent, sealed and unsealed messages', async () => {
    const { owner, other: peer } = await restoreConversation('peer');

    for (const body of ['sent', 'sealed', 'unsealed']) {
      expect(await findMessage(peer, 'Owner', body)).toMatchObject({ direction: 'in' });
      expect(await findMessage(owner, 'Peer', body)).toMatchObject({ status: 'delivered' });
    }
  });

  it('applies sealed and unsealed deletion requests', async () => {
    const { other: peer } = await restoreConversation('peer');

    expect(await findMessage(peer, 'Owner', 'deleted by a sealed request')).toBeUndefined();
    expect(await findMessage(peer, 'Owner', 'deleted by an unsealed request')).toBeUndefined();
  });

  it('sends a reaction that had exhausted its retries', async () => {
    const { other: peer } = await restoreConversation('peer');

    expect(await findMessage(peer, 'Owner', 'reply')).toMatchObject({ peerReaction: '❤️' });
  });

  it.each(['failed', 'failed.txt'])('sends "%s" only when the user resends it', async (label) => {
    const { environment, owner, other: peer } = await restoreConversation('peer');
    expect(await findMessage(peer, 'Owner', label)).toBeUndefined();

    await owner.services.messages.resend(await findMessage(owner, 'Peer', label));
    await environment.waitUntilIdle();

    expect(await findMessage(owner, 'Peer', label)).toMatchObject({ status: 'delivered' });
  });

  it('opens an envelope that waited on the relay', async () => {
    const { owner } = await restoreConversation('peer');

    expect(await findMessage(owner, 'Peer', 'on the relay')).toMatchObject({ direction: 'in' });
  });

  async function deliverDelayedEnvelopes(): Promise<TestDevice> {
    const { environment, owner } = await restoreConversation('peer');
    scenario.delayedEnvelopes.forEach((envelope) => environment.relay.deliverEnvelope(envelope));
    await environment.waitUntilIdle();
    return owner;
  }

  it('opens a delayed envelope with its skipped key', async () => {
    const owner = await deliverDelayedEnvelopes();

    expect(await findMessage(owner, 'Peer', 'delayed')).toMatchObject({ direction: 'in' });
  });

  it('does not store a delayed message that was deleted', async () => {
    const owner = await deliverDelayedEnvelopes();

    expect(await findMessage(owner, 'Peer', 'delayed and deleted')).toBeUndefined();
  });

  it('reports the reading of an unread message', async () => {
    const { environment, owner, other: peer } = await restoreConversation('peer');
    const { contactId, id } = await findMessage(owner, 'Peer', 'unread, after read');

    await owner.services.messages.markRead(contactId, [id]);
    await environment.waitUntilIdle();

    expect(await findMessage(peer, 'Owner', 'unread, after read')).toMatchObject({
      status: 'read',
    });
  });

  it('completes the transfers in both directions', async () => {
    const { owner, other: peer } = await restoreConversation('peer');

    expect(await readDocument(owner, 'Peer', 'downloading.txt')).toBe(
      'Contents of downloading.txt',
    );
    expect(await readDocument(peer, 'Owner', 'uploading.txt')).toBe('Contents of uploading.txt');
    expect(await readDocument(peer, 'Owner', 'uploaded.txt')).toBe('Contents of uploaded.txt');
  });

  it('deletes the fragments of a deleted file from the relay', async () => {
    const environment = await restoreRelay();
    expect(environment.relay.getFragmentCount(scenario.deletedMediaId)).toBe(1);

    await restoreDevice(environment, 'owner');

    expect(environment.relay.getFragmentCount(scenario.deletedMediaId)).toBe(0);
  });

  it('sends the deletion request of a removed contact, and then unpairs', async () => {
    const { environment, owner, other: removed } = await restoreConversation('removed');

    expect(await findMessage(removed, 'Owner', 'deleted before the removal')).toBeUndefined();
    expect(environment.relay.state.isPaired(owner.deviceId, removed.deviceId)).toBe(false);
  });

  it('sends a message that waited for its session', async () => {
    const { other: silent } = await restoreConversation('silent');

    expect(await findMessage(silent, 'Owner', 'waits for the session')).toBeDefined();
  });

  it('collects a claim and opens the message that followed it', async () => {
    const { owner } = await restoreConversation('joiner');

    expect(await findMessage(owner, 'Joiner', 'before the claim was collected')).toBeDefined();
  });

  it('pairs through the open code', async () => {
    const environment = await restoreRelay();
    const owner = await restoreDevice(environment, 'owner');
    const newcomer = await environment.createDevice();

    await newcomer.services.pairing.claimCode(
      { code: scenario.openCode, initiatorId: null },
      'Newcomer',
    );
    await environment.waitUntilIdle();

    const received = await exchangeMessages(environment, owner, newcomer, 'Newcomer');
    expect(received).toMatchObject(BOTH_RECEIVED);
  });

  it('purges the relay data of a wiped identity', async () => {
    const environment = await restoreRelay();
    const listInitiatorIds = () =>
      environment.relay.state.codes.map(({ initiator }) => initiator.deviceId);
    expect(listInitiatorIds()).toContain(scenario.wipedDeviceId);

    await restoreDevice(environment, 'joiner');

    expect(listInitiatorIds()).not.toContain(scenario.wipedDeviceId);
  });
});
