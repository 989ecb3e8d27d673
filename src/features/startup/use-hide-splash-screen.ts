import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

// Keeps the splash screen up while the database opens.
SplashScreen.preventAutoHideAsync();

export function useHideSplashScreen(): void {
  useEffect(() => SplashScreen.hide(), []);
}
