import type { ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';

import { ActionButton } from '@/components/action-button';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { translate } from '@/locales/translate';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

import { useNowPlayingRuntime } from './now-playing-context';
import { useNowPlaying } from './use-now-playing';

export function EmptyPane({ frame }: { frame: LayoutRectangle }): ReactNode {
  const styles = useStyles();
  const { store } = useNowPlayingRuntime();
  const windowMode = useNowPlaying((state) => state.windowMode);
  const { x: left, y: top, width, height } = frame;
  // The in-app window starts in the pane's lower half.
  const paddingBottom = windowMode === 'inApp' ? height / 3 : undefined;

  return (
    <View style={[styles.pane, { left, top, width, height, paddingBottom }]}>
      <Icon name="play-circle-outline" size={64} color="textTertiary" />
      <AppText variant="headingMedium" align="center">
        {translate(windowMode === 'off' ? 'player.pane.emptyTitle' : 'player.pane.windowTitle')}
      </AppText>
      {windowMode === 'inApp' ? (
        <ActionButton
          variant="outlined"
          label={translate('player.pane.playHere')}
          onPress={() => store.setWindowMode('off')}
          style={styles.action}
        />
      ) : (
        <AppText color="textSecondary" align="center">
          {translate('player.pane.emptyMessage')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceLow,
  },
  action: { marginTop: spacing.sm },
}));
