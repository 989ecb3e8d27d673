import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ProgressBar } from '@/components/progress-bar';
import { getEventProgress, getRemainingSec } from '@/features/channels/event-timing';
import { formatTime } from '@/locales/format-date';
import { formatMinutesLeft } from '@/locales/format-duration';
import type { ColorToken } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { usePlayerContent } from '../content/player-content';
import { Seekbar } from './seekbar';

interface TimelineProps {
  labelColor?: ColorToken;
  onScrubbingChange?(isScrubbing: boolean): void;
}

/** The seekbar, or the read-only progress of the live programme. */
export function Timeline({
  labelColor = 'textSecondary',
  onScrubbingChange,
}: TimelineProps): ReactNode {
  const { live } = usePlayerContent();
  if (!live) return <Seekbar labelColor={labelColor} onScrubbingChange={onScrubbingChange} />;
  const { event, nowMs } = live;
  if (!event) return null;

  const labels = {
    start: formatTime(event.startMs),
    remaining: formatMinutesLeft(getRemainingSec(event, nowMs)),
    end: formatTime(event.endMs),
  };
  return (
    <View style={styles.timeline}>
      <ProgressBar isOnTint height={4} progress={getEventProgress(event, nowMs)} />
      <View style={styles.labels}>
        {Object.entries(labels).map(([name, label]) => (
          <AppText key={name} variant="detailText" color={labelColor}>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: 6, paddingTop: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
