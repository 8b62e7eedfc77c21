import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useShowToast } from '../../components/feedback/Toast';
import type { Navigation } from '../routes';

/** Leaves a screen whose message was deleted or has expired, and says so. */
export function useCloseWhenRevoked(isRevoked: boolean): void {
  const navigation = useNavigation<Navigation>();
  const showToast = useShowToast();
  useEffect(() => {
    if (!isRevoked || !navigation.isFocused()) return;
    showToast(t`This message is gone`);
    navigation.goBack();
  }, [isRevoked, navigation, showToast]);
}
