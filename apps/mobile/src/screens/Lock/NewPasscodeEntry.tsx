import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { useAnnouncement } from '../../components/accessibility/useAnnouncement';
import { useAppLockStore, usePlatform } from '../../store/hooks';
import { describeRejectedChange } from '../AppLock/lockLabels';
import { PasscodeEntry } from './PasscodeEntry';

export type PasscodeKind = 'passcode' | 'duress';

function getTexts(kind: PasscodeKind): { title: string; description: string; conflict: string } {
  return {
    passcode: {
      title: t`Choose a passcode.`,
      description: t`Make it different from your phone’s. If you forget it, the only way in is a wipe.`,
      conflict: t`That is your duress passcode. Choose another.`,
    },
    duress: {
      title: t`Choose a duress passcode.`,
      description: t`Entering it on the lock screen erases everything, without asking.`,
      conflict: t`That is your passcode. Choose another.`,
    },
  }[kind];
}

interface NewPasscodeEntryProps {
  kind: PasscodeKind;
  onBack: () => void;
  onSaved?: () => void;
}

/** Asks for a new passcode twice, and saves it. */
export function NewPasscodeEntry({ kind, onBack, onSaved }: NewPasscodeEntryProps): ReactNode {
  const savePasscode = useAppLockStore((state) =>
    kind === 'duress' ? state.setDuressPasscode : state.setPasscode,
  );
  const { haptics } = usePlatform();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const { title, description, conflict } = getTexts(kind);
  const errors = {
    mismatch: t`They didn’t match. Start again.`,
    conflict,
    rejected: describeRejectedChange(),
  };

  const repeatTitle = firstEntry === null ? null : t`Enter it again.`;
  useAnnouncement(repeatTitle);

  async function submitPasscode(passcode: string): Promise<boolean> {
    setError(null);
    if (firstEntry === null) {
      setFirstEntry(passcode);
      return false;
    }
    const result = passcode === firstEntry ? await savePasscode(passcode) : 'mismatch';
    haptics.play(result === 'saved' ? 'success' : 'warning');
    if (result === 'saved') {
      onSaved?.();
      return true;
    }
    setFirstEntry(null);
    setError(errors[result]);
    return false;
  }

  return (
    <PasscodeEntry
      title={repeatTitle ?? title}
      description={description}
      error={error}
      onBack={onBack}
      onSubmit={submitPasscode}
    />
  );
}
