import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { breakpoints } from '@/theme/metrics';

interface ColumnLayout {
  columnCount: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Follows the view's width, not the window's: beside the Player pane a list has one column. */
export function useColumnCount(): ColumnLayout {
  const [columnCount, setColumnCount] = useState(1);
  return {
    columnCount,
    onLayout: ({ nativeEvent: { layout } }) => {
      // A hidden screen reports a width of 0.
      if (layout.width > 0) setColumnCount(layout.width >= breakpoints.twoColumns ? 2 : 1);
    },
  };
}
