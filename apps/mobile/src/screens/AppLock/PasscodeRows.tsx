import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useState, type ReactNode } from 'react';
import { ActionCard } from '../../components/controls/Card';
import { ListRow, SectionLabel } from '../../components/controls/ListRow';
import { useShowToast } from '../../components/feedback/Toast';
import { useRunAction } from '../../components/feedback/useRunAction';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { Sheet } from '../../components/sheets/Sheet';
import type { Bullet } from '../../components/text/BulletList';
import { MAX_PASSCODE_FAILURES, type PasscodeStatus } from '../../model/appLock';
import { useAppLockStore, usePlatform } from '../../store/hooks';
import type { Navigation } from '../routes';
import { CheckboxRow } from './CheckboxRow';
import { describeRejectedChange } from './lockLabels';

function getDuressConsequences(): Bullet[] {
  return [
    {
      title: t`It wipes this identity`,
      description: t`Your keys, contacts and messages are erased, even offline. There is no way back.`,
    },
    {
      title: t`It opens an empty Mayfly`,
      description: t`No screen shows that anything was erased, but a forensic examination could.`,
    },
    { title: t`Biometrics turn off`, description: t`A forced finger or face would bypass it.` },
  ];
}

export function PasscodeRows({ status }: { status: PasscodeStatus }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const setErasesAfterFailures = useAppLockStore((state) => state.setErasesAfterFailures);
  const runAction = useRunAction();
  const failureCount = MAX_PASSCODE_FAILURES;
  return (
    <>
      <ListRow
        title={t`Change passcode`}
        onPress={() => navigation.navigate('NewPasscode', { kind: 'passcode' })}
      />
      <BiometricsRow status={status} />

      <SectionLabel>{t`If this phone is taken`}</SectionLabel>
      <DuressRow isSet={status.hasDuressPasscode} />
      <CheckboxRow
        title={plural(failureCount, {
          one: 'Erase after # failure',
          other: 'Erase after # failures',
        })}
        description={plural(failureCount, {
          one: '# wrong passcode wipes this identity.',
          other: '# wrong passcodes in a row wipe this identity.',
        })}
        isChecked={status.erasesAfterFailures}
        onChange={(isEnabled) => runAction(setErasesAfterFailures(isEnabled))}
      />
    </>
  );
}

function BiometricsRow({ status }: { status: PasscodeStatus }): ReactNode {
  const { biometrics } = usePlatform();
  const setBiometrics = useAppLockStore((state) => state.setBiometrics);
  const showToast = useShowToast();
  const runAction = useRunAction();
  const [isAvailable, setIsAvailable] = useState(true);
  useEffect(() => {
    biometrics.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [biometrics]);

  if (status.hasDuressPasscode) {
    return (
      <ListRow
        title={t`Biometrics`}
        value={t`Off`}
        description={t`They would bypass your duress passcode.`}
      />
    );
  }
  if (!isAvailable && !status.usesBiometrics) {
    return (
      <ListRow
        title={t`Biometrics`}
        value={t`Off`}
        description={t`This phone has none that Mayfly can use.`}
      />
    );
  }
  const changeBiometrics = async (isEnabled: boolean): Promise<void> => {
    if ((await setBiometrics(isEnabled)) !== 'authenticated') showToast(describeRejectedChange());
  };
  return (
    <CheckboxRow
      title={t`Biometrics`}
      description={t`Only the fingerprints or faces on this phone now.`}
      isChecked={status.usesBiometrics}
      onChange={(isEnabled) => runAction(changeBiometrics(isEnabled))}
    />
  );
}

function DuressRow({ isSet }: { isSet: boolean }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const setDuressPasscode = useAppLockStore((state) => state.setDuressPasscode);
  const runAction = useRunAction();
  const [isOpen, setIsOpen] = useState(false);
  const choosePasscode = () => navigation.navigate('NewPasscode', { kind: 'duress' });
  const sheetProps = {
    title: t`Duress passcode`,
    description: t`A second passcode, for when you are forced to unlock Mayfly.`,
    onClose: () => setIsOpen(false),
  };
  return (
    <>
      <ListRow
        title={t`Duress passcode`}
        value={isSet ? t`On` : t`Off`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && !isSet && (
        <ConfirmationSheet
          {...sheetProps}
          consequences={getDuressConsequences()}
          confirmLabel={t({ message: 'Choose one', context: 'The duress passcode' })}
          onConfirm={choosePasscode}
        />
      )}
      {isOpen && isSet && (
        <Sheet {...sheetProps}>
          <ActionCard
            icon={KeyRound}
            title={t({ message: 'Change it', context: 'The duress passcode' })}
            onPress={choosePasscode}
          />
          <ActionCard
            icon={Trash}
            title={t({ message: 'Remove it', context: 'The duress passcode' })}
            isDestructive
            onPress={() => runAction(setDuressPasscode(null))}
          />
        </Sheet>
      )}
    </>
  );
}
