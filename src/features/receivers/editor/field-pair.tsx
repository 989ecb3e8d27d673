import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/components/use-is-large-text';
import { spacing } from '@/theme/metrics';

/** Two fields side by side, or stacked where large text would not fit. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  if (useIsLargeText()) return children;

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
