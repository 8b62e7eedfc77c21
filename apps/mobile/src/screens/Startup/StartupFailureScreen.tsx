import { useState, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { MessageScreen } from '../../components/layout/MessageScreen';
import { EraseScreen } from './EraseScreen';
import { RetryButton } from './RetryButton';

const FAILURE_TEXTS = {
  keyStore: {
    title: 'Your keys are out of reach',
    description:
      'This phone’s secure storage didn’t answer. Make sure the phone is unlocked, then retry.',
  },
  storage: {
    title: 'Your chats didn’t open',
    description:
      'Mayfly couldn’t use this phone’s storage. Free up some space if it’s full, then retry.',
  },
};

const ERASE_DESCRIPTIONS = {
  keyStore:
    'Without your keys, Mayfly can’t tell the relay. It keeps your connections, and deletes waiting messages within 7 days.',
  storage:
    'Do this only if trying again doesn’t help. The relay deletes your data too, but can keep the connections that you made without a name.',
};

export function StartupFailureScreen({
  reason,
}: {
  reason: keyof typeof FAILURE_TEXTS;
}): ReactNode {
  const [isErasing, setIsErasing] = useState(false);
  if (isErasing) {
    return (
      <EraseScreen description={ERASE_DESCRIPTIONS[reason]} onCancel={() => setIsErasing(false)} />
    );
  }
  return (
    <MessageScreen
      {...FAILURE_TEXTS[reason]}
      footer={
        <>
          <RetryButton />
          <Button variant="text" label="Erase and start over" onPress={() => setIsErasing(true)} />
        </>
      }
    />
  );
}
