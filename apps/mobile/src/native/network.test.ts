import '../../test/native/mocks/nativeModules';
import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from './network';

const WIFI = { type: 'wifi', isConnected: true };

function createMonitorOnWifi() {
  const monitor = createNetworkMonitor();
  const [reportState] = NetInfo.addEventListener.mock.lastCall;
  const listener = jest.fn();
  monitor.onChange(listener);
  reportState(WIFI);
  return { monitor, reportState, listener };
}

describe('network monitor', () => {
  it('turns the reachability request off before it subscribes', () => {
    createNetworkMonitor();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
    expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
      NetInfo.addEventListener.mock.invocationCallOrder[0],
    );
  });

  it('assumes a connection until the first report', () => {
    expect(createNetworkMonitor().isConnected()).toBe(true);
  });

  it('reports a lost connection', () => {
    const { monitor, reportState, listener } = createMonitorOnWifi();

    reportState({ type: 'none', isConnected: false });

    expect(monitor.isConnected()).toBe(false);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a change of interface', () => {
    const { reportState, listener } = createMonitorOnWifi();

    reportState({ type: 'cellular', isConnected: true });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores a change of details', () => {
    const { reportState, listener } = createMonitorOnWifi();

    reportState({ ...WIFI, details: { isConnectionExpensive: true } });

    expect(listener).not.toHaveBeenCalled();
  });
});
