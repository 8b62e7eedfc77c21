import { t } from '@lingui/core/macro';
import Keyboard from 'lucide-react-native/icons/keyboard';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../components/controls/ListRow';
import { useRunAction } from '../../components/feedback/useRunAction';
import { OptionSheet, type Option } from '../../components/sheets/OptionSheet';
import { useProfileStore } from '../../store/hooks';

function getOptions(): Option<boolean>[] {
  return [
    {
      value: false,
      title: t`Off`,
      description: t`Mayfly asks your keyboard not to suggest or correct words`,
      icon: KeyboardOff,
    },
    {
      value: true,
      title: t`On`,
      description: t`Your keyboard may learn what you type, and keep it after the message is gone`,
      icon: Keyboard,
    },
  ];
}

export function KeyboardSuggestionsRow(): ReactNode {
  const hasSuggestions = useProfileStore((state) => state.hasKeyboardSuggestions);
  const setKeyboardSuggestions = useProfileStore((state) => state.setKeyboardSuggestions);
  const runAction = useRunAction();
  const [isOpen, setIsOpen] = useState(false);
  const title = t`Keyboard suggestions`;
  return (
    <>
      <ListRow
        title={title}
        value={hasSuggestions ? t`On` : t`Off`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={getOptions()}
          selectedValue={hasSuggestions}
          onSelect={(value) => runAction(setKeyboardSuggestions(value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
