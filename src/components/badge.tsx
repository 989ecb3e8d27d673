import type { ReactElement } from 'react';
import { View } from 'react-native';

import { fixedColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface BadgeProps {
  label: string;
  variant?: 'neutral' | 'live';
  icon?: IconName;
}

export function Badge({ label, variant = 'neutral', icon }: BadgeProps): ReactElement {
  const styles = useStyles();
  const isLive = variant === 'live';

  return (
    <View style={[styles.badge, styles[variant]]}>
      {icon && <Icon name={icon} size={11} />}
      <AppText
        variant={isLive ? 'groupLabel' : 'captionText'}
        weight={isLive ? '700' : '600'}
        numberOfLines={1}
        style={isLive && styles.liveLabel}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: 2 },
  neutral: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.neutralFill,
  },
  live: { paddingHorizontal: 6, borderRadius: 4, backgroundColor: fixedColors.liveBadge },
  liveLabel: { color: fixedColors.white, fontSize: 11, letterSpacing: 0.8 },
}));
