import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-provider';

import { useColumnCount } from './use-column-count';

// With anchoring, a banner or a row that appears at the top would be inserted off screen.
const NO_SCROLL_ANCHORING = { disabled: true };

interface CardListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** Such an item spans every column and has no gap below it. */
  isFullWidth?: (item: Item) => boolean;
  isRefreshing?: boolean;
  /** Extra space below the last card, for the mini player or the bottom inset. */
  bottomPadding?: number;
}

export function CardList<Item>({
  renderItem,
  isFullWidth,
  isRefreshing = false,
  onRefresh,
  bottomPadding = 0,
  ...listProps
}: CardListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const { columnCount, onLayout } = useColumnCount();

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
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={{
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
