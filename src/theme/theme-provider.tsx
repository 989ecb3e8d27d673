import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from './colors';
import { SystemBarStyle } from './system-bar-style';

type ColorScheme = 'dark' | 'light';
export type Appearance = ColorScheme | 'system';

interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

const themes: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: darkColors },
  light: { scheme: 'light', colors: lightColors },
};

const ThemeContext = createContext(themes.dark);

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: Appearance }>): ReactElement {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = themes[appearance === 'system' ? systemScheme : appearance];

  // The native root view is visible during rotation and behind modal transitions.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.screenBackground);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <SystemBarStyle background={theme.scheme} />
      {children}
    </ThemeContext>
  );
}

/** Applies the dark tokens to a subtree that is dark in both themes: a tint or the Player. */
export function DarkTheme({ children }: PropsWithChildren): ReactElement {
  return <ThemeContext value={themes.dark}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
