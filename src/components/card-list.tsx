import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useRef, type ReactElement, type RefObject } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-provider';

import { useColumnCount } from './use-column-count';

// With anchoring, a banner or a row that appears at the top would be inserted off screen.
const NO_SCROLL_ANCHORING = { disabled: true };

interface CardListProps<Item> extends FlashListProps<Item> {
  ref?: RefObject<FlashListRef<Item> | null>;
  /** Such an item spans every column and has no gap below it. */
  isFullWidth?: (item: Item) => boolean;
  isRefreshing?: boolean;
  /** Extra space below the last card, for the mini player or the bottom inset. */
  bottomPadding?: number;
}

/** A component of its own, because `useScrollToTop` throws outside a navigator's screen. */
function ScrollToTopOnTabPress({
  listRef,
}: {
  listRef: Parameters<typeof useScrollToTop>[0];
}): null {
  useScrollToTop(listRef);
  return null;
}

export function CardList<Item>({
  ref,
  renderItem,
  isFullWidth,
  isRefreshing = false,
  onRefresh,
  bottomPadding = 0,
  ...listProps
}: CardListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const { columnCount, onLayout } = useColumnCount();
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  const isInTab = use(BottomTabBarHeightContext) !== undefined;

  const refreshControl = onRefresh ? (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.actionFill]}
      progressBackgroundColor={colors.surfaceHigh}
    />
  ) : undefined;

  return (
    <View style={styles.container} onLayout={onLayout}>
      {isInTab && <ScrollToTopOnTabPress listRef={listRef} />}
      <FlashList
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: spacing.sm,
          paddingTop: spacing.md,
          paddingBottom: spacing.xs + bottomPadding,
        }}
        ListHeaderComponentStyle={styles.fullWidthCell}
        ListFooterComponentStyle={styles.fullWidthCell}
        {...listProps}
        numColumns={columnCount}
        overrideItemLayout={(layout, item) => {
          layout.span = isFullWidth?.(item) ? columnCount : 1;
        }}
        refreshControl={refreshControl}
        renderItem={(info) => (
          <View style={isFullWidth?.(info.item) ? styles.fullWidthCell : styles.cell}>
            {renderItem?.(info)}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  cell: { flexGrow: 1, paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  fullWidthCell: { paddingHorizontal: spacing.xs },
});
