import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, type Timer, TIMERS } from '../../src/model/timer';
import type { FaultEffect, RecordedRequest } from '../relay/faults';

export type Action =
  | { type: 'send'; timer: Timer }
  | { type: 'readAll' | 'resendFailed' }
  | { type: 'deleteForMe' | 'deleteForBoth' | 'duplicateEnvelope'; index: number }
  | { type: 'injectFault'; operation: RecordedRequest['operation']; fault: FaultEffect }
  | { type: 'closeSocket' | 'freezeSocket' | 'toggleNetwork' | 'toggleRelay' | 'toggleBackground' }
  | { type: 'restart' | 'exhaustRetries' }
  | { type: 'killAfterWrites'; writeCount: number }
  | { type: 'shiftClock'; deltaMs: number }
  | { type: 'advanceTime'; durationMs: number };

export interface Step {
  deviceIndex: number;
  action: Action;
  /** Event-loop tasks before the next step, so that steps overlap. Null waits until idle. */
  taskCount: number | null;
}

export interface Schedule {
  /** Whether responses arrive in a later task, so that local work can overtake them. */
  hasLatency: boolean;
  steps: Step[];
}

function createAction(weight: number, type: Action['type'], fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const index = fc.nat(20);

const action = fc.oneof(
  createAction(16, 'send', { timer: fc.constantFrom(...TIMERS) }),
  createAction(4, 'readAll'),
  createAction(2, 'resendFailed'),
  createAction(2, 'deleteForMe', { index }),
  createAction(3, 'deleteForBoth', { index }),
  createAction(4, 'duplicateEnvelope', { index }),
  createAction(6, 'injectFault', {
    operation: fc.constantFrom(
      'envelope:send',
      'envelope:send',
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
  createAction(1, 'freezeSocket'),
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

const step = fc.record({
  deviceIndex: fc.nat(1),
  action,
  taskCount: fc.constantFrom(null, null, null, 0, 1, 2),
});

/** A failing schedule shrinks to the fewest steps that still fail. */
export const schedules = fc.noBias(
  fc.record({
    hasLatency: fc.boolean(),
    steps: fc.array(step, { maxLength: 40, size: 'max' }),
  }),
) as fc.Arbitrary<Schedule>;

/** Resolves an action's `index`, counting back from the last item. */
export function pickRecent<Item>(items: Item[], index: number): Item {
  return items[items.length - 1 - (index % items.length)];
}
