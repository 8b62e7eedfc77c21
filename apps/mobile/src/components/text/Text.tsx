import { Children, createContext, useContext, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { getLocale } from '../../i18n/locale';
import {
  selectScript,
  TYPOGRAPHY,
  useTheme,
  type ColorName,
  type Script,
  type TextVariant,
  type VariantStyle,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** In React Native's `Text`, `left` is the start of the layout direction and `right` its end. */
  align?: 'left' | 'center' | 'right';
  /** Overrides the script that the language and the text select. */
  script?: Script;
}

/** Large variants scale less, so that one word still fits a 320-point line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  code: 1.1,
  emoji: 1.1,
  heading: 1.4,
  title: 1.6,
};
export const MAX_FONT_SCALE = 2;

/** Null outside a `Text`. */
const ParentScriptContext = createContext<Script | null>(null);

/** The style that `Text` gives `text`, for a `TextInput` or a layout that depends on its lines. */
export function getTextStyle(variant: TextVariant, text = ''): VariantStyle {
  return TYPOGRAPHY[selectScript(getLocale().language, text)][variant];
}

function joinStrings(children: ReactNode): string {
  return Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
}

/** A nested `Text` takes the script and the alignment of its parent. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  align = 'left',
  script: scriptOverride,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const parentScript = useContext(ParentScriptContext);
  const script =
    scriptOverride ??
    parentScript ??
    selectScript(getLocale().language, joinStrings(props.children));
  const textAlign = parentScript === null ? align : undefined;
  return (
    <ParentScriptContext value={script}>
      <NativeText
        maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
        style={[
          TYPOGRAPHY[script][variant],
          { color: colors[color] },
          textAlign && { textAlign },
          style,
        ]}
        {...props}
      />
    </ParentScriptContext>
  );
}
