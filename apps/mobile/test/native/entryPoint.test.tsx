import './mocks/nativeModules';
import { readFileSync } from 'node:fs';
import notifee from '@notifee/react-native';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { resolveAppPath } from './projectFiles';

// index.js runs once per process, as on a phone.
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const [appName, getComponent] = registerComponent.mock.lastCall;
const backgroundHandlerCount = notifee.onBackgroundEvent.mock.calls.length;

describe('index.js', () => {
  it('starts a fresh install at First launch', async () => {
    const App = getComponent();

    render(<App />);

    expect(await screen.findByText('Get started', {}, { timeout: 30_000 })).toBeOnTheScreen();
  });

  it.each([
    ['android/app/src/main/java/app/mayfly/MainActivity.kt', /getMainComponentName.*"(.+)"/],
    ['ios/Mayfly/AppDelegate.swift', /withModuleName: "(.+)"/],
  ])('registers the component that %s starts', (sourcePath, namePattern) => {
    const [, expectedName] = readFileSync(resolveAppPath(sourcePath), 'utf8').match(namePattern);

    expect(appName).toBe(expectedName);
  });

  it("registers Notifee's background handler outside React", () => {
    expect(backgroundHandlerCount).toBe(1);
  });
});
