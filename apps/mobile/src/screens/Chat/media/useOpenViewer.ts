import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { MessageKey } from '../../../model/message';
import type { Navigation } from '../../routes';

export function useOpenViewer(): (key: MessageKey) => void {
  const navigation = useNavigation<Navigation>();
  return ({ contactId, id }) => {
    Keyboard.dismiss();
    navigation.navigate('MediaViewer', { contactId, id });
  };
}
