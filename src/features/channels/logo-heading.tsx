import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/components/use-is-large-text';
import { radii, spacing } from '@/theme/metrics';

/** The heading of a details view. Large text goes below the logo, where it has the full width. */
export function LogoHeading({
  logo,
  children,
}: PropsWithChildren<{ logo: ReactNode }>): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <View style={styles.logo}>{logo}</View>
      <View style={[styles.texts, !isLargeText && styles.textsBesideLogo]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.sm },
  logo: { width: 80, height: 60, overflow: 'hidden', borderRadius: radii.cell },
  texts: { gap: 2 },
  textsBesideLogo: { flex: 1, justifyContent: 'center' },
});
