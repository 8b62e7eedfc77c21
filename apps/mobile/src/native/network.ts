import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import mitt from 'mitt';
import type { NetworkMonitor } from '../platform';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google URL. This must precede any other NetInfo call.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const events = mitt<{ changed: undefined }>();
  // Until the system reports a state, a connection attempt is the better test.
  let isConnected = true;
  let interfaceType: NetInfoState['type'] | null = null;

  // NetInfo also reports details such as the cellular generation, which must not cause a reconnect.
  NetInfo.addEventListener((state) => {
    if (state.isConnected === null) return;
    const hasInterfaceChanged = interfaceType !== null && state.type !== interfaceType;
    const hasChanged = hasInterfaceChanged || state.isConnected !== isConnected;
    isConnected = state.isConnected;
    interfaceType = state.type;
    if (hasChanged) events.emit('changed');
  });

  return {
    isConnected: () => isConnected,
    onChange(listener) {
      events.on('changed', listener);
      return () => events.off('changed', listener);
    },
  };
}
