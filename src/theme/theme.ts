import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { type Colors, darkColors, lightColors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const darkTheme: Theme = { isDark: true, colors: darkColors };
const lightTheme: Theme = { isDark: false, colors: lightColors };

/** Pins the theme of a subtree, such as the controls that lie over the dark terminal. */
export const ThemeOverride = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const systemTheme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return useContext(ThemeOverride) ?? systemTheme;
}

/** Builds a style sheet once for each theme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
