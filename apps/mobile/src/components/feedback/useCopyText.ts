import { t } from '@lingui/core/macro';
import { usePlatform } from '../../store/hooks';
import { useShowToast } from './Toast';
import { useRunAction } from './useRunAction';

/** Returns a function that copies `text` to the clipboard and confirms it in a toast. */
export function useCopyText(): (text: string, confirmation?: string) => void {
  const { clipboard, haptics } = usePlatform();
  const showToast = useShowToast();
  const runAction = useRunAction();
  return (text, confirmation = t`Copied`) => {
    haptics.play('selection');
    runAction(
      clipboard.writeText(text).then(() => showToast(confirmation)),
      t`Couldn’t copy. Try again.`,
    );
  };
}
