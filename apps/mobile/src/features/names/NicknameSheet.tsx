import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { useProfileStore } from '../../store/hooks';
import { NameSheet } from './NameSheet';

export function NicknameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const nickname = useProfileStore((state) => state.nickname);
  const setNickname = useProfileStore((state) => state.setNickname);
  return (
    <NameSheet
      title={t`Your nickname`}
      description={t`Shared only when you pair with it. People you’ve already paired with won’t see a change.`}
      fieldLabel={t`Nickname`}
      name={nickname}
      onSave={setNickname}
      onClose={onClose}
    />
  );
}
