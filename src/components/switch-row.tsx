import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { fixedColors } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

import { playSelectionHaptic } from './haptics';
import { SettingRow, type SettingRowProps } from './setting-row';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 160;

interface SwitchRowProps extends Pick<SettingRowProps, 'title' | 'icon' | 'detail'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, for the touch target and for screen readers. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }));

  return (
    <SettingRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => {
        playSelectionHaptic();
        onValueChange(!value);
      }}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.neutralFill,
  },
  checkedTrack: { backgroundColor: colors.actionFill },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.round,
    backgroundColor: fixedColors.white,
    boxShadow: [{ offsetX: 0, offsetY: 0, blurRadius: 1.5, color: fixedColors.backdrop }],
  },
  checkedThumb: { backgroundColor: colors.actionText },
}));
