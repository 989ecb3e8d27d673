import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-provider';
import { createThemedStyles } from '@/theme/themed-styles';

import { ActionButton } from './action-button';
import { AppText } from './app-text';
import type { IconName } from './icon';
import { IconDisc } from './icon-disc';
import { LinkButton } from './link-button';
import { useIsLargeText } from './use-is-large-text';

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
  const { colors } = useTheme();
  // The disc would push the buttons out of view.
  const showsIcon = !useIsLargeText();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.scrollContent}
    >
      <View style={styles.panel}>
        {showsIcon && (
          <IconDisc
            icon={icon}
            size={110}
            iconSize={46}
            color="textSecondary"
            backgroundColor={colors.surfaceHigh}
          />
        )}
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
  texts: { width: '100%', maxWidth: 360, gap: spacing.sm },
  actions: { minWidth: 180, maxWidth: '100%', gap: spacing.sm },
}));
