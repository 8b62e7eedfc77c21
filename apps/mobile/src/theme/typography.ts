import type { TextStyle } from 'react-native';
import type { Language } from '../model/language';

/** PostScript names. Each weight is its own family, so a style with one sets no `fontWeight`. */
const BUNDLED_FAMILIES = {
  400: 'BricolageGrotesque-Regular',
  500: 'BricolageGrotesque-Medium',
  600: 'BricolageGrotesque-SemiBold',
  700: 'BricolageGrotesque-Bold',
};

/** Ligatures would merge characters that the user has to compare. */
const MONOSPACE: TextStyle = { fontFamily: 'JetBrainsMono-Medium', fontVariant: ['no-contextual'] };

/** Arabic letters reach from 0.43 em below the baseline to 0.94 em above it, without vowel marks. */
const ARABIC_LINE_HEIGHT_RATIO = 1.6;
/** Smaller Arabic letters are hard to tell apart, since only their dots differ. */
const MIN_ARABIC_FONT_SIZE = 12;

export interface VariantStyle extends TextStyle {
  fontSize: number;
  lineHeight: number;
}

interface WeightedStyle extends VariantStyle {
  fontWeight: keyof typeof BUNDLED_FAMILIES;
}

/** The bundled text font has Latin letters only. */
export type Script = 'latin' | 'arabic' | 'other';

function applyBundledFont({ fontWeight, ...style }: WeightedStyle): VariantStyle {
  return { ...style, fontFamily: BUNDLED_FAMILIES[fontWeight] };
}

/** Sets no letter spacing, which would break the joins between letters. */
function adaptToArabic(style: WeightedStyle): VariantStyle {
  const fontSize = Math.max(style.fontSize, MIN_ARABIC_FONT_SIZE);
  const lineHeight = Math.round(fontSize * ARABIC_LINE_HEIGHT_RATIO);
  return { fontWeight: style.fontWeight, fontSize, lineHeight };
}

function createTypography(adapt: (style: WeightedStyle) => VariantStyle) {
  return {
    display: adapt({ fontWeight: 700, fontSize: 56, lineHeight: 68, letterSpacing: -2.5 }),
    heading: adapt({ fontWeight: 700, fontSize: 30, lineHeight: 36, letterSpacing: -0.9 }),
    title: adapt({ fontWeight: 700, fontSize: 22, lineHeight: 28, letterSpacing: -0.44 }),
    barTitle: adapt({ fontWeight: 600, fontSize: 17, lineHeight: 22 }),
    body: adapt({ fontWeight: 400, fontSize: 16, lineHeight: 22 }),
    reader: adapt({ fontWeight: 400, fontSize: 18, lineHeight: 27 }),
    bodyMedium: adapt({ fontWeight: 500, fontSize: 16, lineHeight: 22 }),
    button: adapt({ fontWeight: 600, fontSize: 16, lineHeight: 22 }),
    caption: adapt({ fontWeight: 400, fontSize: 14, lineHeight: 20 }),
    captionMedium: adapt({ fontWeight: 500, fontSize: 14, lineHeight: 20 }),
    label: adapt({
      fontWeight: 500,
      fontSize: 11,
      lineHeight: 14,
      letterSpacing: 1.76,
      textTransform: 'uppercase',
    }),
    footnote: adapt({ fontWeight: 500, fontSize: 11, lineHeight: 14 }),
    badge: adapt({ fontWeight: 700, fontSize: 12, lineHeight: 14 }),
    emoji: { fontSize: 44, lineHeight: 54 },
    code: { ...MONOSPACE, fontSize: 40, lineHeight: 52 },
    monoLarge: { ...MONOSPACE, fontSize: 20, lineHeight: 26 },
    mono: { ...MONOSPACE, fontSize: 16, lineHeight: 22 },
    monoSmall: { ...MONOSPACE, fontSize: 14, lineHeight: 20 },
  };
}

export type TextVariant = keyof ReturnType<typeof createTypography>;

/** Other scripts use the system font, since a per-glyph fallback can lose the family's weight. */
export const TYPOGRAPHY: Record<Script, Record<TextVariant, VariantStyle>> = {
  latin: createTypography(applyBundledFont),
  arabic: createTypography(adaptToArabic),
  other: createTypography((style) => style),
};

const LANGUAGE_SCRIPTS: Record<Language, Script> = {
  en: 'latin',
  es: 'latin',
  ru: 'other',
  ar: 'arabic',
};

const ARABIC_CHARACTER = /\p{Script=Arabic}/u;
const NON_LATIN_LETTER = /(?![\p{Script=Latin}\p{Script=Common}])\p{L}/u;

/** The script of `language`, unless `text` needs another, as a contact's name or message can. */
export function selectScript(language: Language, text: string): Script {
  if (ARABIC_CHARACTER.test(text)) return 'arabic';
  const languageScript = LANGUAGE_SCRIPTS[language];
  return languageScript === 'latin' && NON_LATIN_LETTER.test(text) ? 'other' : languageScript;
}
