import { Platform } from 'react-native';

/** MAYFLY_RELAY_URL, inlined by babel.config.js. Null only in a debug build. */
declare const __RELAY_URL__: string | null;

export function getRelayUrl(): string {
  // The Android emulator reaches its host's loopback interface at 10.0.2.2.
  const developmentHost = Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1';
  return __RELAY_URL__ ?? `http://${developmentHost}:8000`;
}
