import { t } from '@lingui/core/macro';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Platform, TextInput, View } from 'react-native';
import { PRIVATE_INPUT_PROPS } from '../../components/controls/privateInputProps';
import { DirectionView } from '../../components/layout/DirectionView';
import { Text } from '../../components/text/Text';
import { spellCharacters } from '../../i18n/spellCharacters';
import { CODE_LENGTH, GROUP_LENGTH } from '../../model/pairingCode';
import { createThemedStyles, sizes, spacing } from '../../theme';

const CELL_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

/** Android's text keyboards duplicate letters when the value is rewritten during composition. */
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  isFocused: boolean;
  onFocusChange: (isFocused: boolean) => void;
  /** Receives the field's whole text, which can be anything that was pasted. */
  onChange: (text: string) => void;
  onSubmit: () => void;
}

/** Draws one cell per character, under a transparent input that takes typing and pasting. */
export function CodeInput({
  code,
  isInvalid,
  isFocused,
  onFocusChange,
  onChange,
  onSubmit,
}: CodeInputProps): ReactNode {
  const styles = useStyles();
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;

  useEffect(() => {
    // Android's back button hides the keyboard but leaves the input focused.
    const subscription = Keyboard.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  return (
    <DirectionView direction="ltr">
      <View aria-hidden style={styles.cells}>
        {CELL_INDEXES.map((index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === GROUP_LENGTH && styles.groupStart,
              index === activeIndex && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <Text variant="code" style={styles.character}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        {...PRIVATE_INPUT_PROPS}
        aria-label={t`Pairing code`}
        // A screen reader pronounces the value as a word.
        accessibilityHint={spellCharacters(code)}
        value={code}
        autoCapitalize="characters"
        keyboardType={KEYBOARD_TYPE}
        keyboardAppearance="dark"
        returnKeyType="join"
        // Not caretHidden, which also removes the Paste menu on Android.
        selectionColor="transparent"
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={styles.input}
      />
    </DirectionView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cells: { flexDirection: 'row', gap: 6 },
  cell: {
    flex: 1,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.textSecondary,
  },
  groupStart: { marginStart: spacing.md },
  activeCell: { backgroundColor: colors.surface, borderBottomColor: colors.accent },
  invalidCell: { borderBottomColor: colors.textError },
  character: { fontSize: 28, lineHeight: 36 },
  // The text is tiny, so that a tap anywhere puts the caret after its last character.
  input: { position: 'absolute', inset: 0, padding: 0, fontSize: 1, color: 'transparent' },
}));
