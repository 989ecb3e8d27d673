import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/metrics';

const MAX_PAIRED_FONT_SCALE = 1.4;

/** Two fields side by side, or stacked where large text would not fit. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAX_PAIRED_FONT_SCALE) return children;

  return (
    <View style={styles.pair}>
      <View style={styles.half}>{children[0]}</View>
      <View style={styles.half}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
});
