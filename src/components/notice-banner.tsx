import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { fixedColors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics';

import { AppText } from './app-text';
import { BusyContent } from './busy-content';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

interface NoticeBannerProps {
  icon: IconName;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
  style?: StyleProp<ViewStyle>;
}

export function NoticeBanner({
  icon,
  title,
  detail,
  action,
  style,
}: NoticeBannerProps): ReactElement {
  const isStacked = useIsLargeText();

  return (
    <View style={[styles.banner, !isStacked && styles.row, style]}>
      {!isStacked && <Icon name={icon} size={24} style={styles.text} />}
      <View
        accessible
        role="alert"
        aria-live="polite"
        style={[styles.texts, !isStacked && styles.rowTexts]}
      >
        <AppText weight="700" style={styles.text}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detailText" style={styles.text}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          aria-busy={action.isBusy}
          disabled={action.isBusy}
          onPress={action.onPress}
          style={[styles.action, isStacked ? styles.stackedAction : styles.rowAction]}
        >
          <BusyContent isBusy={action.isBusy ?? false} spinnerColor={fixedColors.noticeText}>
            <AppText variant="overline" align="right" style={[styles.text, styles.actionLabel]}>
              {action.label}
            </AppText>
          </BusyContent>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: fixedColors.noticeBackground,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { paddingVertical: spacing.xs },
  rowTexts: { flex: 1 },
  text: { color: fixedColors.noticeText },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  rowAction: { maxWidth: '40%' },
  stackedAction: { alignSelf: 'flex-end' },
  actionLabel: { flexShrink: 1 },
});
