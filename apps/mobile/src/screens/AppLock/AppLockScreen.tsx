import { t } from '@lingui/core/macro';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionCard, OptionGroup } from '../../components/controls/Card';
import { ListRow } from '../../components/controls/ListRow';
import { useShowToast } from '../../components/feedback/Toast';
import { useRunAction } from '../../components/feedback/useRunAction';
import { ListScreen } from '../../components/layout/ListScreen';
import { OptionSheet, type Option } from '../../components/sheets/OptionSheet';
import { LOCK_DELAYS_MS, type LockMethod } from '../../model/appLock';
import type { AuthenticationResult } from '../../platform';
import { useAppLockStore, useLocaleKey } from '../../store/hooks';
import { useIsContentHidden } from '../../store/useIsContentHidden';
import { BrandTheme, spacing } from '../../theme';
import { PasscodePrompt } from '../Lock/PasscodePrompt';
import type { ScreenProps } from '../routes';
import { describeRejectedChange, formatLockDelay, formatLockMethod } from './lockLabels';
import { PasscodeRows } from './PasscodeRows';

function getMethodOptions(): Omit<Option<LockMethod>, 'title'>[] {
  return [
    { value: 'off', icon: LockOpen },
    {
      value: 'device',
      icon: Smartphone,
      description: t`Whoever can unlock this phone can open Mayfly`,
    },
    { value: 'passcode', icon: KeyRound, description: t`Six digits that only Mayfly asks for` },
  ];
}

function describeFailedChange(result: 'rejected' | 'unavailable'): string {
  return result === 'rejected'
    ? describeRejectedChange()
    : t`This phone has no lock. Choose a passcode instead.`;
}

/** Asks for the passcode first, and again after the app has been hidden. */
export function AppLockScreen(props: ScreenProps<'AppLock'>): ReactNode {
  useLocaleKey();
  const hasPasscode = useAppLockStore((state) => state.method === 'passcode');
  const verifyPasscode = useAppLockStore((state) => state.verifyPasscode);
  const isHidden = useIsContentHidden();
  const [isVerified, setIsVerified] = useState(!hasPasscode);
  if (isHidden && hasPasscode && isVerified) setIsVerified(false);

  if (isVerified) return <AppLockSettings {...props} />;
  return (
    <BrandTheme>
      <PasscodePrompt
        description={t`To change the app lock.`}
        onBack={props.navigation.goBack}
        onSubmit={async (passcode) => {
          const result = await verifyPasscode(passcode);
          setIsVerified(result === 'accepted');
          return result;
        }}
      />
    </BrandTheme>
  );
}

function AppLockSettings({ navigation }: ScreenProps<'AppLock'>): ReactNode {
  const { method, delayMs, passcodeStatus, setDelayMs, enableDeviceLock } = useAppLockStore(
    (state) => state,
  );
  const showToast = useShowToast();
  const runAction = useRunAction();
  const [isDelaySheetOpen, setIsDelaySheetOpen] = useState(false);
  const delayTitle = t({ message: 'Lock', context: 'When the app locks' });

  function runChange(change: Promise<AuthenticationResult>): void {
    runAction(
      change.then(
        (result) => result !== 'authenticated' && showToast(describeFailedChange(result)),
      ),
    );
  }

  function selectMethod(newMethod: LockMethod): void {
    if (newMethod === method) return;
    if (newMethod === 'passcode') navigation.navigate('NewPasscode', { kind: 'passcode' });
    else runChange(newMethod === 'device' ? enableDeviceLock() : setDelayMs(null));
  }

  return (
    <ListScreen title={t`App lock`} onBack={navigation.goBack}>
      <View style={styles.methods}>
        <OptionGroup label={t`Unlock with`}>
          {getMethodOptions().map(({ value, ...content }) => (
            <OptionCard
              key={value}
              {...content}
              title={formatLockMethod(value)}
              isSelected={value === method}
              onPress={() => selectMethod(value)}
            />
          ))}
        </OptionGroup>
      </View>
      {delayMs !== null && (
        <ListRow
          title={delayTitle}
          value={formatLockDelay(delayMs)}
          onPress={() => setIsDelaySheetOpen(true)}
        />
      )}
      {passcodeStatus && <PasscodeRows status={passcodeStatus} />}
      {isDelaySheetOpen && (
        <OptionSheet<number | null>
          title={delayTitle}
          description={t`Choose how soon Mayfly locks after you leave it.`}
          footnote={t`While locked, nothing is shown or marked read.`}
          options={LOCK_DELAYS_MS.map((value) => ({ value, title: formatLockDelay(value) }))}
          selectedValue={delayMs}
          onContinue={(value) => value !== delayMs && runChange(setDelayMs(value))}
          onClose={() => setIsDelaySheetOpen(false)}
        />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ methods: { padding: spacing.lg } });
