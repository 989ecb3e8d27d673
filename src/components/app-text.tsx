import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/theme-provider';
import { getMaxFontScale, typography, type TextVariant } from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: '400' | '500' | '600' | '700' | '800';
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'bodyText',
  color = 'textPrimary',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        weight && { fontWeight: weight },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
