import { useState } from 'react';
import { Gesture, State, type PanGesture } from 'react-native-gesture-handler';

import { clampRatio } from '../gestures/gesture-math';

interface ScrubOptions {
  trackWidth: number;
  isEnabled: boolean;
  onSeek(ratio: number): void;
  onScrubbingChange?(isScrubbing: boolean): void;
}

/** A tap or a drag on the seekbar. `scrubRatio` is the finger's position on the track, if it is down. */
export function useScrubGesture({
  trackWidth,
  isEnabled,
  onSeek,
  onScrubbingChange,
}: ScrubOptions): {
  gesture: PanGesture;
  scrubRatio: number | null;
} {
  const [scrubRatio, setScrubRatio] = useState<number | null>(null);

  const gesture = Gesture.Pan()
    .withTestId('scrub-gesture')
    .enabled(isEnabled)
    // Activates on the first movement, before the swipes of the surrounding area can.
    .minDistance(0)
    .runOnJS(true)
    .onBegin(({ x }) => {
      setScrubRatio(clampRatio(x / trackWidth));
      onScrubbingChange?.(true);
    })
    .onUpdate(({ x }) => setScrubRatio(clampRatio(x / trackWidth)))
    // A tap never activates the pan, so the seek cannot wait for `onEnd`.
    .onFinalize(({ x, state }) => {
      if (state !== State.CANCELLED) onSeek(clampRatio(x / trackWidth));
      setScrubRatio(null);
      onScrubbingChange?.(false);
    });

  return { gesture, scrubRatio };
}
