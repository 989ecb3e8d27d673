import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { EDGE_FADE_SIZE, EdgeFade } from './edge-fade';

interface FadingScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The scrolling area above pinned buttons. Its content fades out instead of being cut off. */
export function FadingScrollView({
  contentContainerStyle,
  ...scrollProps
}: FadingScrollViewProps): ReactElement {
  return (
    <View style={styles.container}>
      <ScrollView
        alwaysBounceVertical={false}
        {...scrollProps}
        contentContainerStyle={[styles.content, contentContainerStyle]}
      />
      <EdgeFade edge="bottom" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: EDGE_FADE_SIZE },
});
