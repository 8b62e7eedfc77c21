/** Executes pairing, the ratchet and payload parsing on the Hermes interpreter. */
import { bundleScenario, runScenario } from '../test/hermes/runScenario';

bundleScenario();
console.log(`hermes: passed, with durations in ms ${JSON.stringify(runScenario())}`);
