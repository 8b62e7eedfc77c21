import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { MessageScreen } from '../../components/MessageScreen';
import { useAppStore } from '../../store/hooks';

const FAILURE_TEXTS = {
  keyStore: {
    title: 'Your keys are out of reach',
    description:
      'This phone’s secure storage didn’t answer. Make sure the phone is unlocked, then retry. Your identity hasn’t been replaced.',
  },
  storage: {
    title: 'Your chats didn’t open',
    description:
      'Mayfly couldn’t use this phone’s storage. Free up some space if it’s full, then retry.',
  },
};

export function StartupFailureScreen({
  reason,
}: {
  reason: keyof typeof FAILURE_TEXTS;
}): ReactNode {
  const start = useAppStore((state) => state.start);
  return (
    <MessageScreen
      {...FAILURE_TEXTS[reason]}
      footer={<Button label="Try again" onPress={() => void start()} />}
    />
  );
}
