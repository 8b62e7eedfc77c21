import { createStore, type StoreApi } from 'zustand';
import { activateLocale } from '../i18n/locale';
import type { Appearance } from '../model/appearance';
import { resolveLocale, type LanguageChoice, type Locale } from '../model/language';
import type { Platform } from '../platform';
import type { Runtime, RuntimeState } from '../services/runtime';
import { createIdentityStores, type IdentityStores } from './identityStores';

export type Lifecycle =
  Exclude<RuntimeState, { phase: 'ready' }> | { phase: 'ready'; stores: IdentityStores };

export interface AppStoreState {
  lifecycle: Lifecycle;
  appearance: Appearance;
  languageChoice: LanguageChoice;
  locale: Locale;
  /** The relay still holds the data of a wiped identity. */
  hasPendingPurges: boolean;
  start: () => Promise<void>;
  createIdentity: (nickname: string) => Promise<void>;
  wipeIdentity: () => Promise<void>;
  setAppearance: (appearance: Appearance) => Promise<void>;
  setLanguageChoice: (choice: LanguageChoice) => Promise<void>;
}

type DisplayState = Pick<AppStoreState, 'appearance' | 'languageChoice' | 'locale'>;

export type AppStore = StoreApi<AppStoreState>;

function createLifecycle(state: RuntimeState): Lifecycle {
  return state.phase === 'ready'
    ? { phase: 'ready', stores: createIdentityStores(state.services) }
    : state;
}

/** The only store that outlives an identity. A wipe drops the others with their data. */
export function createAppStore(runtime: Runtime, platform: Platform): AppStore {
  const applyDisplayPreferences = (): DisplayState => {
    const languageChoice = runtime.getLanguageChoice();
    const locale = resolveLocale(languageChoice, platform.localization.getPhoneLocale());
    // Notifications need the locale too, so it is activated outside React.
    activateLocale(locale);
    return { appearance: runtime.getAppearance(), languageChoice, locale };
  };

  const store = createStore<AppStoreState>(() => ({
    lifecycle: createLifecycle(runtime.getState()),
    ...applyDisplayPreferences(),
    hasPendingPurges: runtime.hasPendingPurges(),
    start: () => runtime.start(),
    createIdentity: (nickname) => runtime.createIdentity(nickname),
    wipeIdentity: () => runtime.wipeIdentity(),
    setAppearance: (appearance) => runtime.setAppearance(appearance),
    setLanguageChoice: (choice) => runtime.setLanguageChoice(choice),
  }));
  runtime.events.on('stateChanged', (state) =>
    store.setState({ lifecycle: createLifecycle(state) }),
  );
  const refreshDisplayState = (): void => {
    store.setState(applyDisplayPreferences());
    runtime.updateSystemText();
  };
  runtime.events.on('displayPreferencesChanged', refreshDisplayState);
  // The phone's locale can change while the app is in the background.
  platform.appState.onChange((appState) => {
    if (appState === 'active') refreshDisplayState();
  });
  platform.push.onWake(async () => refreshDisplayState());
  runtime.events.on('pendingPurgesChanged', () =>
    store.setState({ hasPendingPurges: runtime.hasPendingPurges() }),
  );
  return store;
}
