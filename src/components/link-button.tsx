import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-provider';

import { AppText } from './app-text';
import { BusyContent } from './busy-content';
import { Touchable } from './touchable';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function LinkButton({
  label,
  onPress,
  isBusy = false,
  isDisabled = false,
  style,
}: LinkButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, isDisabled && !isBusy && styles.disabled, style]}
    >
      <BusyContent isBusy={isBusy} spinnerColor={colors.linkText}>
        <AppText color="linkText" weight="600" align="center" style={styles.label}>
          {label}
        </AppText>
      </BusyContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
