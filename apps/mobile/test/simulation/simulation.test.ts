import fc from 'fast-check';

import { schedules } from './schedule';
import { Simulation } from './simulation';

// Native SQLite in place of sql.js halves the run time.
jest.mock('../../dev/sqlJsDatabase', () => ({
  createSqlJsDriver: (_sqlJs, store) =>
    jest.requireActual('./nativeSqliteDriver').createNativeSqliteDriver(store),
}));

// To explore further schedules: SIMULATION_SEEDS=9,10 npm run test:app -- test/simulation
const SEEDS = (process.env.SIMULATION_SEEDS ?? '1,2,3,4,5,6,7,8').split(',').map(Number);
const SCHEDULES_PER_SEED = 25;
const TIMEOUT_MS = 300_000;

beforeAll(() => {
  // The app uses real timers only to yield. Immediates do that in a repeatable order.
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((callback) => setImmediate(callback));
  // Nearly constant, for repeatable reconnection jitter. sql.js needs distinct values for filenames.
  let randomValue = 0.5;
  jest.spyOn(Math, 'random').mockImplementation(() => (randomValue += 2 ** -31));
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
