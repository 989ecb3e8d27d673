import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { useTheme } from '@/theme/theme-provider';

interface SkeletonBlockProps {
  width: DimensionValue;
  height: number;
}

/** Stands for a line of text that is loading. */
export function SkeletonBlock({ width, height }: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: height / 2, backgroundColor: colors.surfaceHigh }}
    />
  );
}
