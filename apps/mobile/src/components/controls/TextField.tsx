import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, sizes, spacing, useTheme } from '../../theme';
import { InlineMessage } from '../feedback/InlineMessage';
import { useLayoutDirection } from '../layout/DirectionView';
import { getTextStyle, Text } from '../text/Text';
import { PRIVATE_INPUT_PROPS } from './privateInputProps';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  counter?: string;
  error?: string | null;
}

export function TextField({ label, counter, error, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { name, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // No lineHeight: iOS misplaces single-line input text that has one.
  const { fontFamily, fontWeight, fontSize } = getTextStyle('title', inputProps.value);
  // Unlike Text, TextInput does not mirror `textAlign`.
  const textAlign = useLayoutDirection() === 'rtl' ? 'right' : 'left';
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text aria-hidden variant="label" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        <Text variant="footnote" color={error ? 'textError' : 'textSecondary'}>
          {counter}
        </Text>
      </View>
      <TextInput
        {...PRIVATE_INPUT_PROPS}
        aria-label={label}
        maxFontSizeMultiplier={1.4}
        keyboardAppearance={name === 'light' ? 'light' : 'dark'}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accentPressed}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { fontFamily, fontWeight, fontSize, textAlign },
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      />
      {!!error && <InlineMessage message={error} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  labels: { flexDirection: 'row', gap: spacing.md, marginBottom: -spacing.xs },
  label: { flex: 1 },
  input: {
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.textPrimary,
    borderBottomWidth: 2,
    borderBottomColor: colors.textSecondary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderBottomColor: colors.textAccent },
  invalid: { borderBottomColor: colors.textError },
}));
