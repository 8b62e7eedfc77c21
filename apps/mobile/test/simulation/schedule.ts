import fc from 'fast-check';

import { REACTIONS } from '../../src/model/message';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, TIMERS } from '../../src/model/timer';
import type { Latency } from '../relay/latency';
import { type Action, SEQUENCES } from './actions';

export interface Step {
  deviceIndex: number;
  action: Action;
  /** Event-loop tasks before the next step, so that steps overlap. Null waits until idle. */
  taskCount: number | null;
}

export interface Schedule {
  /** For each device. Unequal delays reorder HTTP and socket packets. */
  latencies: Latency[];
  /** For each device, whether it pairs without a name. */
  usesAlias: boolean[];
  steps: Step[];
}

function createAction(weight: number, type: Action['type'], fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const index = fc.nat(20);
const timer = fc.constantFrom(...TIMERS);
const reaction = fc.constantFrom(...REACTIONS, null);

const action = fc.oneof(
  createAction(16, 'send', { timer }),
  createAction(4, 'readAll'),
  createAction(2, 'resendFailed'),
  createAction(2, 'deleteForMe', { index }),
  createAction(3, 'deleteForBoth', { index }),
  createAction(5, 'react', { index, reaction }),
  createAction(6, 'edit', { index }),
  createAction(1, 'removeContact'),
  createAction(1, 'createCode'),
  createAction(1, 'claimCode'),
  createAction(1, 'setPairingLifetime', { lifetime: fc.constantFrom('1h', '1d') }),
  createAction(3, 'reorderQueue'),
  createAction(4, 'duplicateEnvelope', { index }),
  createAction(6, 'injectFault', {
    operation: fc.constantFrom(
      'envelope:send',
      'envelope:send',
      'envelope:new',
      'envelope:pull',
      'envelope:delete',
      'POST /auth/nonce',
    ),
    fault: fc.constantFrom(
      { effect: 'loseResponse' },
      { effect: 'loseResponse' },
      { effect: 'stall' },
      { effect: 'disconnect' },
      { effect: 'refuse', code: 'unavailable' },
    ),
  }),
  createAction(2, 'exhaustRetries'),
  createAction(1, 'closeSocket'),
  createAction(1, 'makeSocketUnresponsive'),
  createAction(2, 'toggleNetwork'),
  createAction(1, 'toggleRelay'),
  createAction(2, 'toggleBackground'),
  createAction(3, 'restart'),
  createAction(5, 'killAfterWrites', { writeCount: fc.nat(4) }),
  createAction(4, 'shiftClock', {
    deltaMs: fc.constantFrom(-2 * MINUTE_MS, 2 * MINUTE_MS, -DAY_MS, DAY_MS),
  }),
  createAction(8, 'advanceTime', {
    durationMs: fc.constantFrom(SECOND_MS, 11 * SECOND_MS, 31 * SECOND_MS, 5 * MINUTE_MS, HOUR_MS),
  }),
);

const deviceIndex = fc.nat(1);
const taskCount = fc.constantFrom(null, null, null, 0, 1, 2, 5);
const singleStep = fc.tuple(fc.record({ deviceIndex, action, taskCount }));

/** One of SEQUENCES, with a random actor and random overlaps. */
const sequence = fc
  .tuple(
    fc.constantFrom(...SEQUENCES),
    deviceIndex,
    fc.array(taskCount, { minLength: 8, maxLength: 8 }),
  )
  .map(([actions, actorIndex, taskCounts]) =>
    actions.map(([role, action], stepIndex) => ({
      deviceIndex: role === 'actor' ? actorIndex : 1 - actorIndex,
      action,
      taskCount: taskCounts[stepIndex],
    })),
  );

const latency = fc.record({ httpTaskCount: fc.nat(4), socketTaskCount: fc.nat(4) });

/** A failing schedule shrinks to the fewest steps that still fail. */
export const schedules = fc.noBias(
  fc.record({
    latencies: fc.tuple(latency, latency),
    usesAlias: fc.constantFrom([false, false], [false, false], [true, false], [true, true]),
    steps: fc
      .array(fc.oneof({ weight: 12, arbitrary: singleStep }, { weight: 1, arbitrary: sequence }), {
        maxLength: 30,
        size: 'max',
      })
      .map((groups) => groups.flat()),
  }),
) as fc.Arbitrary<Schedule>;

/** Resolves an action's `index`, counting back from the last item. */
export function pickRecent<Item>(items: Item[], index: number): Item {
  return items[items.length - 1 - (index % items.length)];
}
