import type { Caller } from './authentication';
import { Refusal } from './refusal';
import type { RelayState } from './relayState';

export interface RouteContext {
  state: RelayState;
  now: number;
  caller: Caller;
  /** Path and query parameters. */
  parameters: Record<string, string>;
  json: Record<string, string>;
  fragment: Uint8Array;
  emit(deviceId: string, name: string, payload: object): void;
  closeSockets(deviceId: string): void;
}

export function refuseIfWiped({ state, now, caller }: RouteContext) {
  if (state.wasRecentlyWiped(caller.deviceId, now)) {
    throw new Refusal('unauthenticated');
  }
}
