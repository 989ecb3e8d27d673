import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import type { ColorToken } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface StatusLineProps {
  icon: IconName;
  text: string;
  color: ColorToken;
  /** Default: `color`. */
  textColor?: ColorToken;
}

export function StatusLine({
  icon,
  text,
  color,
  textColor = color,
}: StatusLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="captionText" color={textColor} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
