import { createStore, type StoreApi } from 'zustand';
import type { Services } from '../services';

export interface ProfileState {
  deviceId: string;
  nickname: string | null;
  setNickname: (input: string) => Promise<void>;
  hasKeyboardSuggestions: boolean;
  setKeyboardSuggestions: (isEnabled: boolean) => Promise<void>;
}

export function createProfileStore({
  deviceId,
  profile,
  events,
}: Services): StoreApi<ProfileState> {
  const store = createStore<ProfileState>((set) => ({
    deviceId,
    nickname: profile.getNickname(),
    setNickname: (input) => profile.setNickname(input),
    hasKeyboardSuggestions: profile.hasKeyboardSuggestions(),
    async setKeyboardSuggestions(isEnabled) {
      await profile.setKeyboardSuggestions(isEnabled);
      set({ hasKeyboardSuggestions: isEnabled });
    },
  }));
  events.on('nicknameChanged', (nickname) => store.setState({ nickname }));
  return store;
}
