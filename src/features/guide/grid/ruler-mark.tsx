import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

const MARK_WIDTH = 200;
const FADE_OFFSETS = [4, 20];

interface RulerMarkProps extends PropsWithChildren {
  x: number;
  scrollX: SharedValue<number>;
}

/** Centres its children on `x`, and fades them out as `x` scrolls behind the logo column. */
export function RulerMark({ x, scrollX, children }: RulerMarkProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollX.get() - x, FADE_OFFSETS, [1, 0], 'clamp'),
  }));

  return (
    <Animated.View style={[styles.mark, { left: x - MARK_WIDTH / 2 }, fadeStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MARK_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
