export type { ColorToken, ThemeColors } from './colors';
export { fonts } from './fonts';
export { ThemeProvider, useThemeColors, useThemeName } from './ThemeProvider';
export { fontFamilies } from './typography';
export { useNavigationTheme } from './useNavigationTheme';
