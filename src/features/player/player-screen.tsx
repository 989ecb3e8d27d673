import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { navigateBack } from '@/components/navigate-back';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { useNowPlaying } from '@/features/now-playing/use-now-playing';

import { usePlayerOrientation } from './device/use-display';

/** The route behind the overlay. It draws nothing: it gives the Player a Back step and rotation. */
export function PlayerScreen(): ReactNode {
  const { store } = useNowPlayingRuntime();
  const isFocused = useIsFocused();
  const isExpanded = useNowPlaying((state) => state.isExpanded);
  const isFullScreenForced = useNowPlaying((state) => state.isFullScreenForced);
  usePlayerOrientation(isFocused, isFullScreenForced);

  // The overlay would cover a screen that opens above this one, so losing the focus counts as Back.
  useEffect(() => {
    if (!isFocused) return;
    Keyboard.dismiss();
    return store.collapse;
  }, [isFocused, store]);

  useEffect(() => {
    if (isFocused && !isExpanded) navigateBack();
  }, [isFocused, isExpanded]);

  return null;
}
