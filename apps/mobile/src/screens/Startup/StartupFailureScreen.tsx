import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { MessageScreen } from '../../components/layout/MessageScreen';
import { EraseScreen } from './EraseScreen';
import { RetryButton } from './RetryButton';

type FailureReason = 'keyStore' | 'storage';

interface FailureTexts {
  title: string;
  description: string;
  eraseDescription: string;
}

function describeStartupFailure(reason: FailureReason): FailureTexts {
  switch (reason) {
    case 'keyStore':
      return {
        title: t`Your keys are out of reach.`,
        description: t`This phone’s secure storage didn’t answer. Make sure the phone is unlocked, then retry.`,
        eraseDescription: t`Without your keys, Mayfly can’t tell the relay. It keeps your connections, and deletes waiting messages within 7 days.`,
      };
    case 'storage':
      return {
        title: t`Your chats didn’t open.`,
        description: t`Mayfly couldn’t use this phone’s storage. Free up some space if it’s full, then retry.`,
        eraseDescription: t`Do this only if trying again doesn’t help. The relay deletes your data too, but can keep the connections that you made without a name.`,
      };
  }
}

export function StartupFailureScreen({ reason }: { reason: FailureReason }): ReactNode {
  const { title, description, eraseDescription } = describeStartupFailure(reason);
  const [isErasing, setIsErasing] = useState(false);
  if (isErasing) {
    return <EraseScreen description={eraseDescription} onCancel={() => setIsErasing(false)} />;
  }
  return (
    <MessageScreen
      title={title}
      description={description}
      footer={
        <>
          <RetryButton />
          <Button
            variant="text"
            label={t`Erase and start over`}
            onPress={() => setIsErasing(true)}
          />
        </>
      }
    />
  );
}
