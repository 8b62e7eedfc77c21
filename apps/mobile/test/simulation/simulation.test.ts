import fc from 'fast-check';

import { schedules } from './schedule';
import { Simulation } from './simulation';

// To explore further schedules: SIMULATION_SEEDS=9,10 npm run test:app -- test/simulation
const SEEDS = (process.env.SIMULATION_SEEDS ?? '1,2,3,4,5,6,7,8').split(',').map(Number);
const SCHEDULES_PER_SEED = 25;
const TIMEOUT_MS = 300_000;

beforeAll(() => {
  // The app uses real timers only to yield. Immediates do that in a repeatable order.
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((callback) => setImmediate(callback));
  // For repeatable reconnection jitter.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterAll(() => jest.restoreAllMocks());

it.each(SEEDS)(
  `keeps every delivery invariant in ${SCHEDULES_PER_SEED} random schedules from seed %i`,
  (seed) =>
    fc.assert(
      fc.asyncProperty(schedules, (schedule) => new Simulation().run(schedule)),
      { seed, numRuns: SCHEDULES_PER_SEED, includeErrorInReport: true },
    ),
  TIMEOUT_MS,
);
