import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

import { AppText } from './app-text';

export function SettingGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? (
        <AppText role="heading" variant="groupLabel" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <View style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surfaceLow },
  // Each row draws a divider above itself; the card clips the first one.
  rows: { marginTop: -1 },
}));
