// Only the default export's storage is excluded from iOS backups.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PreferenceStore } from '../platform';
import { detectDiskFull } from './diskFull';

export const preferences: PreferenceStore = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => detectDiskFull(AsyncStorage.setItem(key, value)),
  removeItem: (key) => detectDiskFull(AsyncStorage.removeItem(key)),
};
