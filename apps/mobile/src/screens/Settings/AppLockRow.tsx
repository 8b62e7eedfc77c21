import { useState, type ReactNode } from 'react';
import { formatTimeLeftInWords } from '../../components/format';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { useShowToast } from '../../components/Toast';
import { useRunAction } from '../../components/useRunAction';
import { LOCK_DELAYS_MS } from '../../model/appLock';
import { useAppLockStore } from '../../store/hooks';

function formatLockDelay(delayMs: number | null): string {
  if (delayMs === null) return 'Off';
  return delayMs === 0 ? 'Immediately' : `After ${formatTimeLeftInWords(delayMs)}`;
}

const OPTIONS = [null, ...LOCK_DELAYS_MS].map((value) => ({
  value,
  title: formatLockDelay(value),
}));

const FAILURE_MESSAGES = {
  rejected: 'App lock wasn’t changed, because your phone didn’t confirm that it’s you.',
  unavailable: 'To use the app lock, set a passcode on this phone first.',
};

export function AppLockRow(): ReactNode {
  const delayMs = useAppLockStore((state) => state.delayMs);
  const setDelayMs = useAppLockStore((state) => state.setDelayMs);
  const showToast = useShowToast();
  const runAction = useRunAction();
  const [isOpen, setIsOpen] = useState(false);

  const changeDelay = async (nextDelayMs: number | null): Promise<void> => {
    if (nextDelayMs === delayMs) return;
    const result = await setDelayMs(nextDelayMs);
    if (result !== 'authenticated') showToast(FAILURE_MESSAGES[result]);
  };

  return (
    <>
      <ListRow title="App lock" value={formatLockDelay(delayMs)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet<number | null>
          title="App lock"
          description="Choose how soon Mayfly locks after you leave it. You unlock it the way you unlock this phone."
          footnote="While locked, nothing is shown or marked read."
          options={OPTIONS}
          selectedValue={delayMs}
          onSelect={(value) => runAction(changeDelay(value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
