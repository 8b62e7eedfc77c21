import { createContext, useContext, type ReactNode } from 'react';
import type { StyleSheet } from 'react-native';
import { PALETTES, type Palette, type ThemeName } from './palettes';

export interface Theme {
  name: ThemeName;
  colors: Palette;
}

const ThemeNameContext = createContext<ThemeName>('brand');

export function ThemeProvider(props: { name: ThemeName; children: ReactNode }): ReactNode {
  return <ThemeNameContext value={props.name}>{props.children}</ThemeNameContext>;
}

/** Applies the brand palette, whichever appearance the user chose. */
export function BrandTheme({ children }: { children: ReactNode }): ReactNode {
  return <ThemeProvider name="brand">{children}</ThemeProvider>;
}

export function useTheme(): Theme {
  const name = useContext(ThemeNameContext);
  return { name, colors: PALETTES[name] };
}

/** Creates one style sheet per palette and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const styleSheets: Record<ThemeName, Styles> = {
    dark: createStyles(PALETTES.dark),
    light: createStyles(PALETTES.light),
    brand: createStyles(PALETTES.brand),
  };
  return function useStyles() {
    return styleSheets[useContext(ThemeNameContext)];
  };
}
