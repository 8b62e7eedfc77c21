import type { Localization } from '../../src/platform';
import { subscribeToKey, type DeviceStore } from '../deviceState';

export function createLocalization(store: DeviceStore): Localization {
  // A phone's user changes these settings outside the app, and then returns to it.
  const simulateReturnToApp = (): void => {
    if (store.getState().appState !== 'active') return;
    store.setState({ appState: 'inactive' });
    store.setState({ appState: 'active' });
  };
  subscribeToKey(store, 'phoneLanguageTag', simulateReturnToApp);
  subscribeToKey(store, 'uses24HourClock', simulateReturnToApp);

  return {
    getPhoneLocale() {
      const { phoneLanguageTag, uses24HourClock } = store.getState();
      const { language, region = '' } = new Intl.Locale(phoneLanguageTag);
      return { languageCodes: [language], regionCode: region, uses24HourClock };
    },
  };
}
