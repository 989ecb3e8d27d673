import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '@/theme/theme-provider';

import { useHideSplashScreen } from './use-hide-splash-screen';

export function RootStack(): ReactNode {
  const { colors } = useTheme();
  useHideSplashScreen();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: colors.screenBackground },
      }}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="receiver-editor" options={{ presentation: 'fullScreenModal' }} />
      <Stack.Screen name="paywall" options={{ presentation: 'modal' }} />
      <Stack.Screen name="player" options={{ animation: 'none', gestureEnabled: false }} />
      <Stack.Screen name="play" options={{ animation: 'none' }} />
    </Stack>
  );
}
