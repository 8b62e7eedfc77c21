import Keyboard from 'lucide-react-native/icons/keyboard';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../components/controls/ListRow';
import { useRunAction } from '../../components/feedback/useRunAction';
import { OptionSheet, type Option } from '../../components/sheets/OptionSheet';
import { useProfileStore } from '../../store/hooks';

const TITLE = 'Keyboard suggestions';

const OPTIONS: Option<'Off' | 'On'>[] = [
  {
    value: 'Off',
    title: 'Off',
    description: 'Mayfly asks your keyboard not to suggest or correct words',
    icon: KeyboardOff,
  },
  {
    value: 'On',
    title: 'On',
    description: 'Your keyboard may learn what you type, and keep it after the message is gone',
    icon: Keyboard,
  },
];

export function KeyboardSuggestionsRow(): ReactNode {
  const value = useProfileStore((state) => (state.hasKeyboardSuggestions ? 'On' : 'Off'));
  const setKeyboardSuggestions = useProfileStore((state) => state.setKeyboardSuggestions);
  const runAction = useRunAction();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow title={TITLE} value={value} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={TITLE}
          options={OPTIONS}
          selectedValue={value}
          onSelect={(selection) => runAction(setKeyboardSuggestions(selection === 'On'))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
