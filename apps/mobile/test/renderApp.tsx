import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createRootComponent } from '../src/App';
import { parseQrPayload } from '../src/model/pairingCode';
import { createTestDevice, type TestDevice } from './createTestDevice';
import { FakeClock } from './fakes/fakeClock';
import { InMemoryRelay } from './relay/inMemoryRelay';

configure({ asyncUtilTimeout: 20_000 });

const SCANNER_TEST_ID = 'qr-scanner';

/** One relay and one clock for the devices of a test. Call `stop` after the test. */
export function createTestNetwork() {
  const clock = new FakeClock();
  const relay = new InMemoryRelay(clock);
  const devices: TestDevice[] = [];
  return {
    clock,
    relay,
    async createDevice(options: { nickname?: string; hasIdentity?: boolean } = {}) {
      const device = await createTestDevice({
        transport: relay.createTransport(),
        clock,
        ...options,
      });
      devices.push(device);
      return device;
    },
    async stop() {
      cleanup();
      await Promise.all(devices.map((device) => device.runtime.stop()));
    },
  };
}

/** Pairs through the services, without the UI. */
export async function pairDevices(initiator: TestDevice, joiner: TestDevice) {
  const { pairing, profile, events } = initiator.services;
  const paired = new Promise((resolve) => events.on('paired', resolve));
  const { qrPayload } = await pairing.createCode(profile.getNickname());
  await joiner.services.pairing.claimCode(
    parseQrPayload(qrPayload)!,
    joiner.services.profile.getNickname(),
  );
  await paired;
}

/** Renders the whole app on the runtime of `device`. */
export async function renderApp(device: TestDevice) {
  const views = {
    ...device.platform.views,
    QrScanner: (props) => <View testID={SCANNER_TEST_ID} {...props} />,
  };
  const App = createRootComponent({ ...device.platform, views }, device.runtime);
  render(<App />);
  await act(async () => {});
}

/** Presses each button in turn, waiting for it to appear. Of several matches, a sheet's is last. */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    const buttons = await screen.findAllByRole('button', { name });
    await act(async () => fireEvent.press(buttons.at(-1)!));
  }
}

export async function scanQrCode(payload: string) {
  const scanner = await screen.findByTestId(SCANNER_TEST_ID);
  await act(async () => scanner.props.onScan(payload));
}
