import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { MessageScreen } from '../../components/layout/MessageScreen';
import type { Bullet } from '../../components/text/BulletList';
import type { WipeRemnant } from '../../model/wipe';
import { RetryButton } from './RetryButton';

function describeRemnant(remnant: WipeRemnant): Bullet {
  return {
    key: {
      title: t`Your identity key`,
      description: t`This phone’s secure storage didn’t delete it. Restarting the phone can help.`,
    },
    database: {
      title: t`Your contacts and messages`,
      description: t`They are encrypted, and only your identity key can open them.`,
    },
    files: {
      title: t`Media files`,
      description: t`They are encrypted, except for any that was open.`,
    },
    preferences: { title: t`Some settings`, description: t`They hold no contact or message.` },
  }[remnant];
}

export function WipeIncompleteScreen({ remnants }: { remnants: WipeRemnant[] }): ReactNode {
  return (
    <MessageScreen
      title={t`The wipe isn’t finished.`}
      description={t`Everything else on this phone is erased. This remains:`}
      bullets={remnants.map(describeRemnant)}
      footer={<RetryButton />}
    />
  );
}
