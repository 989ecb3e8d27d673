import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

/** Keeps the status bar and Android's navigation buttons legible. The one mounted last applies. */
export function SystemBarStyle({ background }: { background: 'dark' | 'light' }): ReactElement {
  const contentStyle = background === 'dark' ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
}
