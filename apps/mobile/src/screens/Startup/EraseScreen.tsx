import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { MessageScreen } from '../../components/layout/MessageScreen';
import type { Bullet } from '../../components/text/BulletList';
import { useAppStore, usePlatform } from '../../store/hooks';

function getConsequences(): Bullet[] {
  return [
    { title: t`Gone from this phone`, description: t`Your keys, contacts and every message.` },
    { title: t`No way back`, description: t`To talk again, you pair again.` },
  ];
}

interface EraseScreenProps {
  description: string;
  onCancel: () => void;
}

/** Confirms a wipe where the app cannot be opened, so it shows nothing about the identity. */
export function EraseScreen({ description, onCancel }: EraseScreenProps): ReactNode {
  const wipeIdentity = useAppStore((state) => state.wipeIdentity);
  const { haptics } = usePlatform();
  const handleConfirm = (): void => {
    haptics.play('warning');
    void wipeIdentity();
  };
  return (
    <MessageScreen
      title={t`Erase and start over?`}
      description={description}
      bullets={getConsequences()}
      footer={
        // Cancel is last, under the finger that opened this screen, so a double tap erases nothing.
        <>
          <Button variant="destructive" label={t`Erase everything`} onPress={handleConfirm} />
          <Button variant="outlined" label={t`Cancel`} onPress={onCancel} />
        </>
      }
    />
  );
}
