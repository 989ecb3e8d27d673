import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from './colors';
import { useTheme } from './theme-provider';

/** Builds one style sheet per colour scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(darkColors)),
    light: StyleSheet.create(buildStyles(lightColors)),
  };
  return function useStyles(): Styles {
    return styleSheets[useTheme().scheme];
  };
}
