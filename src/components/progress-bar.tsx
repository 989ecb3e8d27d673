import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { fixedColors, type ColorToken } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-provider';

interface ProgressBarProps {
  /** Clamped to 0..1; NaN counts as 0. */
  progress: number;
  height?: number;
  color?: ColorToken;
  isOnTint?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the adjacent text must state the progress. */
export function ProgressBar({
  progress,
  height = 3,
  color = 'actionFill',
  isOnTint = false,
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.min(1, Math.max(0, progress || 0)) * 100;
  const trackColor = isOnTint ? fixedColors.translucentTrack : colors.neutralFill;

  return (
    <View style={[styles.track, { height, backgroundColor: trackColor }, style]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.round },
});
