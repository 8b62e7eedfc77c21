import type { ReactNode } from 'react';
import { MessageScreen } from '../../components/layout/MessageScreen';
import type { Bullet } from '../../components/text/BulletList';
import type { WipeRemnant } from '../../model/wipe';
import { RetryButton } from './RetryButton';

const REMNANTS: Record<WipeRemnant, Bullet> = {
  key: {
    title: 'Your identity key',
    description: 'This phone’s secure storage didn’t delete it. Restarting the phone can help.',
  },
  database: {
    title: 'Your contacts and messages',
    description: 'They are encrypted, and only your identity key can open them.',
  },
  files: {
    title: 'Media files',
    description: 'They are encrypted, except for any that was open.',
  },
  preferences: { title: 'Some settings', description: 'They hold no contact or message.' },
};

export function WipeIncompleteScreen({ remnants }: { remnants: WipeRemnant[] }): ReactNode {
  return (
    <MessageScreen
      title="The wipe isn’t finished"
      description="Everything else on this phone is erased. This remains:"
      bullets={remnants.map((remnant) => REMNANTS[remnant])}
      footer={<RetryButton />}
    />
  );
}
