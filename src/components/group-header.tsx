import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

import { AppText } from './app-text';

interface GroupHeaderProps {
  title: string;
  style?: StyleProp<ViewStyle>;
}

export function GroupHeader({ title, style }: GroupHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.header, style]}>
      <AppText
        role="heading"
        variant="groupLabel"
        color="textSecondary"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.xs,
    paddingTop: 6,
    paddingBottom: 10,
  },
  title: { flexShrink: 1 },
  line: { flex: 1, height: 1, backgroundColor: colors.separatorLine },
}));
