import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { formatTime } from '@/locales/format-date';
import { translate } from '@/locales/translate';
import { darkColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

import { usePlayerSheet } from '../sheets/player-sheet-context';
import { usePlayerContent } from './player-content';

/** The channel's next three events, as cards in the tablet pane. */
export function UpNext(): ReactNode {
  const events = usePlayerContent().live?.upcomingEvents ?? [];
  const { openSheet } = usePlayerSheet();
  if (events.length === 0) return null;

  return (
    <View style={styles.section}>
      <AppText variant="groupLabel" color="textSecondary" role="heading">
        {translate('player.upNext')}
      </AppText>
      <View style={styles.row}>
        {events.map((event) => (
          <Touchable
            key={event.startMs}
            style={styles.card}
            onPress={() => openSheet({ name: 'event', event })}
          >
            <AppText variant="detailText" color="textSecondary">
              {formatTime(event.startMs)}
            </AppText>
            <AppText variant="headingSmall" numberOfLines={1}>
              {event.title}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  card: {
    flex: 1,
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: darkColors.surfaceHigh,
  },
});
