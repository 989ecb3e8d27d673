import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { AppText } from './app-text';
import { Icon } from './icon';
import { StatusDot } from './status-dot';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

// The subtitle's touch target extends over the title.
const SUBTITLE_HIT_SLOP = { top: 26, bottom: 6, left: spacing.lg, right: spacing.sm };

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: { text: string; dotColor: ColorToken; label: string; onPress: () => void };
}

/** `children` are the trailing buttons. */
export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="headingLarge" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
        {subtitle && (
          <Touchable
            aria-label={subtitle.label}
            hitSlop={SUBTITLE_HIT_SLOP}
            onPress={subtitle.onPress}
            style={styles.subtitle}
          >
            <StatusDot color={subtitle.dotColor} />
            <AppText
              variant="detailText"
              color="textSecondary"
              numberOfLines={isLargeText ? 2 : 1}
              // The text ends with the status, which the dot's colour alone must not carry.
              // Android supports `middle` on one line only.
              ellipsizeMode={isLargeText ? 'tail' : 'middle'}
              style={styles.subtitleText}
            >
              {subtitle.text}
            </AppText>
            <Icon name="chevron-down" size={13} color="textSecondary" />
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  titles: { flex: 1, gap: 2 },
  subtitle: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
  },
  subtitleText: { flexShrink: 1 },
});
