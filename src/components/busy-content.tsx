import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

interface BusyContentProps extends PropsWithChildren {
  isBusy: boolean;
  spinnerColor: string;
}

/** A button's content. The spinner covers it, so the button keeps its width while busy. */
export function BusyContent({ isBusy, spinnerColor, children }: BusyContentProps): ReactElement {
  return (
    <View>
      <View style={[styles.content, isBusy && styles.hidden]}>{children}</View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={spinnerColor} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
});
