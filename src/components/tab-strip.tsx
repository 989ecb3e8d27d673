import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

import { AppText } from './app-text';
import { EdgeFade } from './edge-fade';
import { playSelectionHaptic } from './haptics';
import { Touchable } from './touchable';

// Leaves part of the preceding tab visible, which shows that the strip scrolls.
const SCROLL_MARGIN = 72;

interface TabStripProps<Key extends string> {
  tabs: readonly { key: Key; label: string }[];
  selectedKey: Key | undefined;
  onSelect: (key: Key) => void;
  trailing?: ReactNode;
}

export function TabStrip<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
  trailing,
}: TabStripProps<Key>): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<string, number>>({});
  const selectedOffset = selectedKey === undefined ? undefined : tabOffsets[selectedKey];

  useEffect(() => {
    if (selectedOffset === undefined) return;
    const x = Math.max(0, selectedOffset - SCROLL_MARGIN);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedOffset, isMotionReduced]);

  return (
    <View style={styles.strip}>
      <View style={styles.scrollArea}>
        <ScrollView
          ref={scrollRef}
          role="tablist"
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tabs}
        >
          {tabs.map(({ key, label }) => (
            <Touchable
              key={key}
              role="tab"
              aria-label={label}
              aria-selected={key === selectedKey}
              onLayout={({ nativeEvent: { layout } }) =>
                setTabOffsets((offsets) => ({ ...offsets, [key]: layout.x }))
              }
              onPress={() => {
                playSelectionHaptic();
                onSelect(key);
              }}
              style={styles.tab}
            >
              <AppText
                variant="overline"
                color={key === selectedKey ? 'textPrimary' : 'textTertiary'}
                numberOfLines={1}
              >
                {label}
              </AppText>
              {key === selectedKey && <View style={styles.underline} />}
            </Touchable>
          ))}
        </ScrollView>
        <EdgeFade edge="left" />
        <EdgeFade edge="right" />
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.separatorLine },
  scrollArea: { flex: 1 },
  tabs: { paddingLeft: spacing.xs, paddingRight: spacing.md },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 260,
    justifyContent: 'center',
    padding: spacing.md,
  },
  underline: {
    position: 'absolute',
    right: spacing.md,
    bottom: 0,
    left: spacing.md,
    height: 3,
    backgroundColor: colors.textPrimary,
  },
  trailing: { justifyContent: 'center', paddingRight: spacing.md },
}));
