import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The number of whole steps in `offset`. React renders once per step, not once per frame. */
export function useScrollStep(
  offset: SharedValue<number>,
  stepSize: number,
  initialOffset: number,
): number {
  const [stepIndex, setStepIndex] = useState(Math.floor(initialOffset / stepSize));

  useAnimatedReaction(
    () => Math.max(0, Math.floor(offset.get() / stepSize)),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setStepIndex, index);
    },
  );

  return stepIndex;
}
