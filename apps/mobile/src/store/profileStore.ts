import { createStore, type StoreApi } from 'zustand';
import type { Services } from '../services';

export interface ProfileState {
  deviceId: string;
  nickname: string | null;
  setNickname: (input: string) => Promise<void>;
}

export function createProfileStore({
  deviceId,
  profile,
  events,
}: Services): StoreApi<ProfileState> {
  const store = createStore<ProfileState>(() => ({
    deviceId,
    nickname: profile.getNickname(),
    setNickname: (input) => profile.setNickname(input),
  }));
  events.on('nicknameChanged', (nickname) => store.setState({ nickname }));
  return store;
}
