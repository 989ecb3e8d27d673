import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import type { EpgEvent } from '@/enigma2/types';
import { usePlaybackState } from '@/features/now-playing/use-now-playing';
import { formatTime } from '@/locales/format-date';
import { translate } from '@/locales/translate';
import { darkColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

import { usePlayerContent } from '../content/player-content';
import { SourceLine } from '../content/source-line';
import { Timeline } from '../controls/timeline';
import { TransportControls } from '../controls/transport-controls';
import { usePlayerSheet } from '../sheets/player-sheet-context';

interface RadioDetailsProps {
  showsNextEvent: boolean;
  style: StyleProp<ViewStyle>;
}

export function RadioDetails({ showsNextEvent, style }: RadioDetailsProps): ReactNode {
  const { title, description, live } = usePlayerContent();
  const status = usePlaybackState((state) => state.status);
  const nextEvent = live?.upcomingEvents[0];
  const detail = status === 'reconnecting' ? translate('player.status.reconnecting') : description;

  return (
    <View style={[styles.details, style]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroller}
        contentContainerStyle={styles.text}
      >
        <SourceLine />
        <AppText variant="headingLarge" role="heading" numberOfLines={2}>
          {title}
        </AppText>
        {detail !== '' && (
          <AppText color="textSecondary" numberOfLines={2}>
            {detail}
          </AppText>
        )}
        <View style={styles.timeline}>
          <Timeline />
        </View>
      </ScrollView>
      {status !== 'failed' && <TransportControls variant="radio" />}
      {showsNextEvent && nextEvent && <NextEventRow event={nextEvent} />}
    </View>
  );
}

function NextEventRow({ event }: { event: EpgEvent }): ReactNode {
  const { openSheet } = usePlayerSheet();

  return (
    <Touchable style={styles.nextEvent} onPress={() => openSheet({ name: 'event', event })}>
      <AppText variant="groupLabel" color="textTertiary">
        {translate('player.nextEvent')}
      </AppText>
      <AppText weight="500" numberOfLines={1} style={styles.nextTitle}>
        {event.title}
      </AppText>
      <AppText variant="detailText" color="textSecondary">
        {formatTime(event.startMs)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  details: { justifyContent: 'space-between', gap: spacing.lg },
  scroller: { flexGrow: 0 },
  text: { gap: spacing.xs },
  timeline: { marginTop: spacing.md },
  nextEvent: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tinted,
    backgroundColor: darkColors.surfaceLow,
  },
  nextTitle: { flex: 1 },
});
