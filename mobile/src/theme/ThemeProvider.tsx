import { vars } from 'nativewind';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { colors, type ThemeColors } from './colors';

type ThemeName = keyof typeof colors;

function createVariables(themeColors: ThemeColors): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(themeColors).map(([token, value]) => [`--${token}`, value])),
  );
}

const THEME_VARIABLES = {
  light: createVariables(colors.light),
  dark: createVariables(colors.dark),
};

const ThemeNameContext = createContext<ThemeName>('light');

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeNameContext value={themeName}>
      <View className="flex-1 bg-background" style={THEME_VARIABLES[themeName]}>
        {children}
      </View>
    </ThemeNameContext>
  );
}

export function useThemeName(): ThemeName {
  return useContext(ThemeNameContext);
}

/** Resolved colour values, for props that take no class name. */
export function useThemeColors(): ThemeColors {
  return colors[useThemeName()];
}
