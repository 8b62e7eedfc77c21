import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/controls/Button';
import { MessageScreen } from '../../components/layout/MessageScreen';

/** The error itself is not shown or reported, since it could contain message content. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <MessageScreen
      title={t`Something went wrong.`}
      description={t`Your contacts, messages and drafts are safe, and no report was sent anywhere.`}
      footer={<Button label={t`Try again`} onPress={() => resetErrorBoundary()} />}
    />
  );
}
