import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Root } from './navigation/Root';
import type { Platform } from './platform';
import { Runtime } from './services/runtime';
import { createAppStore } from './store/appStore';
import { AppStoreContext, LinkStoreContext, PlatformContext } from './store/context';
import { createLinkStore, useLaunchUrl } from './store/linkStore';
import { PALETTES } from './theme';

/**
 * Starts the runtime and returns the root component. The runtime lives outside React, because a
 * wake runs without a UI and Android can remount the root in a running process.
 */
export function createApp(platform: Platform): ComponentType {
  const runtime = new Runtime(platform);
  const App = createRootComponent(platform, runtime);
  void runtime.start();
  return App;
}

export function createRootComponent(platform: Platform, runtime: Runtime): ComponentType {
  const appStore = createAppStore(runtime, platform);
  const linkStore = createLinkStore(platform.links, runtime);
  return function App() {
    useLaunchUrl(platform.links, linkStore);
    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <PlatformContext value={platform}>
              <AppStoreContext value={appStore}>
                <LinkStoreContext value={linkStore}>
                  <Root />
                </LinkStoreContext>
              </AppStoreContext>
            </PlatformContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: PALETTES.brand.background },
});
