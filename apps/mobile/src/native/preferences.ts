// Only the default export's storage is excluded from iOS backups.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PreferenceStore } from '../platform';

export const preferences: PreferenceStore = AsyncStorage;
