import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-provider';

/** Decorative: the adjacent text must state the status. */
export function StatusDot({ color }: { color: ColorToken }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: radii.round },
});
