import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { DISABLED_OPACITY, getHitSlop, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-provider';
import { createThemedStyles } from '@/theme/themed-styles';

import { AppText } from './app-text';
import { BusyContent } from './busy-content';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

const COMPACT_HEIGHT = 36;

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'destructive';
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
}: ActionButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  // A label that wraps fills the button, and would leave the icon at its edge.
  const showsIcon = !useIsLargeText();
  const contentColor = variant === 'outlined' ? 'textPrimary' : 'actionText';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isCompact ? getHitSlop(COMPACT_HEIGHT) : undefined}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && !isBusy && styles.disabled,
        style,
      ]}
    >
      <BusyContent isBusy={isBusy} spinnerColor={colors[contentColor]}>
        {icon && showsIcon && <Icon name={icon} size={isCompact ? 17 : 20} color={contentColor} />}
        <AppText
          variant="buttonLabel"
          color={contentColor}
          align="center"
          style={[styles.label, isCompact && styles.compactLabel]}
        >
          {label}
        </AppText>
      </BusyContent>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  filled: { backgroundColor: colors.actionFill },
  destructive: { backgroundColor: colors.errorText },
  outlined: { borderWidth: 1.5, borderColor: colors.controlBorder },
  compact: { minHeight: COMPACT_HEIGHT, paddingHorizontal: 14 },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 12, letterSpacing: 0.8 },
}));
