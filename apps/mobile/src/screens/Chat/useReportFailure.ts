import { useNavigation } from '@react-navigation/native';
import { useShowToast } from '../../components/feedback/Toast';
import { SendError } from '../../model/sendError';
import { usePlatform } from '../../store/hooks';
import type { Navigation } from '../routes';
import { getFailureMessage } from './failureMessages';

/** Returns a rejection handler that opens the Paywall for a gated send, and otherwise a toast. */
export function useReportFailure(): (error: unknown) => void {
  const navigation = useNavigation<Navigation>();
  const showToast = useShowToast();
  const { haptics } = usePlatform();
  return (error) => {
    if (error instanceof SendError && error.reason === 'subscriptionRequired') {
      navigation.navigate('Paywall');
      return;
    }
    const { title, description } = getFailureMessage(error);
    haptics.play('warning');
    showToast(`${title}. ${description}`);
  };
}
