import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { describeFailure } from '../../components/feedback/describeFailure';
import { Sheet, useCloseSheet } from '../../components/sheets/Sheet';
import { isNicknameTooLong } from '../../model/nickname';
import { spacing } from '../../theme';
import { NameField } from './NameField';

interface NameSheetProps {
  title: string;
  description: string;
  fieldLabel: string;
  name: string | null;
  /** Receives the raw input. An empty string clears the name. */
  onSave: (input: string) => Promise<void>;
  onClose: () => void;
}

export function NameSheet({
  title,
  description,
  onClose,
  ...formProps
}: NameSheetProps): ReactNode {
  // Held above the sheet, whose content unmounts while the app is locked.
  const [input, setInput] = useState(formProps.name ?? '');
  return (
    <Sheet title={title} description={description} onClose={onClose}>
      <NameForm {...formProps} input={input} onInputChange={setInput} />
    </Sheet>
  );
}

interface NameFormProps extends Pick<NameSheetProps, 'fieldLabel' | 'name' | 'onSave'> {
  input: string;
  onInputChange: (input: string) => void;
}

function NameForm({ fieldLabel, name, input, onInputChange, onSave }: NameFormProps): ReactNode {
  const closeSheet = useCloseSheet();
  const [isClearable] = useState(name !== null);
  const [error, setError] = useState<string | null>(null);

  const saveName = (value: string): void => {
    if (isNicknameTooLong(value)) return;
    onSave(value).then(
      () => closeSheet(),
      (cause) => setError(describeFailure(cause, t`Couldn’t save the name. Try again.`)),
    );
  };

  return (
    <>
      <NameField
        autoFocus
        label={fieldLabel}
        value={input}
        error={error}
        onChangeText={onInputChange}
        onSubmitEditing={() => saveName(input)}
      />
      <View style={styles.buttons}>
        {isClearable && (
          <Button
            variant="outlined"
            label={t({ message: 'Clear', context: 'Removes a name or a note' })}
            onPress={() => saveName('')}
            style={styles.button}
          />
        )}
        <Button
          label={t`Save`}
          disabled={isNicknameTooLong(input)}
          onPress={() => saveName(input)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.lg },
  button: { flex: 1 },
});
