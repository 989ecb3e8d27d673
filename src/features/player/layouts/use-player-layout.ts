import { Platform, useWindowDimensions } from 'react-native';

import { useNowPlaying } from '@/features/now-playing/use-now-playing';

import { getPlayerLayout, type PlayerLayout } from './player-layout';

export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions();
  const conditions = { isLandscape: width > height, windowShowsApp: Platform.OS === 'android' };
  return useNowPlaying((state) => getPlayerLayout(state, conditions));
}
