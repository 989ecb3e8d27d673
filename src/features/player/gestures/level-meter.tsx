import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { translate } from '@/locales/translate';
import { fixedColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

import type { LevelReading } from './use-level-gesture';

const TRACK_HEIGHT = 120;
// Keeps the meter within the video's height on a 360-wide phone.
const MAX_LABEL_SCALE = 1.3;

function getIconName({ kind, percent }: LevelReading): IconName {
  if (kind === 'brightness') return 'sunny';
  return percent === 0 ? 'volume-mute' : 'volume-high';
}

export function LevelMeter({
  reading,
  level,
}: {
  reading: LevelReading;
  level: SharedValue<number>;
}): ReactNode {
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - level.get()) * TRACK_HEIGHT }],
  }));

  return (
    <View style={[styles.column, styles[reading.kind]]}>
      <View
        accessible
        role="progressbar"
        aria-label={translate(`player.levels.${reading.kind}`)}
        aria-valuenow={reading.percent}
        style={styles.pill}
      >
        <Icon name={getIconName(reading)} size={20} />
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
        <AppText variant="captionText" weight="700" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {translate('player.levels.percent', { percent: reading.percent })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 0,
    // Stays above the zap overlay in landscape.
    height: 260,
    maxHeight: '100%',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // Clear of the safe area and of the black bars beside a 16:9 picture.
  brightness: { left: '11%' },
  volume: { right: '11%' },
  pill: {
    minWidth: 48,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: fixedColors.scrim,
  },
  track: {
    width: 6,
    height: TRACK_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: fixedColors.translucentTrack,
  },
  fill: { flex: 1, borderRadius: radii.round, backgroundColor: fixedColors.white },
});
