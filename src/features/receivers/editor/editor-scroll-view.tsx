import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { ContentColumn } from '@/components/content-column';
import { spacing } from '@/theme/metrics';

/** Room above the focused field for its label and a banner. */
const FOCUSED_FIELD_OFFSET = 120;

/** Scrolls the focused field into the area that the keyboard and the buttons leave. */
export function EditorScrollView({ children }: { children: ReactNode }): ReactNode {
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
    <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled" style={styles.scrollView}>
      <View ref={content} collapsable={false}>
        <ContentColumn style={styles.fields}>{children}</ContentColumn>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  fields: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
