import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { spacing } from '@/theme/metrics';

import { AppText } from './app-text';
import { BottomSheet, type SheetProps } from './bottom-sheet';
import { OptionRow, type SheetOption } from './option-row';

// In a long list. Whole rows, so that none is cut off below the title.
const ROW_COUNT_ABOVE_SELECTION = 3;

interface OptionSheetProps extends SheetProps {
  /** Pressing one calls `onClose`, then its `onPress`, which may open another sheet. */
  options: readonly SheetOption[];
  emptyText?: string;
  header?: ReactNode;
}

export function OptionSheet({
  options,
  emptyText,
  header,
  ...sheetProps
}: OptionSheetProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);

  const scrollToRow = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const y = Math.max(0, layout.y - ROW_COUNT_ABOVE_SELECTION * layout.height);
    scrollRef.current?.scrollTo({ y, animated: false });
  };

  const selectOption = (option: SheetOption): void => {
    sheetProps.onClose();
    option.onPress();
  };

  return (
    <BottomSheet {...sheetProps} scrollRef={scrollRef}>
      {header}
      {options.map((option) => (
        <OptionRow
          key={option.key}
          option={{ ...option, onPress: () => selectOption(option) }}
          onLayout={option.isSelected ? scrollToRow : undefined}
        />
      ))}
      {options.length === 0 && (
        <AppText color="textSecondary" align="center" style={styles.emptyText}>
          {emptyText}
        </AppText>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  emptyText: { padding: spacing.xxl },
});
