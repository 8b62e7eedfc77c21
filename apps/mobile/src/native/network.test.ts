import '../../test/native/mocks/nativeModules';
import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { createNetworkMonitor, PROBE_INTERVAL_MS } from './network';

const RELAY_URL = 'https://relay.invalid';
const NO_NETWORK = { type: 'none', isConnected: false };
const WIFI = { type: 'wifi', isConnected: true };

const probeRelay = jest.spyOn(axios, 'get');

beforeEach(() => {
  jest.useFakeTimers();
  probeRelay.mockRejectedValue(new Error('Network Error'));
});
afterEach(() => jest.clearAllTimers());

function createMonitorOnWifi() {
  const monitor = createNetworkMonitor(RELAY_URL);
  const [reportState] = NetInfo.addEventListener.mock.lastCall;
  const listener = jest.fn();
  monitor.onChange(listener);
  reportState(WIFI);
  return { monitor, reportState, listener };
}

describe('network monitor', () => {
  it('turns the reachability request off before it subscribes', () => {
    createNetworkMonitor(RELAY_URL);

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
    expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
      NetInfo.addEventListener.mock.invocationCallOrder[0],
    );
  });

  it('assumes a connection until the first report', () => {
    expect(createNetworkMonitor(RELAY_URL).isConnected()).toBe(true);
  });

  it('reports a lost connection', () => {
    const { monitor, reportState, listener } = createMonitorOnWifi();

    reportState(NO_NETWORK);

    expect(monitor.isConnected()).toBe(false);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('stays offline while the relay is unreachable', async () => {
    const { monitor, reportState } = createMonitorOnWifi();
    reportState(NO_NETWORK);

    await jest.advanceTimersByTimeAsync(3 * PROBE_INTERVAL_MS);

    expect(probeRelay).toHaveBeenCalledTimes(3);
    expect(monitor.isConnected()).toBe(false);
  });

  it('sends the fixed Accept-Language with a probe', async () => {
    createMonitorOnWifi().reportState(NO_NETWORK);

    await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);

    expect(probeRelay.mock.lastCall[1].headers).toEqual({ 'Accept-Language': 'en' });
  });

  it('recovers when the network returns without a report', async () => {
    const { monitor, reportState, listener } = createMonitorOnWifi();
    reportState(NO_NETWORK);
    probeRelay.mockResolvedValue({ status: 200 });

    await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);

    expect(monitor.isConnected()).toBe(true);
    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('sends no probe once the network is reported again', async () => {
    const { reportState } = createMonitorOnWifi();
    reportState(NO_NETWORK);
    reportState(WIFI);

    await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);

    expect(probeRelay).not.toHaveBeenCalled();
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
