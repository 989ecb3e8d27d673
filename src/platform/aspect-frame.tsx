import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AspectMode } from '@/services/engines';

const FORCED_RATIOS: Partial<Record<AspectMode, number>> = { '16:9': 16 / 9, '4:3': 4 / 3 };

interface AspectFrameProps {
  aspectMode: AspectMode;
  children: ReactNode;
}

/** Centres the largest box of a forced ratio in its parent; other modes fill the parent. */
export function AspectFrame({ aspectMode, children }: AspectFrameProps): ReactNode {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const ratio = FORCED_RATIOS[aspectMode];
  const boxStyle = ratio
    ? [styles.forcedBox, { width: Math.min(size.width, size.height * ratio), aspectRatio: ratio }]
    : StyleSheet.absoluteFill;

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <View testID="aspect-box" style={boxStyle}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Android's picture-in-picture shrinks the frame while React cannot update the width.
  forcedBox: { maxWidth: '100%', maxHeight: '100%' },
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
