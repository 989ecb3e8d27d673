import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, TextInput, View, type ScrollView } from 'react-native';

import { ContentColumn } from '@/components/content-column';
import { FadingScrollView } from '@/components/fading-scroll-view';
import { DISABLED_OPACITY, spacing } from '@/theme/metrics';

/** Room above the focused field for its label and a banner. */
const FOCUSED_FIELD_OFFSET = 120;

interface EditorScrollViewProps {
  /** Blocks touches, so that nothing is typed that a running save would miss. */
  isLocked: boolean;
  children: ReactNode;
}

/** Scrolls the focused field into the area that the keyboard and the buttons leave. */
export function EditorScrollView({ isLocked, children }: EditorScrollViewProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top) =>
        scrollView.current?.scrollTo({ y: Math.max(top - FOCUSED_FIELD_OFFSET, 0) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <FadingScrollView ref={scrollView} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={isLocked && styles.locked}>
        <ContentColumn style={styles.fields}>{children}</ContentColumn>
      </View>
    </FadingScrollView>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none', opacity: DISABLED_OPACITY },
  fields: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
