import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { MessageScreen } from '../../components/layout/MessageScreen';
import { useAppStore, usePlatform } from '../../store/hooks';

const CONSEQUENCES = [
  { title: 'Gone from this phone', description: 'Your keys, contacts and every message.' },
  { title: 'No way back', description: 'To talk again, you pair again.' },
];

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
      title="Erase and start over"
      punctuation="?"
      description={description}
      bullets={CONSEQUENCES}
      footer={
        // Cancel is last, under the finger that opened this screen, so a double tap erases nothing.
        <>
          <Button variant="destructive" label="Erase everything" onPress={handleConfirm} />
          <Button variant="outlined" label="Cancel" onPress={onCancel} />
        </>
      }
    />
  );
}
