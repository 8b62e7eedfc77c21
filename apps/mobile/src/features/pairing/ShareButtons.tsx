import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { DoubleTapGuard } from '../../components/controls/DoubleTapGuard';
import { useCopyText } from '../../components/feedback/useCopyText';
import { useRunAction } from '../../components/feedback/useRunAction';
import { useAppLockStore, usePlatform } from '../../store/hooks';

const LABELS = {
  code: { copy: 'Copy code', copied: 'Code copied', share: 'Share code' },
  link: { copy: 'Copy link', copied: 'Link copied', share: 'Share link' },
};

interface ShareButtonsProps {
  kind: keyof typeof LABELS;
  copiedText: string;
  sharedText: string;
}

export function ShareButtons({ kind, copiedText, sharedText }: ShareButtonsProps): ReactNode {
  const { sharing } = usePlatform();
  const runSystemPrompt = useAppLockStore((state) => state.runSystemPrompt);
  const copyText = useCopyText();
  const runAction = useRunAction();
  const labels = LABELS[kind];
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
