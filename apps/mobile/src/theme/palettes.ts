export interface Palette {
  background: string;
  surface: string;
  surfacePressed: string;
  border: string;
  textPrimary: string;
  textSecondary: string;
  textAccent: string;
  textError: string;
  accent: string;
  accentPressed: string;
  onAccent: string;
  outgoing: string;
  onOutgoingSecondary: string;
  scrim: string;
}

export type ColorName = keyof Palette;
export type ThemeName = 'dark' | 'light' | 'brand';

const SHARED_COLORS = {
  accent: '#F0B04A',
  accentPressed: '#D6972F',
  onAccent: '#12100A',
  scrim: '#00000099',
};

export const PALETTES: Record<ThemeName, Palette> = {
  dark: {
    ...SHARED_COLORS,
    background: '#0D1011',
    surface: '#1A2022',
    surfacePressed: '#242B2E',
    border: '#2B3133',
    textPrimary: '#F1EBDD',
    textSecondary: '#A3A199',
    textAccent: '#F0B04A',
    textError: '#F58079',
    outgoing: '#42310F',
    onOutgoingSecondary: '#D3C19C',
  },
  light: {
    ...SHARED_COLORS,
    background: '#F7F1E3',
    surface: '#EBE3CF',
    surfacePressed: '#E1D7BE',
    border: '#D6CDB7',
    textPrimary: '#0C1A1C',
    textSecondary: '#545C58',
    textAccent: '#7A4E00',
    textError: '#A82424',
    outgoing: '#F6D596',
    onOutgoingSecondary: '#54431F',
  },
  brand: {
    ...SHARED_COLORS,
    background: '#07181A',
    surface: '#10282B',
    surfacePressed: '#183438',
    border: '#244043',
    textPrimary: '#F1EBDD',
    textSecondary: '#9FAAA4',
    textAccent: '#F0B04A',
    textError: '#F58079',
    outgoing: '#42310F',
    onOutgoingSecondary: '#D3C19C',
  },
};

/** The same in every palette, so that a contact always looks the same. */
export const AVATAR_COLORS = {
  background: '#161C1E',
  hues: ['#F0B04A', '#7CC7B2', '#E88F7A', '#9DB4F0', '#C5A3E6', '#B5CC6E'],
} as const;
