import { t } from '@lingui/core/macro';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../components/controls/ListRow';
import { useRunAction } from '../../components/feedback/useRunAction';
import { OptionSheet, type Option } from '../../components/sheets/OptionSheet';
import type { Appearance } from '../../model/appearance';
import { useAppStore } from '../../store/hooks';

function getOptions(): Option<Appearance>[] {
  return [
    { value: 'system', title: t`System`, description: t`Follows your phone`, icon: Smartphone },
    { value: 'dark', title: t`Dark`, icon: Moon },
    { value: 'light', title: t`Light`, icon: Sun },
  ];
}

export function AppearanceRow(): ReactNode {
  const appearance = useAppStore((state) => state.appearance);
  const setAppearance = useAppStore((state) => state.setAppearance);
  const runAction = useRunAction();
  const [isOpen, setIsOpen] = useState(false);
  const options = getOptions();
  return (
    <>
      <ListRow
        title={t`Appearance`}
        value={options.find(({ value }) => value === appearance)?.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t`Appearance`}
          options={options}
          selectedValue={appearance}
          onSelect={(value) => runAction(setAppearance(value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
