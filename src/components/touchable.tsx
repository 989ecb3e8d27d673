import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { PRESSED_OPACITY } from '@/theme/metrics';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed state, a reduced opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
}

export function Touchable({
  style,
  pressedStyle,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && (pressedStyle ?? styles.pressed)]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
