import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { radii } from '@/theme/metrics';

import { Icon, type IconName } from './icon';

interface IconDiscProps {
  icon: IconName;
  size: number;
  /** Default: half of `size`. */
  iconSize?: number;
  color?: ColorToken;
  backgroundColor: string;
}

/** Decorative. For a control use `IconButton`. */
export function IconDisc({
  icon,
  size,
  iconSize,
  color,
  backgroundColor,
}: IconDiscProps): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={iconSize ?? size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
