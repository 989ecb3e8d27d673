import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View, type AccessibilityProps } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-provider';
import { createThemedStyles } from '@/theme/themed-styles';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

export interface SettingRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  icon?: IconName;
  detail?: string;
  detailColor?: ColorToken;
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  isBusy?: boolean;
}

export function SettingRow({
  title,
  icon,
  detail,
  detailColor = 'textSecondary',
  value,
  trailing,
  onPress,
  isBusy = false,
  ...accessibilityProps
}: SettingRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  const accessory =
    trailing ?? (onPress && <Icon name="chevron-forward" size={16} color="textSecondary" />);
  const content = (
    <>
      {icon && <Icon name={icon} color="textSecondary" />}
      <View style={styles.body}>
        <View style={styles.line}>
          <View style={styles.texts}>
            <AppText variant="rowTitle">{title}</AppText>
            {detail ? (
              <AppText aria-live="polite" variant="detailText" color={detailColor}>
                {detail}
              </AppText>
            ) : null}
          </View>
          {value ? (
            <AppText color="linkText" weight="500" style={styles.value}>
              {value}
            </AppText>
          ) : null}
        </View>
        {isBusy ? <ActivityIndicator aria-hidden color={colors.textSecondary} /> : accessory}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...accessibilityProps}
      aria-label={value ? `${title}, ${value}` : title}
      accessibilityHint={detail}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: 14 },
  pressed: { backgroundColor: colors.surfaceHigh },
  body: {
    flex: 1,
    minHeight: 51,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: 14,
    borderTopWidth: 1,
    borderTopColor: colors.separatorLine,
  },
  // The value moves below the title when both do not fit, as with large text.
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: 11,
  },
  texts: { maxWidth: '100%' },
  value: { maxWidth: '100%', fontSize: 14.5 },
}));
