import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

import { AppText } from './app-text';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

export interface SheetOption {
  key: string;
  label: string;
  onPress: () => void;
  icon?: IconName;
  detail?: string;
  trailingIcon?: IconName;
  /** Set for a single choice, which makes the row a radio button; undefined for an action. */
  isSelected?: boolean;
  isDestructive?: boolean;
}

interface OptionRowProps extends Pick<ViewProps, 'onLayout'> {
  option: SheetOption;
}

export function OptionRow({ option, onLayout }: OptionRowProps): ReactElement {
  const styles = useStyles();
  const { label, onPress, icon, detail, trailingIcon, isSelected, isDestructive } = option;
  const isChoice = isSelected !== undefined;
  const color = isDestructive ? 'errorText' : 'textPrimary';

  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={detail}
      onPress={() => {
        if (isChoice) playSelectionHaptic();
        onPress();
      }}
      onLayout={onLayout}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.texts}>
        <AppText variant="headingSmall" weight={isSelected ? '700' : '400'} color={color}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="detailText" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={16} color="textSecondary" />}
      {isSelected && <Icon name="checkmark" color="actionFill" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.separatorLine,
  },
  pressed: { backgroundColor: colors.surfaceHigh },
  texts: { flex: 1 },
}));
