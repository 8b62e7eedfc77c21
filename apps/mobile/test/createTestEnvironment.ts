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

/** A new environment in which `owner` has an alias for each of two peers, one in each role. */
export async function createAliasChats() {
  const environment = createTestEnvironment();
  const owner = await environment.createDevice({ nickname: 'Kite' });
  const first = await environment.pairWithAlias(owner, await environment.createDevice(), 'joiner');
  const second = await environment.pairWithAlias(
    owner,
    await environment.createDevice(),
    'initiator',
  );
  return { environment, owner, first, second };
}

/** A new environment with two paired devices. */
export async function createConversation(timer?: Timer) {
  const environment = createTestEnvironment();
  return { environment, ...(await environment.createPairedDevices(timer)) };
}
