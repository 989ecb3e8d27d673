import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import { ActionButton } from './action-button';
import { AppText } from './app-text';
import { BottomSheet, type SheetProps } from './bottom-sheet';

interface ConfirmSheetProps extends SheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Called after `onClose`. Without it the sheet is a message, and has no Cancel. */
  onConfirm?: () => void;
  isDestructive?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  isDestructive = false,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const handleConfirm = (): void => {
    sheetProps.onClose();
    onConfirm?.();
  };

  return (
    <BottomSheet {...sheetProps}>
      <View style={styles.content}>
        {message ? (
          <AppText color="textSecondary" align="center" style={styles.message}>
            {message}
          </AppText>
        ) : null}
        <ActionButton
          variant={isDestructive ? 'destructive' : 'filled'}
          label={confirmLabel}
          onPress={handleConfirm}
        />
        {onConfirm && (
          <ActionButton
            variant="outlined"
            label={translate('common.cancel')}
            onPress={sheetProps.onClose}
          />
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  message: { marginBottom: spacing.sm, paddingHorizontal: spacing.sm },
});
