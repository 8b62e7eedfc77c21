export * from './palettes';
export * from './ThemeProvider';
export * from './tokens';
export * from './typography';
