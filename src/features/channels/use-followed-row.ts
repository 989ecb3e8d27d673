import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

interface FollowedRowProps<Row> {
  ref: RefObject<FlashListRef<Row> | null>;
  initialScrollIndex: number | undefined;
  onLoad: () => void;
}

/** List props that start at the row `index` and show it whenever it changes. -1 follows no row. */
export function useFollowedRow<Row>(index: number): FollowedRowProps<Row> {
  const listRef = useRef<FlashListRef<Row>>(null);
  // `computeVisibleIndices` throws before the list's first layout.
  const isLoadedRef = useRef(false);
  const [initialIndex] = useState(index);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const list = listRef.current;
    if (index < 0 || !list || !isLoadedRef.current) return;
    // The first and the last visible row can be partly hidden.
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (startIndex < index && index < endIndex) return;
    void list.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced });
  }, [index, isMotionReduced]);

  return {
    ref: listRef,
    initialScrollIndex: initialIndex > 0 ? initialIndex : undefined,
    onLoad() {
      isLoadedRef.current = true;
    },
  };
}
