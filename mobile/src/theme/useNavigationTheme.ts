import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { colors } from './colors';
import { useThemeName } from './ThemeProvider';

export function useNavigationTheme(): Theme {
  const themeName = useThemeName();
  return useMemo(() => {
    const { primary, background, surface, foreground, border } = colors[themeName];
    return {
      ...DefaultTheme,
      dark: themeName === 'dark',
      colors: {
        primary,
        background,
        border,
        card: surface,
        text: foreground,
        notification: primary,
      },
    };
  }, [themeName]);
}
