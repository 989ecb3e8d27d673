import { render, screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';

import { AppText } from '@/components/app-text';

import { DarkTheme, ThemeProvider } from './theme-provider';

const DARK_THEME_TEXT = { color: '#FFFFFF' };
const LIGHT_THEME_TEXT = { color: '#1A1714' };

function ThemedSample({ appearance }) {
  return (
    <ThemeProvider appearance={appearance}>
      <AppText>On the screen</AppText>
      <DarkTheme>
        <AppText>On a tint</AppText>
      </DarkTheme>
    </ThemeProvider>
  );
}

it.each([
  ['dark', 'light', DARK_THEME_TEXT],
  ['light', 'dark', LIGHT_THEME_TEXT],
  ['system', 'dark', DARK_THEME_TEXT],
  ['system', 'light', LIGHT_THEME_TEXT],
])('resolves the appearance %s on a %s system', (appearance, systemScheme, expectedStyle) => {
  jest.mocked(useColorScheme).mockReturnValue(systemScheme);

  render(<ThemedSample appearance={appearance} />);

  expect(screen.getByText('On the screen')).toHaveStyle(expectedStyle);
});

it('restyles mounted components when the appearance changes', () => {
  render(<ThemedSample appearance="dark" />);

  screen.rerender(<ThemedSample appearance="light" />);

  expect(screen.getByText('On the screen')).toHaveStyle(LIGHT_THEME_TEXT);
});

it.each([
  ['dark', 'light'],
  ['light', 'dark'],
])('gives the system bars of the %s appearance %s content', (appearance, expectedStyle) => {
  jest.mocked(useColorScheme).mockReturnValue(expectedStyle);

  render(<ThemedSample appearance={appearance} />);

  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe(expectedStyle);
  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe(expectedStyle);
});

it('keeps the dark tokens inside DarkTheme', () => {
  render(<ThemedSample appearance="light" />);

  expect(screen.getByText('On a tint')).toHaveStyle(DARK_THEME_TEXT);
});
