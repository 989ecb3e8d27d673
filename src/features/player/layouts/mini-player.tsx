import { useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { useTabBarHeight } from '@/components/tab-bar';
import { TintGradient } from '@/components/tint-gradient';
import { Touchable } from '@/components/touchable';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import {
  MINI_PLAYER_HEIGHT,
  MINI_PLAYER_MARGIN,
  useHasPlaybackFailed,
} from '@/features/now-playing/use-now-playing';
import { usePlayerActions } from '@/features/now-playing/use-player-actions';
import { translate } from '@/locales/translate';
import { darkColors, fixedColors } from '@/theme/colors';
import { MAX_OVERLAY_WIDTH, radii, spacing } from '@/theme/metrics';

import { ItemLogo } from '../content/item-logo';
import { usePlayerContent } from '../content/player-content';
import { PlayPauseButton } from '../controls/play-pause-button';

// Both lines stay within the height that the lists reserve.
const MAX_TEXT_SCALE = 1.5;

/** Shows on the tabs only: other screens have their own buttons at the bottom edge. */
export function MiniPlayer(): ReactNode {
  const { store } = useNowPlayingRuntime();
  const { expandPlayer } = usePlayerActions();
  const { title, subtitle, tint } = usePlayerContent();
  const hasFailed = useHasPlaybackFailed();
  const bottom = useTabBarHeight() + MINI_PLAYER_MARGIN;
  const isOnTab = useSegments()[0] === '(tabs)';
  if (!isOnTab) return null;

  const stationName = subtitle ?? title;
  return (
    <View style={[styles.slot, { bottom }]}>
      <TintGradient
        tint={tint}
        fadeTo={darkColors.surfaceHigh}
        direction="horizontal"
        style={styles.card}
      >
        <Touchable
          aria-label={translate('player.controls.openPlayer', { title: stationName })}
          onPress={expandPlayer}
          style={styles.summary}
        >
          <ItemLogo width={68} />
          <View style={styles.text}>
            <AppText
              variant="headingSmall"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
            >
              {hasFailed ? translate('player.status.stopped') : title}
            </AppText>
            {(hasFailed || subtitle !== null) && (
              <AppText
                variant="detailText"
                color="textSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
              >
                {stationName}
              </AppText>
            )}
          </View>
        </Touchable>
        <PlayPauseButton size={44} variant="plain" />
        <IconButton
          icon="close"
          label={translate('player.controls.stop')}
          variant="plain"
          color="textSecondary"
          onPress={store.stop}
        />
      </TintGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: MAX_OVERLAY_WIDTH,
    minHeight: MINI_PLAYER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.tinted,
    boxShadow: `0 2px 8px ${fixedColors.backdrop}`,
  },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
  },
  text: { flex: 1 },
});
