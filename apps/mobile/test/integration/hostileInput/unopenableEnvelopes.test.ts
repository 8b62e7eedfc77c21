import { randomUUID } from 'node:crypto';

import * as chainGap from '../../../src/crypto/chainGap';
import { decodeFrame, encodePrefix } from '../../../src/crypto/frame';
import { createIdentity, deriveSharedKey } from '../../../src/crypto/keys';
import { decryptOuterLayer, encryptOuterLayer } from '../../../src/crypto/outerLayer';
import * as ratchet from '../../../src/crypto/ratchet';
import { generateKeyPair } from '../../../src/crypto/ratchetPrimitives';
import { HOUR_MS } from '../../../src/model/timer';
import { createConversation } from '../../createTestEnvironment';
import { waitForNextTask, waitUntil } from '../../waitUntil';
import { listStatuses, setAppState, SKIP_OFFERS } from '../helpers';

const LARGE_GAP = chainGap.MAX_SKIP_PER_STEP + 1;

afterEach(() => jest.restoreAllMocks());

/** A conversation in which the test can also write frames as the sender. */
async function createForgeableConversation() {
  const conversation = await createConversation('1d');
  const { environment, sender, recipient, recipientId } = conversation;
  const { relay } = environment;
  const [senderIdentity, recipientIdentity] = [sender, recipient].map((device) =>
    createIdentity(device.platform.keyStore.privateKey),
  );
  const sharedKey = deriveSharedKey(senderIdentity, recipientIdentity.publicKey);
  await environment.sendText(sender, recipientId, 'first');
  const template = relay.acceptedEnvelopes.findLast(({ from }) => from === sender.deviceId);

  const countQueued = () => relay.getEnvelopes(recipient.deviceId).length;
  const deliverFrame = (frame: Uint8Array) =>
    relay.deliverEnvelope(encryptOuterLayer(sharedKey, { ...template, id: randomUUID() }, frame));

  /** Requires MAX_SKIP keys in the current chain and again in a new one, and then fails. */
  function deliverSkipRequest() {
    const { messageNumber } = decodeFrame(decryptOuterLayer(sharedKey, template)).header;
    const header = {
      ratchetKey: generateKeyPair().publicKey,
      previousChainLength: messageNumber + ratchet.MAX_SKIP,
      messageNumber: ratchet.MAX_SKIP,
    };
    const frame = new Uint8Array(512);
    frame.set(encodePrefix(header, null));
    deliverFrame(frame);
  }

  async function waitForEmptyQueue() {
    await waitUntil(() => countQueued() === 0);
    await environment.waitUntilIdle();
  }

  /** Loses LARGE_GAP messages, and delivers the next. */
  async function sendAfterLargeGap(body: string) {
    await environment.setOnline(recipient, false);
    for (let index = 0; index < LARGE_GAP; index += 1) {
      await environment.sendText(sender, recipientId, 'lost');
    }
    relay.state.deleteEnvelopes(({ to }) => to === recipient.deviceId);
    await environment.sendText(sender, recipientId, body);
    await environment.setOnline(recipient, true);
    await waitForEmptyQueue();
  }

  return {
    ...conversation,
    countQueued,
    deliverFrame,
    deliverSkipRequest,
    sendAfterLargeGap,
    waitForEmptyQueue,
  };
}

describe('a large gap', () => {
  it('is skipped, and the message after it is stored', async () => {
    const { recipient, senderId, sendAfterLargeGap } = await createForgeableConversation();

    await sendAfterLargeGap('after the gap');

    expect(await recipient.listBodies(senderId)).toEqual(['first', 'after the gap']);
  });
});

describe('an envelope that requires MAX_SKIP keys in two chains', () => {
  it('lets timers and database writes run while the keys are derived', async () => {
    const { recipient, senderId, ...peer } = await createForgeableConversation();
    const skipGapInSteps = jest.spyOn(chainGap, 'skipGapInSteps');
    peer.deliverSkipRequest();
    await waitUntil(() => skipGapInSteps.mock.calls.length > 0);

    await waitForNextTask();
    await recipient.services.contacts.setLocalName(senderId, 'Renamed');

    expect(skipGapInSteps).toHaveBeenCalledTimes(1);
    expect(peer.countQueued()).toBe(1);
    await peer.waitForEmptyQueue();
  });

  it('derives no more keys when it is repeated', async () => {
    const { deliverSkipRequest, waitForEmptyQueue } = await createForgeableConversation();
    const skipGapInSteps = jest.spyOn(chainGap, 'skipGapInSteps');

    for (let index = 0; index < 5; index += 1) deliverSkipRequest();
    await waitForEmptyQueue();

    expect(skipGapInSteps).toHaveBeenCalledTimes(2);
  });

  it('does not stop the next ordinary message', async () => {
    const conversation = await createForgeableConversation();
    const { environment, sender, recipient, senderId, recipientId } = conversation;
    conversation.deliverSkipRequest();
    await conversation.waitForEmptyQueue();

    await environment.sendText(sender, recipientId, 'second');

    expect(await recipient.listBodies(senderId)).toEqual(['first', 'second']);
  });

  it('does not stop a large gap an hour later', async () => {
    const { environment, recipient, senderId, ...peer } = await createForgeableConversation();
    peer.deliverSkipRequest();
    await peer.waitForEmptyQueue();
    await environment.advance(HOUR_MS);

    await peer.sendAfterLargeGap('after the gap');

    expect(await recipient.listBodies(senderId)).toEqual(['first', 'after the gap']);
  });
});

describe('a later frame version', () => {
  it('leaves one prompt to update, however many envelopes use it', async () => {
    const { recipient, senderId, ...peer } = await createForgeableConversation();

    peer.deliverFrame(Uint8Array.of(2));
    peer.deliverFrame(Uint8Array.of(2));
    await peer.waitForEmptyQueue();

    expect(await recipient.listBodies(senderId)).toEqual(['first', 'updateRequired']);
  });
});

describe('a programming error while an envelope is opened', () => {
  const error = new TypeError('undefined is not a function');

  async function sendWithOpenError() {
    const conversation = await createConversation('1d');
    conversation.environment.relay.injectFault(SKIP_OFFERS);
    jest.spyOn(ratchet, 'deriveReceivingKey').mockImplementationOnce(() => {
      throw error;
    });
    await conversation.environment.sendText(conversation.sender, conversation.recipientId, 'first');
    return conversation;
  }

  it('is reported', async () => {
    const { recipient } = await sendWithOpenError();

    expect(recipient.taskErrors).toEqual([error]);
  });

  it('leaves the envelope on the relay for the next start', async () => {
    const { environment, sender, recipient, recipientId } = await sendWithOpenError();
    expect(await listStatuses(sender, recipientId)).toEqual(['sent']);

    await recipient.restart();
    await environment.waitUntilIdle();

    expect(await listStatuses(sender, recipientId)).toEqual(['delivered']);
  });

  it('does not stop the recipient from sending after it reconnects', async () => {
    const { environment, sender, recipient, senderId, recipientId } =
      await createConversation('1d');
    await environment.setOnline(recipient, false);
    await environment.sendText(sender, recipientId, 'first');
    await environment.setOnline(sender, false);
    jest.spyOn(ratchet, 'deriveReceivingKey').mockImplementation(() => {
      throw error;
    });
    await environment.setOnline(recipient, true);

    await environment.sendText(recipient, senderId, 'answer');

    expect(await listStatuses(recipient, senderId)).toEqual(['sent']);
  });

  it('does not keep a wake running until its timeout', async () => {
    const { environment, recipient } = await sendWithOpenError();
    jest.spyOn(ratchet, 'deriveReceivingKey').mockImplementation(() => {
      throw error;
    });
    await setAppState(environment, recipient, 'background');
    const onWakeEnd = jest.fn();

    void recipient.platform.push.fireWake().then(onWakeEnd);
    await environment.waitUntilIdle();

    expect(onWakeEnd).toHaveBeenCalled();
  });

  it('does not stop the later envelopes', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await sendWithOpenError();
    jest.spyOn(ratchet, 'deriveReceivingKey').mockImplementationOnce(() => {
      throw error;
    });

    await environment.sendText(sender, recipientId, 'second');

    expect(await recipient.listBodies(senderId)).toEqual(['second']);
  });
});

describe('a forged envelope', () => {
  it.each([
    ['an unknown sender', { from: 'f'.repeat(64) }],
    ['an altered timestamp', { sentAt: 1 }],
  ])('with %s is deleted, and the next message is delivered', async (_name, alteration) => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const { relay } = environment;
    await environment.setOnline(recipient, false);
    await environment.sendText(sender, recipientId, 'hello');
    const [envelope] = relay.getEnvelopes(recipient.deviceId);
    relay.state.deleteEnvelopes(() => true);

    relay.deliverEnvelope({ ...envelope, ...alteration });
    await environment.setOnline(recipient, true);
    await environment.sendText(sender, recipientId, 'next');

    expect(await recipient.listBodies(senderId)).toEqual(['next']);
    expect(relay.getEnvelopes(recipient.deviceId)).toEqual([]);
  });
});
