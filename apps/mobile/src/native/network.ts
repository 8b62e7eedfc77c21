import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import axios from 'axios';
import mitt from 'mitt';
import { RELAY_HEADERS } from '../model/relayHeaders';
import { SECOND_MS } from '../model/timer';
import type { NetworkMonitor } from '../platform';
import { clock } from './clock';

/** Short enough for several probes within one wake. Without a network, a probe fails locally. */
export const PROBE_INTERVAL_MS = 5 * SECOND_MS;

/**
 * iOS reports no change to an app in the background, and `NetInfo.refresh` returns the last report.
 * "Offline" can therefore be stale, so it lasts only until the relay answers a probe.
 */
export function createNetworkMonitor(relayUrl: string): NetworkMonitor {
  // By default NetInfo polls a Google URL. This must precede any other NetInfo call.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const events = mitt<{ changed: undefined }>();
  // Until the system reports a state, a connection attempt is the better test.
  let isConnected = true;
  let interfaceType: NetInfoState['type'] | null = null;
  let cancelProbe: (() => void) | undefined;

  function reportChange(isNowConnected: boolean): void {
    isConnected = isNowConnected;
    cancelProbe?.();
    if (!isConnected) scheduleProbe();
    events.emit('changed');
  }

  function scheduleProbe(): void {
    cancelProbe = clock.schedule(PROBE_INTERVAL_MS, () => {
      scheduleProbe();
      void isRelayReachable(relayUrl).then((isReachable) => {
        if (isReachable && !isConnected) reportChange(true);
      });
    });
  }

  // NetInfo also reports details such as the cellular generation, which must not cause a reconnect.
  NetInfo.addEventListener((state) => {
    if (state.isConnected === null) return;
    const hasInterfaceChanged = interfaceType !== null && state.type !== interfaceType;
    interfaceType = state.type;
    if (hasInterfaceChanged || state.isConnected !== isConnected) reportChange(state.isConnected);
  });

  return {
    isConnected: () => isConnected,
    onChange(listener) {
      events.on('changed', listener);
      return () => events.off('changed', listener);
    },
  };
}

/** A response of any status proves that there is a network. */
function isRelayReachable(relayUrl: string): Promise<boolean> {
  const config = {
    timeout: PROBE_INTERVAL_MS,
    validateStatus: null,
    withCredentials: false,
    headers: RELAY_HEADERS,
  };
  return axios.get(`${relayUrl}/health`, config).then(
    () => true,
    () => false,
  );
}
