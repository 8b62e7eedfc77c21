import { t } from '@lingui/core/macro';
import UserRound from 'lucide-react-native/icons/user-round';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { useState, type ReactNode } from 'react';
import { OptionCard, OptionGroup } from '../../components/controls/Card';
import { isolateBidi } from '../../model/text';
import { useProfileStore } from '../../store/hooks';
import { NicknameSheet } from './NicknameSheet';

/** Returns the nickname to pair with, or null for none, and the `onChange` of `NameChoice`. */
export function useNameChoice(initialPreference = true): [string | null, (value: boolean) => void] {
  const savedNickname = useProfileStore((state) => state.nickname);
  const [prefersNickname, setPrefersNickname] = useState(initialPreference);
  return [prefersNickname ? savedNickname : null, setPrefersNickname];
}

interface NameChoiceProps {
  nickname: string | null;
  onChange: (prefersNickname: boolean) => void;
}

export function NameChoice({ nickname, onChange }: NameChoiceProps): ReactNode {
  const savedNickname = useProfileStore((state) => state.nickname);
  const [isEditingNickname, setIsEditingNickname] = useState(false);

  const chooseNickname = (): void => {
    onChange(true);
    setIsEditingNickname(savedNickname === null);
  };

  return (
    <>
      <OptionGroup label={t`How they see you`}>
        <OptionCard
          icon={UserRound}
          title={t`With nickname`}
          description={
            savedNickname === null
              ? t`Choose a nickname first`
              : t`They see “${{ name: isolateBidi(savedNickname) }}”`
          }
          isSelected={nickname !== null}
          onPress={chooseNickname}
        />
        <OptionCard
          icon={VenetianMask}
          title={t`Without name`}
          description={t`A new identity that shares no name or key with your other chats.`}
          isSelected={nickname === null}
          onPress={() => onChange(false)}
        />
      </OptionGroup>
      {isEditingNickname && <NicknameSheet onClose={() => setIsEditingNickname(false)} />}
    </>
  );
}
