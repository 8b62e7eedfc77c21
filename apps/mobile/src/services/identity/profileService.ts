import { readSetting, writeSetting } from '../../db/settingsRepository';
import { parseNickname } from '../../model/nickname';
import { BackgroundTask } from '../backgroundTask';
import type { ServiceContext } from '../context';
import { readPreference, removePreferences } from '../preferences';

export interface ProfileService {
  getNickname(): string | null;
  /** Blank input clears the nickname. */
  setNickname(input: string): Promise<void>;
  /** Whether the keyboard may suggest and correct words in messages. False by default. */
  hasKeyboardSuggestions(): boolean;
  setKeyboardSuggestions(isEnabled: boolean): Promise<void>;
}

export async function createProfileService(
  context: Pick<ServiceContext, 'database' | 'events' | 'platform' | 'scope'>,
): Promise<ProfileService> {
  const { database, events, platform, scope } = context;
  const plaintextNickname = await readPreference(platform.preferences, 'nickname');
  let profile = (await database.read((reader) => readSetting(reader, 'profile'))) ?? {
    nickname: plaintextNickname,
  };
  let hasSuggestions =
    (await database.read((reader) => readSetting(reader, 'hasKeyboardSuggestions'))) ?? false;

  // A task, so that a full disk delays the migration without failing the start.
  const migrationTask = new BackgroundTask(scope, async () => {
    await database.write(async (transaction) => {
      if (await readSetting(transaction, 'profile')) return;
      await writeSetting(transaction, 'profile', profile);
    });
    await removePreferences(platform.preferences, ['nickname']);
  });
  if (plaintextNickname !== null) await migrationTask.run();

  return {
    getNickname: () => profile.nickname,
    async setNickname(input) {
      const newProfile = { nickname: parseNickname(input) };
      await database.write((transaction) => writeSetting(transaction, 'profile', newProfile));
      profile = newProfile;
      events.emit('nicknameChanged', profile.nickname);
    },
    hasKeyboardSuggestions: () => hasSuggestions,
    async setKeyboardSuggestions(isEnabled) {
      await database.write((transaction) =>
        writeSetting(transaction, 'hasKeyboardSuggestions', isEnabled),
      );
      hasSuggestions = isEnabled;
    },
  };
}
