import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { blendColors, darkColors } from '@/theme/colors';
import { DarkTheme } from '@/theme/theme-provider';

const START_POINT = { x: 0, y: 0 };
const END_POINTS = {
  diagonal: { x: 1, y: 1 },
  horizontal: { x: 1, y: 0 },
  vertical: { x: 0, y: 1 },
};
const END_OPACITY = 0.4;

interface TintGradientProps extends PropsWithChildren {
  /** A `#RRGGBB` colour from `channelTints`. */
  tint: string;
  /** The end colour. The default is `tint` at 40% opacity over the dark card surface. */
  fadeTo?: string;
  direction?: keyof typeof END_POINTS;
  style?: StyleProp<ViewStyle>;
}

/** A tinted surface. It is dark in both themes, so `children` get the dark tokens. */
export function TintGradient({
  tint,
  fadeTo,
  direction = 'diagonal',
  style,
  children,
}: TintGradientProps): ReactElement {
  return (
    <LinearGradient
      colors={[tint, fadeTo ?? blendColors(tint, darkColors.surfaceLow, END_OPACITY)]}
      start={START_POINT}
      end={END_POINTS[direction]}
      style={[styles.clip, style]}
    >
      <DarkTheme>{children}</DarkTheme>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});
