import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { PRIVATE_INPUT_PROPS } from '../../../components/controls/privateInputProps';
import { getTextStyle, MAX_FONT_SCALE } from '../../../components/text/Text';
import { isRightToLeft } from '../../../i18n/locale';
import { useProfileStore } from '../../../store/hooks';
import { sizes, spacing, useTheme } from '../../../theme';

const MAX_LINE_COUNT = 5;

/** With large text and the keyboard open, five lines would leave no space for the messages. */
const MAX_WINDOW_FRACTION = 0.25;

interface MessageInputProps {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** Has no `maxLength`, which would silently cut pasted text. */
export function MessageInput({ label, ...props }: MessageInputProps): ReactNode {
  const { name, colors } = useTheme();
  const hasSuggestions = useProfileStore((state) => state.hasKeyboardSuggestions);
  const { fontScale, height: windowHeight } = useWindowDimensions();
  const textStyle = getTextStyle('body', props.value);
  const verticalPadding = (sizes.touchTarget - textStyle.lineHeight) / 2;
  const lineHeight = textStyle.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const maxHeight = Math.min(
    MAX_LINE_COUNT * lineHeight + 2 * verticalPadding,
    windowHeight * MAX_WINDOW_FRACTION,
  );
  // An input's alignment ignores the layout direction. Typed text follows its own script.
  const textAlign = props.value === '' && isRightToLeft() ? 'right' : undefined;
  return (
    <TextInput
      {...PRIVATE_INPUT_PROPS}
      {...props}
      multiline
      autoCorrect={hasSuggestions}
      spellCheck={hasSuggestions}
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      keyboardAppearance={name === 'light' ? 'light' : 'dark'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.input,
        textStyle,
        { color: colors.textPrimary, maxHeight, textAlign },
        // iOS ignores `paddingVertical` on a multiline input.
        { paddingTop: verticalPadding, paddingBottom: verticalPadding },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingStart: spacing.sm,
    paddingEnd: 0,
  },
});
