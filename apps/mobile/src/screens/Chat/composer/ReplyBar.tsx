import { t } from '@lingui/core/macro';
import Reply from 'lucide-react-native/icons/reply';
import type { ReactNode } from 'react';
import type { Quote } from '../../../model/message';
import { QuoteBlock } from '../bubble/QuoteBlock';
import { ComposerHeader } from './ComposerHeader';

export function ReplyBar(props: { quote: Quote | null; onCancel: () => void }): ReactNode {
  return (
    <ComposerHeader
      icon={Reply}
      iconLabel={t`Replying to`}
      cancelLabel={t`Cancel reply`}
      onCancel={props.onCancel}
    >
      <QuoteBlock quote={props.quote} lineColor="textAccent" textColor="textSecondary" />
    </ComposerHeader>
  );
}
