import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { translate } from '@/locales/translate';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

import { MEDIA_CARD_HEIGHT, MEDIA_CARD_TILE_WIDTH } from './media-card';
import { SkeletonBlock } from './skeleton-block';
import { useColumnCount } from './use-column-count';

const TITLE_WIDTHS = ['72%', '56%', '80%', '48%', '66%', '58%'] as const;
const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.55;

export function SkeletonCards(): ReactElement {
  const styles = useStyles();
  const { columnCount, onLayout } = useColumnCount();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // Reanimated skips the animation when the system asks for reduced motion.
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate('components.loading')}
      onLayout={onLayout}
      style={styles.container}
    >
      <Animated.View style={[styles.grid, pulseStyle]}>
        {TITLE_WIDTHS.map((titleWidth) => (
          <View key={titleWidth} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <View style={styles.card}>
              <View style={styles.tile} />
              <View style={styles.lines}>
                <SkeletonBlock width="36%" height={9} />
                <SkeletonBlock width={titleWidth} height={13} />
                <SkeletonBlock width="46%" height={9} />
              </View>
            </View>
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, overflow: 'hidden' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  cell: { padding: spacing.xs },
  card: {
    height: MEDIA_CARD_HEIGHT,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceLow,
  },
  tile: { width: MEDIA_CARD_TILE_WIDTH, backgroundColor: colors.surfaceHigh },
  lines: { flex: 1, justifyContent: 'center', gap: 10, padding: spacing.md },
}));
