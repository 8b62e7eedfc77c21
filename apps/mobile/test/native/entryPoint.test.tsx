import './mocks/nativeModules';
import notifee from '@notifee/react-native';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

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

  it('registers the name that the native projects start', () => {
    expect(appName).toBe('Mayfly');
  });

  it("registers Notifee's background handler outside React", () => {
    expect(backgroundHandlerCount).toBe(1);
  });
});
