import type { Timer } from '../src/model/timer';
import { TestEnvironment } from './testEnvironment';

const environments: TestEnvironment[] = [];

afterEach(() => environments.splice(0).forEach((environment) => environment.stop()));

/** The environment stops when the current test ends. */
export function createTestEnvironment(): TestEnvironment {
  const environment = new TestEnvironment();
  environments.push(environment);
  return environment;
}

/** A new environment with two paired devices. */
export async function createConversation(timer?: Timer) {
  const environment = createTestEnvironment();
  return { environment, ...(await environment.createPairedDevices(timer)) };
}
