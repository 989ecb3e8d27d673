import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/theme-provider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  style?: StyleProp<TextStyle>;
}

/** Hidden from screen readers: the enclosing control carries the label. */
export function Icon({ name, size = 21, color = 'textPrimary', style }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
