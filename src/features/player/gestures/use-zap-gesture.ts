import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { usePlayerContent } from '../content/player-content';
import { AXIS_LOCK_RANGE, EDGE_EXCLUSION } from './gesture-math';

const MIN_DISTANCE = 48;
/** Points per second; a flick this fast zaps over any distance. */
const MIN_VELOCITY = 600;

export function useZapGesture(): PanGesture {
  const zap = usePlayerContent().live?.zap;

  return Gesture.Pan()
    .withTestId('zap-gesture')
    .enabled(Boolean(zap))
    .hitSlop(EDGE_EXCLUSION)
    .activeOffsetX(AXIS_LOCK_RANGE)
    .failOffsetY(AXIS_LOCK_RANGE)
    .runOnJS(true)
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const isSwipe = Math.abs(translationX) >= MIN_DISTANCE || Math.abs(velocityX) >= MIN_VELOCITY;
      if (isCompleted && isSwipe) zap?.(translationX < 0 ? 'next' : 'previous');
    });
}
