import { useRef, type RefObject } from 'react';
import type Animated from 'react-native-reanimated';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { EpgWindow } from '@/enigma2/types';

import type { GuideClock } from '../use-guide-clock';
import { SLOT_MS } from '../guide-timeline';
import { useGridMetrics } from './grid-metrics';
import { useScrollStep } from './use-scroll-step';

// Leaves room for the time pill to the right of the logos.
const NOW_INSET_MS = 17 * 60_000;

export interface TimeScroll {
  scrollX: SharedValue<number>;
  /** The start of the slot at the left edge. */
  slotStartMs: number;
  /** The visible time and up to one slot beyond it on each side. */
  mountedRange: EpgWindow;
  scrollToTime(timeMs: number): void;
  scrollToNow(): void;
}

/** The horizontal position of the grid. It persists when a bouquet remounts the scroll view. */
export function useTimeScroll(
  { nowMs, timeline }: GuideClock,
  viewportWidth: number,
): [TimeScroll, RefObject<Animated.ScrollView | null>] {
  const { pointsPerMs } = useGridMetrics();
  const scrollRef = useRef<Animated.ScrollView>(null);
  const slotWidth = SLOT_MS * pointsPerMs;
  const maxX = (timeline.endMs - timeline.startMs) * pointsPerMs - viewportWidth;
  const getX = (timeMs: number): number =>
    clamp(Math.ceil((timeMs - timeline.startMs) * pointsPerMs), 0, maxX);

  const nowX = getX(nowMs - NOW_INSET_MS);
  const scrollX = useSharedValue(nowX);
  const slotStartMs = timeline.startMs + useScrollStep(scrollX, slotWidth, nowX) * SLOT_MS;
  const visibleSlotCount = Math.ceil(viewportWidth / slotWidth) + 1;

  // Not animated: an animation across days would mount every slot on the way.
  function scrollToX(x: number): void {
    scrollX.set(x);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  const timeScroll: TimeScroll = {
    scrollX,
    slotStartMs,
    mountedRange: {
      startMs: Math.max(slotStartMs - SLOT_MS, timeline.startMs),
      endMs: Math.min(slotStartMs + (visibleSlotCount + 1) * SLOT_MS, timeline.endMs),
    },
    // One point more, so that rounding to pixels cannot land in the preceding slot.
    scrollToTime: (timeMs) => scrollToX(getX(timeMs) + 1),
    scrollToNow: () => scrollToX(nowX),
  };
  return [timeScroll, scrollRef];
}
