import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../components/controls/ListRow';
import { useRunAction } from '../../components/feedback/useRunAction';
import { OptionSheet, type Option } from '../../components/sheets/OptionSheet';
import type { Appearance } from '../../model/appearance';
import { useAppStore } from '../../store/hooks';

const OPTIONS: Option<Appearance>[] = [
  { value: 'system', title: 'System', description: 'Follows your phone', icon: Smartphone },
  { value: 'dark', title: 'Dark', icon: Moon },
  { value: 'light', title: 'Light', icon: Sun },
];

export function AppearanceRow(): ReactNode {
  const appearance = useAppStore((state) => state.appearance);
  const setAppearance = useAppStore((state) => state.setAppearance);
  const runAction = useRunAction();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Appearance"
        value={OPTIONS.find(({ value }) => value === appearance)?.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Appearance"
          options={OPTIONS}
          selectedValue={appearance}
          onSelect={(value) => runAction(setAppearance(value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
