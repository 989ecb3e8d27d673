import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { translate } from '@/locales/translate';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

import { useNowPlayingRuntime } from './now-playing-context';
import { getPlayerPlacement } from './now-playing-state';
import { useNowPlaying } from './use-now-playing';
import { usePaneFrame } from './use-pane-frame';

/** Wraps a tab's screen. In a wide window it reserves the area in which the overlay draws the Player. */
export function PlayerPaneLayout({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { store } = useNowPlayingRuntime();
  const frame = usePaneFrame();
  const reservesPane = useIsFocused() && frame !== null;
  const placement = useNowPlaying(getPlayerPlacement);

  useEffect(() => (reservesPane ? store.registerPane() : undefined), [reservesPane, store]);

  return (
    <View style={styles.screen}>
      <View style={[styles.list, frame && { width: frame.x }]}>{children}</View>
      {frame && placement !== 'pane' && (
        <View
          style={[
            styles.emptyPane,
            { left: frame.x, top: frame.y, width: frame.width, height: frame.height },
          ]}
        >
          <Icon name="play-circle-outline" size={64} color="textTertiary" />
          <AppText variant="headingMedium" align="center">
            {translate(placement === 'none' ? 'player.pane.emptyTitle' : 'player.pane.windowTitle')}
          </AppText>
          <AppText color="textSecondary" align="center">
            {translate('player.pane.emptyMessage')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  list: { flex: 1 },
  emptyPane: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceLow,
  },
}));
