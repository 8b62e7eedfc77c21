import { parseNickname } from '../../model/nickname';
import type { ServiceContext } from '../context';
import { readPreference, writePreference } from '../preferences';

export interface ProfileService {
  getNickname(): string | null;
  /** Blank input clears the nickname. */
  setNickname(input: string): Promise<void>;
}

export async function createProfileService(
  context: Pick<ServiceContext, 'events' | 'platform'>,
): Promise<ProfileService> {
  const { preferences } = context.platform;
  let nickname = await readPreference(preferences, 'nickname');

  return {
    getNickname: () => nickname,
    async setNickname(input) {
      const newNickname = parseNickname(input);
      await writePreference(preferences, 'nickname', newNickname);
      nickname = newNickname;
      context.events.emit('nicknameChanged', nickname);
    },
  };
}
