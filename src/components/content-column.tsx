import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/theme/metrics';

interface ContentColumnProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** Centres a form or a text on a tablet. */
export function ContentColumn({ style, children }: ContentColumnProps): ReactElement {
  return <View style={[styles.column, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
