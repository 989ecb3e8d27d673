import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/themed-styles';

import { EmptyPane } from './empty-pane';
import { useNowPlayingRuntime } from './now-playing-context';
import { getPlayerPlacement, isMiniPlayerActive } from './now-playing-state';
import { MINI_PLAYER_HEIGHT, MINI_PLAYER_MARGIN, useNowPlaying } from './use-now-playing';
import { usePaneFrame } from './use-pane-frame';

/** Wraps a tab's screen. In a wide window it reserves the area in which the overlay draws the Player. */
export function PlayerPaneLayout({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { store } = useNowPlayingRuntime();
  const frame = usePaneFrame();
  const reservesPane = useIsFocused() && frame !== null;
  const placement = useNowPlaying(getPlayerPlacement);
  const hasMiniPlayer = useNowPlaying(isMiniPlayerActive);

  useEffect(() => (reservesPane ? store.registerPane() : undefined), [reservesPane, store]);

  return (
    <View style={styles.screen}>
      <View style={[styles.list, frame && { width: frame.x }]}>{children}</View>
      {frame && placement !== 'pane' && <EmptyPane frame={frame} />}
      {hasMiniPlayer && <View style={styles.miniPlayerGap} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  list: { flex: 1 },
  // Hides the strip of the list that would show between the mini player and the tab bar.
  miniPlayerGap: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: MINI_PLAYER_MARGIN + MINI_PLAYER_HEIGHT / 2,
    backgroundColor: colors.screenBackground,
  },
}));
