import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../components/controls/ListRow';
import { useRunAction } from '../../components/feedback/useRunAction';
import { OptionSheet, type Option } from '../../components/sheets/OptionSheet';
import { LANGUAGE_NAMES, LANGUAGES, type LanguageChoice } from '../../model/language';
import { useAppStore } from '../../store/hooks';

export function LanguageRow(): ReactNode {
  const languageChoice = useAppStore((state) => state.languageChoice);
  const setLanguageChoice = useAppStore((state) => state.setLanguageChoice);
  const runAction = useRunAction();
  const [isOpen, setIsOpen] = useState(false);
  const options: Option<LanguageChoice>[] = [
    { value: 'system', title: t`System`, description: t`Follows your phone` },
    ...LANGUAGES.map((language) => ({ value: language, title: LANGUAGE_NAMES[language] })),
  ];
  return (
    <>
      <ListRow
        title={t`Language`}
        value={options.find(({ value }) => value === languageChoice)?.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t`Language`}
          options={options}
          selectedValue={languageChoice}
          // A change can mirror the layout, so the sheet closes first.
          onContinue={(value) => runAction(setLanguageChoice(value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
