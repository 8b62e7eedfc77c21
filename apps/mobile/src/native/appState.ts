import { AppState as NativeAppState, type AppStateStatus } from 'react-native';
import type { AppState, AppStateMonitor } from '../platform';

/** iOS reports `unknown` during launch, which must not count as being on screen. */
function convertStatus(status: AppStateStatus): AppState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const appState: AppStateMonitor = {
  getState: () => convertStatus(NativeAppState.currentState),
  onChange(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) =>
      listener(convertStatus(status)),
    );
    return () => subscription.remove();
  },
};
