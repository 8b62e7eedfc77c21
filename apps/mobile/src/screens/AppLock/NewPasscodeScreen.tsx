import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { useShowToast } from '../../components/feedback/Toast';
import { useLocaleKey } from '../../store/hooks';
import { NewPasscodeEntry } from '../Lock/NewPasscodeEntry';
import type { ScreenProps } from '../routes';

export function NewPasscodeScreen({ navigation, route }: ScreenProps<'NewPasscode'>): ReactNode {
  useLocaleKey();
  const showToast = useShowToast();
  const { kind } = route.params;
  const handleSaved = (): void => {
    showToast(kind === 'duress' ? t`Duress passcode set` : t`Passcode set`);
    if (navigation.isFocused()) navigation.goBack();
  };
  return <NewPasscodeEntry kind={kind} onBack={navigation.goBack} onSaved={handleSaved} />;
}
