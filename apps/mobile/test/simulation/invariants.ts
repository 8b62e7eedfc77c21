import assert from 'node:assert/strict';

import type { Contact } from '../../src/model/contact';
import type { Message, MessageStatus } from '../../src/model/message';
import { getOriginalBody, type MessageModel } from './messageModel';
import type { PairingModel } from './pairingModel';

const STATUS_RANKS: Record<MessageStatus, number> = {
  pending: 0,
  failed: 0,
  sent: 1,
  delivered: 2,
  read: 3,
};

export interface Observation {
  /** Each device's conversation, without notices. */
  conversations: Message[][];
  /** A device in the background shows nothing. */
  isInForeground: boolean[];
  models: MessageModel[];
  /** Each device's contact for the other one. */
  contacts: (Contact | undefined)[];
  isPairedOnRelay: boolean;
  pairing: PairingModel;
  /** The true time. */
  now: number;
}

/** Checks each observation against the model and against all earlier observations. */
export class InvariantChecker {
  /** For each device, the last copy of every message that it has shown, by its original body. */
  private readonly copies = [0, 1].map(() => new Map<string, Message>());
  private readonly removedBodies = [0, 1].map(() => new Set<string>());

  /** The invariants that hold at every moment. */
  checkStep(observation: Observation): void {
    observation.conversations.forEach((conversation, deviceIndex) => {
      if (!observation.isInForeground[deviceIndex]) {
        return;
      }
      const bodies = listBodies(conversation);
      assert.deepEqual(bodies, [...new Set(bodies)], 'A message is shown twice');
      for (const body of bodies) {
        assert(
          observation.models.some((model) => model.body === body),
          `"${body}" is shown although its send failed`,
        );
      }
      observation.models
        .filter((model) => !model.detachedOn.has(deviceIndex))
        .forEach((model) => this.checkCopy(observation, model, deviceIndex));
    });
  }

  /**
   * The invariants that hold once every fault has been removed and the devices have synchronized.
   */
  checkConvergence(observation: Observation): void {
    for (const model of observation.models) {
      checkPresence(observation, model, model.senderIndex);
      checkPresence(observation, model, model.recipientIndex);
      checkReceipt(observation, model);
      checkReactions(observation, model);
      checkLatestEdit(observation, model);
    }
    checkOrder(observation);
    checkContacts(observation);
  }

  private checkCopy(observation: Observation, model: MessageModel, deviceIndex: number): void {
    const label = describeCopy(model, deviceIndex);
    const previous = this.copies[deviceIndex].get(model.body);
    const previousStatus = previous?.status;
    const copy = findCopy(observation, model, deviceIndex);

    if (copy) {
      assert(
        !this.removedBodies[deviceIndex].has(model.body),
        `${label} was restored after its deletion`,
      );
      assert(
        STATUS_RANKS[copy.status] >= STATUS_RANKS[previousStatus ?? 'pending'],
        `${label} moved backwards from ${previousStatus} to ${copy.status}`,
      );
      checkRevision(model, label, copy, previous);
      this.copies[deviceIndex].set(model.body, copy);
    } else if (previousStatus) {
      assert(!mustExist(observation, model, deviceIndex), `${label} was removed early`);
      this.removedBodies[deviceIndex].add(model.body);
    }
  }
}

function checkPresence(observation: Observation, model: MessageModel, deviceIndex: number): void {
  const label = describeCopy(model, deviceIndex);
  if (findCopy(observation, model, deviceIndex)) {
    // A new pairing delivers again a message whose receipt was deleted with the previous one.
    const canReturn = model.detachedOn.has(deviceIndex) && !model.isDeletedForBoth;
    assert(canReturn || !model.deletedOn.has(deviceIndex), `${label} survived its deletion`);
    assert(observation.now < model.getLatestDeadline(), `${label} survived its deadline`);
  } else if (model.mustArrive || isDelivered(findCopy(observation, model, model.senderIndex))) {
    assert(!mustExist(observation, model, deviceIndex), `${label} was lost`);
  }
}

function checkRevision(model: MessageModel, label: string, copy: Message, previous = copy): void {
  assert.equal(copy.body, model.getBodyAfterEdits(copy.revision), `${label} has a wrong body`);
  assert(copy.revision >= previous.revision, `${label} returned to an earlier text`);
  if (model.timer === 'afterRead' && previous.status === 'read') {
    assert.equal(copy.revision, previous.revision, `${label} changed after it was read`);
  }
}

function checkLatestEdit(observation: Observation, model: MessageModel): void {
  const sent = findCopy(observation, model, model.senderIndex);
  const received = findCopy(observation, model, model.recipientIndex);
  if (!sent || !received || model.detachedOn.size > 0) return;

  const label = describeCopy(model, model.senderIndex);
  const hasLatestEdit = received.revision === model.editCount;
  assert.equal(sent.revision, model.editCount, `${label} lost an edit`);
  assert(hasLatestEdit || sent.isEditPending, `${label} claims an edit that was not applied`);
  if (!canExchangeMessages(observation)) return;
  assert(!hasLatestEdit || !sent.isEditPending, `${label} has an edit that is still pending`);
  const isLocked = model.timer === 'afterRead' && model.readAt !== null;
  assert(hasLatestEdit || isLocked, `${label} has an edit that never arrived`);
}

function checkReceipt(observation: Observation, model: MessageModel): void {
  const sent = findCopy(observation, model, model.senderIndex);
  const received = findCopy(observation, model, model.recipientIndex);
  if (!sent || !canExchangeMessages(observation)) return;

  const label = describeCopy(model, model.senderIndex);
  if (observation.now < model.getEarliestDeadline()) {
    assert(isDelivered(sent), `${label} is still ${sent.status}`);
  }
  if (received && !model.detachedOn.has(model.recipientIndex)) {
    const expectedStatus = model.readAt === null ? 'delivered' : 'read';
    assert.equal(sent.status, expectedStatus, `${label} is ${sent.status}, not ${expectedStatus}`);
  }
}

function checkReactions(observation: Observation, model: MessageModel): void {
  const copies = [0, 1].map((deviceIndex) => findCopy(observation, model, deviceIndex));
  if (!copies[0] || !copies[1] || !canExchangeMessages(observation)) return;
  copies.forEach(({ ownReaction }, deviceIndex) => {
    if (model.detachedOn.has(deviceIndex)) return;
    const label = describeCopy(model, 1 - deviceIndex);
    assert.equal(
      copies[1 - deviceIndex].peerReaction,
      ownReaction,
      `${label} has another reaction`,
    );
  });
}

function checkContacts({ contacts, isPairedOnRelay, now, pairing }: Observation): void {
  contacts.forEach((contact, deviceIndex) => {
    if (contact) return;
    const label = `The contact on deviceIndex=${deviceIndex}`;
    const wasRemoved = pairing.contactIds[deviceIndex] === null;
    assert(wasRemoved || pairing.mayHaveExpired(deviceIndex, now), `${label} was deleted early`);
    assert(!isPairedOnRelay || pairing.unfinishedClaimCount > 0, `${label} was never unpaired`);
  });
}

function canExchangeMessages({ isPairedOnRelay, pairing }: Observation): boolean {
  return isPairedOnRelay && pairing.unfinishedClaimCount === 0;
}

function isDelivered(message: Message | undefined): boolean {
  return message?.status === 'delivered' || message?.status === 'read';
}

function checkOrder({ conversations }: Observation): void {
  const [first, second] = conversations.map(listBodies);
  assert.deepEqual(
    first.filter((body) => second.includes(body)),
    second.filter((body) => first.includes(body)),
    'The devices disagree on the order',
  );
}

function mustExist(observation: Observation, model: MessageModel, deviceIndex: number): boolean {
  const isGone = model.deletedOn.has(deviceIndex) || model.detachedOn.has(deviceIndex);
  // A pairing's deadline still deletes its messages after a new pairing has kept the contact.
  const mayHaveExpired = observation.pairing.mayHaveExpired(deviceIndex, observation.now);
  return !isGone && !mayHaveExpired && observation.now < model.getEarliestDeadline();
}

function findCopy(observation: Observation, model: MessageModel, deviceIndex: number) {
  return observation.conversations[deviceIndex].find(
    (copy) => getOriginalBody(copy) === model.body,
  );
}

function listBodies(conversation: Message[]) {
  return conversation.map(getOriginalBody);
}

function describeCopy(model: MessageModel, deviceIndex: number): string {
  return `"${model.body}" (timer=${model.timer}) on deviceIndex=${deviceIndex}`;
}
