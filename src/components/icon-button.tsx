import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { fixedColors, type ColorToken } from '@/theme/colors';
import { getHitSlop, radii } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** The disc: `surface` on a screen, `raised` on a card, `scrim` over video, `translucent` on a tint. */
  variant?: 'surface' | 'raised' | 'plain' | 'scrim' | 'translucent' | 'filled';
  size?: number;
  iconSize?: number;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = 44,
  iconSize,
  color,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const defaultColor = variant === 'filled' ? 'actionText' : 'textPrimary';

  return (
    <Touchable
      aria-label={label}
      hitSlop={getHitSlop(size)}
      onPress={onPress}
      style={[styles.disc, styles[variant], { width: size, height: size }, style]}
    >
      <Icon name={icon} size={iconSize ?? size / 2} color={color ?? defaultColor} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  surface: { backgroundColor: colors.surfaceMedium },
  raised: { backgroundColor: colors.surfaceHigh },
  plain: { backgroundColor: fixedColors.transparent },
  scrim: { backgroundColor: fixedColors.scrim },
  translucent: { backgroundColor: fixedColors.translucentFill },
  filled: { backgroundColor: colors.actionFill },
}));
