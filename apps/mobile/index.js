// Must be the first import: Hermes has no crypto.getRandomValues.
import 'react-native-get-random-values';
import notifee from '@notifee/react-native';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/App';
import { createNativePlatform } from './src/native';
import { startPeriodicWakes } from './src/native/periodicWakes';
import { dispatchWake } from './src/native/push';

// Notifee requires a handler outside React. A press only opens the app, which needs no code.
notifee.onBackgroundEvent(async () => {});

const App = createApp(createNativePlatform());
AppRegistry.registerComponent(appName, () => App);
startPeriodicWakes(dispatchWake);
