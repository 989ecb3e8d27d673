import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { AppText } from './app-text';
import { BottomSheet, type SheetProps } from './bottom-sheet';
import { OptionRow, type SheetOption } from './option-row';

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
  const selectOption = (option: SheetOption): void => {
    sheetProps.onClose();
    option.onPress();
  };

  return (
    <BottomSheet {...sheetProps}>
      {header}
      {options.map((option) => (
        <OptionRow key={option.key} option={{ ...option, onPress: () => selectOption(option) }} />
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
