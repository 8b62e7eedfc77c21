import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 };

export const sizes = {
  touchTarget: 44,
  button: 52,
  appBar: 60,
  hairline: 1,
  bubbleRadius: 4,
};

export const durationsMs = { fade: 150, entrance: 240 };

/** PostScript names. Each weight is its own family, so styles never set `fontWeight`. */
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  medium: 'BricolageGrotesque-Medium',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
  mono: 'JetBrainsMono-Medium',
};

/** Ligatures would merge characters that the user has to compare. */
const monospace: TextStyle = { fontFamily: fonts.mono, fontVariant: ['no-contextual'] };

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 56, lineHeight: 68, letterSpacing: -2.5 },
  heading: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.9 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.44 },
  barTitle: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  reader: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 27 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  label: {
    fontFamily: fonts.medium,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.76,
    textTransform: 'uppercase',
  },
  footnote: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  emoji: { fontSize: 44, lineHeight: 54 },
  code: { ...monospace, fontSize: 40, lineHeight: 52 },
  monoLarge: { ...monospace, fontSize: 20, lineHeight: 26 },
  mono: { ...monospace, fontSize: 16, lineHeight: 22 },
  monoSmall: { ...monospace, fontSize: 14, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
