import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

import { ActionButton } from './action-button';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { LinkButton } from './link-button';

interface StatusPanelProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
  secondaryAction?: { label: string; onPress: () => void };
}

/** Takes the area of a list that is empty or failed to load. */
export function StatusPanel({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: StatusPanelProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.scrollContent}
    >
      <View style={styles.panel}>
        <View style={styles.disc}>
          <Icon name={icon} size={46} color="textSecondary" />
        </View>
        <View style={styles.texts}>
          <AppText role="heading" variant="headingMedium" align="center">
            {title}
          </AppText>
          {message ? (
            <AppText color="textSecondary" align="center">
              {message}
            </AppText>
          ) : null}
        </View>
        <View style={styles.actions}>
          {action && <ActionButton {...action} />}
          {secondaryAction && <LinkButton {...secondaryAction} />}
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollContent: { flexGrow: 1, padding: spacing.md },
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.xxl,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceLow,
  },
  disc: {
    width: 110,
    height: 110,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceHigh,
  },
  texts: { width: '100%', maxWidth: 360, gap: spacing.sm },
  actions: { minWidth: 180, maxWidth: '100%', gap: spacing.sm },
}));
