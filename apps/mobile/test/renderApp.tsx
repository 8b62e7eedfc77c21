import { setTimeout as sleep } from 'node:timers/promises';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createRootComponent } from '../src/App';
import { DOUBLE_TAP_INTERVAL_MS } from '../src/components/controls/DoubleTapGuard';
import { DirectionView } from '../src/native/DirectionView';
import type { TestDevice } from './createTestDevice';

configure({ asyncUtilTimeout: 20_000 });

/**
 * react-native-actions-sheet never clears its 200 ms closing timer. If that fires after this file's
 * environment is torn down, it throws in the next test file of the process.
 */
const SHEET_CLOSING_TIMEOUT_MS = 250;
afterAll(() => sleep(SHEET_CLOSING_TIMEOUT_MS));

export const SCANNER_TEST_ID = 'qr-scanner';

/** Renders the whole app on the runtime of `device`. */
export async function renderApp(device: TestDevice) {
  const views = {
    ...device.platform.views,
    DirectionView,
    QrScanner: (props) => <View testID={SCANNER_TEST_ID} {...props} />,
  };
  const App = createRootComponent({ ...device.platform, views }, device.runtime);
  render(<App />);
  await act(async () => {});
}

/**
 * Presses the buttons in order, waiting for it to appear. Of several matches, a sheet's is last.
 */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    const buttons = await screen.findAllByRole('button', { name });
    await act(async () => fireEvent.press(buttons.at(-1)!));
  }
}

/** Runs an action as a screen reader does, which lists it by its label. */
export async function runAccessibilityAction(label: string | RegExp, actionName: string) {
  const element = await screen.findByLabelText(label);
  expect(element.props.accessibilityActions).toContainEqual({
    name: actionName,
    label: expect.any(String),
  });
  await act(async () => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }));
}

export async function scanQrCode(payload: string) {
  const scanner = await screen.findByTestId(SCANNER_TEST_ID);
  await act(async () => scanner.props.onScan(payload));
}

/** Until then, the buttons inside a `DoubleTapGuard` ignore presses. */
export function waitPastDoubleTap() {
  return act(() => new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS)));
}
