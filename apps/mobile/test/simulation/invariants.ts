import assert from 'node:assert/strict';

import type { Message, MessageStatus } from '../../src/model/message';
import type { MessageModel } from './messageModel';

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
  /** The true time. */
  now: number;
}

/** Checks each observation against the model and against all earlier observations. */
export class InvariantChecker {
  /** For each device, the last status of every body that it has shown. */
  private readonly statuses = [0, 1].map(() => new Map<string, MessageStatus>());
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
      observation.models.forEach((model) => this.checkCopy(observation, model, deviceIndex));
    });
  }

  /** The invariants that hold once every fault is gone and the devices have caught up. */
  checkConvergence(observation: Observation): void {
    for (const model of observation.models) {
      checkPresence(observation, model, model.senderIndex);
      checkPresence(observation, model, model.recipientIndex);
      checkReceipt(observation, model);
    }
    checkOrder(observation);
  }

  private checkCopy(observation: Observation, model: MessageModel, deviceIndex: number): void {
    const label = describeCopy(model, deviceIndex);
    const previousStatus = this.statuses[deviceIndex].get(model.body);
    const copy = findCopy(observation, model, deviceIndex);

    if (copy) {
      assert(!this.removedBodies[deviceIndex].has(model.body), `${label} has returned`);
      assert(
        STATUS_RANKS[copy.status] >= STATUS_RANKS[previousStatus ?? 'pending'],
        `${label} moved backwards from ${previousStatus} to ${copy.status}`,
      );
      this.statuses[deviceIndex].set(model.body, copy.status);
    } else if (previousStatus) {
      assert(!mustExist(observation, model, deviceIndex), `${label} was removed early`);
      this.removedBodies[deviceIndex].add(model.body);
    }
  }
}

function checkPresence(observation: Observation, model: MessageModel, deviceIndex: number): void {
  const label = describeCopy(model, deviceIndex);
  if (findCopy(observation, model, deviceIndex)) {
    assert(!model.deletedOn.has(deviceIndex), `${label} survived its deletion`);
    assert(observation.now < model.getLatestDeadline(), `${label} survived its deadline`);
  } else if (model.mustArrive) {
    assert(!mustExist(observation, model, deviceIndex), `${label} was lost`);
  }
}

function checkReceipt(observation: Observation, model: MessageModel): void {
  const sent = findCopy(observation, model, model.senderIndex);
  const received = findCopy(observation, model, model.recipientIndex);
  if (sent && received) {
    const expectedStatus = model.readAt === null ? 'delivered' : 'read';
    const label = describeCopy(model, model.senderIndex);
    assert.equal(sent.status, expectedStatus, `${label} is ${sent.status}, not ${expectedStatus}`);
  }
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
  return !model.deletedOn.has(deviceIndex) && observation.now < model.getEarliestDeadline();
}

function findCopy(observation: Observation, model: MessageModel, deviceIndex: number) {
  return observation.conversations[deviceIndex].find(({ body }) => body === model.body);
}

function listBodies(conversation: Message[]) {
  return conversation.map(({ body }) => body);
}

function describeCopy(model: MessageModel, deviceIndex: number): string {
  return `"${model.body}" (timer=${model.timer}) on deviceIndex=${deviceIndex}`;
}
