import type { ReactNode } from 'react';
import { useProfileStore } from '../../store/hooks';
import { NameSheet } from './NameSheet';

export function NicknameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const nickname = useProfileStore((state) => state.nickname);
  const setNickname = useProfileStore((state) => state.setNickname);
  return (
    <NameSheet
      title="Your nickname"
      description="Shared only when you pair with it. People you’ve already paired with won’t see a change."
      fieldLabel="Nickname"
      name={nickname}
      onSave={setNickname}
      onClose={onClose}
    />
  );
}
