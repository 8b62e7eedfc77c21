import type { MessageStatus } from '../../src/model/message';
import { RETRY_DELAYS_MS } from '../../src/model/retry';
import type { AppState } from '../../src/platform';
import type { TestDevice } from '../createTestDevice';
import type { TestEnvironment } from '../testEnvironment';

export const REFUSE_SENDS = {
  operation: 'envelope:send',
  effect: 'refuse',
  code: 'rate_limited',
  count: Infinity,
} as const;

/** The relay stores every envelope, as it does for a recipient on another relay process. */
export const SKIP_OFFERS = { operation: 'envelope:new', effect: 'stall', count: Infinity } as const;

/** A device then detects an ended pairing only when the relay refuses what it sends. */
export const STALL_PAIRING_CHECKS = {
  operation: 'GET /pairings',
  effect: 'stall',
  count: Infinity,
} as const;

export async function listStatuses(
  device: TestDevice,
  contactId: string,
): Promise<MessageStatus[]> {
  return (await device.listMessages(contactId)).map((message) => message.status);
}

export async function exhaustRetries(environment: TestEnvironment): Promise<void> {
  for (const delayMs of RETRY_DELAYS_MS) await environment.advance(delayMs);
}

export async function setAppState(
  environment: TestEnvironment,
  device: TestDevice,
  state: AppState,
) {
  device.platform.appState.setState(state);
  await environment.waitUntilIdle();
}

/** Makes the relay deliver the envelopes that wait for `deviceId` in reverse order. */
export function reverseQueue({ relay }: TestEnvironment, deviceId: string): void {
  const envelopes = relay.getEnvelopes(deviceId);
  relay.state.deleteEnvelopes(({ to }) => to === deviceId);
  envelopes.reverse().forEach((envelope) => relay.deliverEnvelope(envelope));
}
