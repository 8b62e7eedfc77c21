import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { DoubleTapGuard } from '../../components/controls/DoubleTapGuard';
import { useCopyText } from '../../components/feedback/useCopyText';
import { useRunAction } from '../../components/feedback/useRunAction';
import { useAppLockStore, usePlatform } from '../../store/hooks';

interface ShareButtonsProps {
  kind: 'code' | 'link';
  copiedText: string;
  sharedText: string;
}

export function ShareButtons({ kind, copiedText, sharedText }: ShareButtonsProps): ReactNode {
  const { sharing } = usePlatform();
  const runSystemPrompt = useAppLockStore((state) => state.runSystemPrompt);
  const copyText = useCopyText();
  const runAction = useRunAction();
  const labels = {
    code: { copy: t`Copy code`, copied: t`Code copied`, share: t`Share code` },
    link: { copy: t`Copy link`, copied: t`Link copied`, share: t`Share link` },
  }[kind];
  return (
    <DoubleTapGuard>
      <Button
        variant="outlined"
        label={labels.copy}
        onPress={() => copyText(copiedText, labels.copied)}
      />
      <Button
        label={labels.share}
        onPress={() => runAction(runSystemPrompt(() => sharing.shareText(sharedText)))}
      />
    </DoubleTapGuard>
  );
}
