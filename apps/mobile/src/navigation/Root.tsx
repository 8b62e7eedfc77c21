import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, useColorScheme } from 'react-native';
import { ToastProvider } from '../components/feedback/Toast';
import { DirectionView } from '../components/layout/DirectionView';
import { CrashScreen } from '../screens/Crash/CrashScreen';
import { FirstLaunchScreen } from '../screens/FirstLaunch/FirstLaunchScreen';
import { StartupFailureScreen } from '../screens/Startup/StartupFailureScreen';
import { StartupScreen } from '../screens/Startup/StartupScreen';
import { WipeIncompleteScreen } from '../screens/Startup/WipeIncompleteScreen';
import { IdentityStoresContext } from '../store/context';
import { useAppStore, useLocaleKey } from '../store/hooks';
import { BrandTheme, ThemeProvider, type ThemeName } from '../theme';
import { LockGate } from './LockGate';
import { Navigator } from './Navigator';

export function Root(): ReactNode {
  useLocaleKey();
  return (
    <BrandTheme>
      <DirectionView style={styles.root}>
        {/* Stores and services live outside React, so a reset only remounts the screens. */}
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <LifecycleContent />
        </ErrorBoundary>
      </DirectionView>
    </BrandTheme>
  );
}

function useAppearanceTheme(): ThemeName {
  const appearance = useAppStore((state) => state.appearance);
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return appearance === 'system' ? systemTheme : appearance;
}

function LifecycleContent(): ReactNode {
  const lifecycle = useAppStore((state) => state.lifecycle);
  const themeName = useAppearanceTheme();
  switch (lifecycle.phase) {
    case 'starting':
      return <StartupScreen />;
    case 'wiping':
      return <StartupScreen message={t`Wiping this identity…`} />;
    case 'wipeIncomplete':
      return <WipeIncompleteScreen remnants={lifecycle.remnants} />;
    case 'failed':
      return <StartupFailureScreen reason={lifecycle.reason} />;
    case 'firstLaunch':
      return <FirstLaunchScreen />;
    case 'ready':
      return (
        <IdentityStoresContext key={lifecycle.stores.services.deviceId} value={lifecycle.stores}>
          <LockGate>
            <ThemeProvider name={themeName}>
              <ToastProvider>
                <Navigator />
              </ToastProvider>
            </ThemeProvider>
          </LockGate>
        </IdentityStoresContext>
      );
  }
}

const styles = StyleSheet.create({ root: { flex: 1 } });
