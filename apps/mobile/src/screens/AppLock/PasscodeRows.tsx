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
import { MAX_PASSCODE_FAILURES, type PasscodeStatus } from '../../model/appLock';
import { useAppLockStore, usePlatform } from '../../store/hooks';
import type { Navigation } from '../routes';
import { CheckboxRow } from './CheckboxRow';
import { UNCONFIRMED_MESSAGE } from './lockLabels';

const DURESS_CONSEQUENCES = [
  {
    title: 'It wipes this identity',
    description: 'Your keys, contacts and messages are erased, even offline. There is no way back.',
  },
  {
    title: 'It opens an empty Mayfly',
    description: 'No screen shows that anything was erased, but a forensic examination could.',
  },
  { title: 'Biometrics turn off', description: 'A forced finger or face would bypass it.' },
];

export function PasscodeRows({ status }: { status: PasscodeStatus }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const setErasesAfterFailures = useAppLockStore((state) => state.setErasesAfterFailures);
  const runAction = useRunAction();
  return (
    <>
      <ListRow
        title="Change passcode"
        onPress={() => navigation.navigate('NewPasscode', { kind: 'passcode' })}
      />
      <BiometricsRow status={status} />

      <SectionLabel>If this phone is taken</SectionLabel>
      <DuressRow isSet={status.hasDuressPasscode} />
      <CheckboxRow
        title={`Erase after ${MAX_PASSCODE_FAILURES} failures`}
        description={`${MAX_PASSCODE_FAILURES} wrong passcodes in a row wipe this identity.`}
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
        title="Biometrics"
        value="Off"
        description="They would bypass your duress passcode."
      />
    );
  }
  if (!isAvailable && !status.usesBiometrics) {
    return (
      <ListRow
        title="Biometrics"
        value="Off"
        description="This phone has none that Mayfly can use."
      />
    );
  }
  const changeBiometrics = async (isEnabled: boolean): Promise<void> => {
    if ((await setBiometrics(isEnabled)) !== 'authenticated') showToast(UNCONFIRMED_MESSAGE);
  };
  return (
    <CheckboxRow
      title="Biometrics"
      description="Only the fingerprints or faces on this phone now."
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
    title: 'Duress passcode',
    description: 'A second passcode, for when you are forced to unlock Mayfly.',
    onClose: () => setIsOpen(false),
  };
  return (
    <>
      <ListRow
        title="Duress passcode"
        value={isSet ? 'On' : 'Off'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && !isSet && (
        <ConfirmationSheet
          {...sheetProps}
          consequences={DURESS_CONSEQUENCES}
          confirmLabel="Choose one"
          onConfirm={choosePasscode}
        />
      )}
      {isOpen && isSet && (
        <Sheet {...sheetProps}>
          <ActionCard icon={KeyRound} title="Change it" onPress={choosePasscode} />
          <ActionCard
            icon={Trash}
            title="Remove it"
            isDestructive
            onPress={() => runAction(setDuressPasscode(null))}
          />
        </Sheet>
      )}
    </>
  );
}
