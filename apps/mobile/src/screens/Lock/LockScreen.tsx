import { t } from '@lingui/core/macro';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { describeFailure } from '../../components/feedback/describeFailure';
import { InlineMessage } from '../../components/feedback/InlineMessage';
import { MessageScreen } from '../../components/layout/MessageScreen';
import { useAppLockStore } from '../../store/hooks';
import { EraseScreen } from '../Startup/EraseScreen';
import { NewPasscodeEntry } from './NewPasscodeEntry';
import { PasscodePrompt } from './PasscodePrompt';
import { useUnlockPrompt } from './useUnlockPrompt';

export function LockScreen(): ReactNode {
  const method = useAppLockStore((state) => state.method);
  return method === 'passcode' ? <PasscodeLock /> : <DeviceLock />;
}

function PasscodeLock(): ReactNode {
  const unlockWithPasscode = useAppLockStore((state) => state.unlockWithPasscode);
  const usesBiometrics = useAppLockStore((state) => state.passcodeStatus?.usesBiometrics ?? false);
  const { result, requestUnlock } = useUnlockPrompt(usesBiometrics);
  const [isErasing, setIsErasing] = useState(false);

  if (isErasing) {
    return (
      <EraseScreen
        description={t`A passcode can’t be reset or recovered. The only way in is to wipe this identity.`}
        onCancel={() => setIsErasing(false)}
      />
    );
  }
  const biometricsKey = {
    icon: FingerprintPattern,
    label: t`Use biometrics`,
    onPress: requestUnlock,
  };
  return (
    <PasscodePrompt
      description={
        result === 'unavailable'
          ? t`This phone’s fingerprints or faces changed, so biometrics are now off.`
          : undefined
      }
      extraKey={usesBiometrics ? biometricsKey : undefined}
      footer={
        <Button variant="text" label={t`Forgot passcode`} onPress={() => setIsErasing(true)} />
      }
      onSubmit={unlockWithPasscode}
    />
  );
}

function DeviceLock(): ReactNode {
  const { result, requestUnlock } = useUnlockPrompt(true);
  if (result === 'unavailable') return <MissingDeviceLock />;
  return (
    <MessageScreen
      title={t`Mayfly is locked.`}
      description={t`Your chats stay hidden and unread until you unlock it.`}
      footer={
        <>
          {result === 'rejected' && (
            <InlineMessage message={t`Your phone didn’t confirm that it’s you. Try again.`} />
          )}
          <Button icon={LockOpen} label={t`Unlock`} onPress={requestUnlock} />
        </>
      }
    />
  );
}

function MissingDeviceLock(): ReactNode {
  const setDelayMs = useAppLockStore((state) => state.setDelayMs);
  const [isChoosingPasscode, setIsChoosingPasscode] = useState(false);
  const [error, setError] = useState<string | null>(null);

  if (isChoosingPasscode) {
    return <NewPasscodeEntry kind="passcode" onBack={() => setIsChoosingPasscode(false)} />;
  }
  const turnLockOff = (): void => {
    setDelayMs(null).catch((cause) =>
      setError(describeFailure(cause, t`Couldn’t turn it off. Try again.`)),
    );
  };
  return (
    <MessageScreen
      title={t`Your phone’s lock was removed.`}
      description={t`The app lock relied on it. Set a passcode to keep your chats locked.`}
      footer={
        <>
          {error !== null && <InlineMessage message={error} />}
          <Button variant="outlined" label={t`Turn app lock off`} onPress={turnLockOff} />
          <Button label={t`Set a passcode`} onPress={() => setIsChoosingPasscode(true)} />
        </>
      }
    />
  );
}
