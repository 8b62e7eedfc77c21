import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { OptionCard, OptionGroup } from '../controls/Card';
import type { IconComponent } from '../graphics/Icon';
import { Text } from '../text/Text';
import { Sheet, useCloseSheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  title: string;
  description?: string;
  icon?: IconComponent;
}

interface OptionListProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  /** Runs at once, so that the choice applies to whatever the user does next. */
  onSelect?: (value: Value) => void;
  /** Runs after the sheet has closed: navigate or prompt here. */
  onContinue?: (value: Value) => void;
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  description?: string;
  footnote?: string;
  onClose: () => void;
}

/** A sheet with a single choice. */
export function OptionSheet<Value>({
  description,
  footnote,
  onClose,
  ...listProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={listProps.title} description={description} onClose={onClose}>
      <OptionList {...listProps} />
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </Sheet>
  );
}

function OptionList<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onContinue,
}: OptionListProps<Value>): ReactNode {
  const closeSheet = useCloseSheet();
  const selectOption = (value: Value): void => {
    onSelect?.(value);
    closeSheet(onContinue && (() => onContinue(value)));
  };
  return (
    <OptionGroup label={title}>
      {options.map(({ value, ...content }) => (
        <OptionCard
          key={content.title}
          {...content}
          isSelected={value === selectedValue}
          onPress={() => selectOption(value)}
        />
      ))}
    </OptionGroup>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: spacing.xs } });
