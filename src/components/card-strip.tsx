import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/metrics';

interface CardStripProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** A horizontal row in the header of a `CardList`. It scrolls through the list's side margins. */
export function CardStrip({ style, children }: CardStripProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
