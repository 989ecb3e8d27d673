import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/app-text';
import { ProgressBar } from '@/components/progress-bar';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { usePreference } from '@/features/preferences/use-preference';
import { formatPosition } from '@/locales/format-duration';
import { translate } from '@/locales/translate';
import { darkColors, fixedColors, type ColorToken } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics';

import { clampRatio } from '../gestures/gesture-math';
import { useScrubGesture } from './use-scrub-gesture';

const THUMB_SIZE = 14;
// Fits a time with hours at 200% text.
const TOOLTIP_SLOT_WIDTH = 180;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekbarProps {
  labelColor: ColorToken;
  onScrubbingChange?(isScrubbing: boolean): void;
}

/** The only component that renders on the engine's time events. */
export function Seekbar({ labelColor, onScrubbingChange }: SeekbarProps): ReactNode {
  const { session } = useNowPlayingRuntime();
  const { positionMs, durationMs } = useSyncExternalStore(
    session.subscribeToProgress,
    session.getProgress,
  );
  const stepMs = usePreference('seekStepSec') * 1000;
  const [trackWidth, setTrackWidth] = useState(0);
  const hasDuration = durationMs > 0;
  const { gesture, scrubRatio } = useScrubGesture({
    trackWidth,
    isEnabled: hasDuration && trackWidth > 0,
    onSeek: (seekRatio) => session.seekTo(seekRatio * session.getProgress().durationMs),
    onScrubbingChange,
  });

  const isScrubbing = scrubRatio !== null;
  const ratio = scrubRatio ?? (hasDuration ? clampRatio(positionMs / durationMs) : 0);
  const position = formatPosition(positionMs / 1000);
  const duration = hasDuration ? formatPosition(durationMs / 1000) : '–:––';
  const thumbX = ratio * trackWidth;

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // iOS has no trait for the role "slider".
          accessibilityRole="adjustable"
          aria-label={translate('player.controls.seekbar')}
          aria-valuetext={translate('player.controls.seekbarValue', { position, duration })}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            session.seekBy(nativeEvent.actionName === 'increment' ? stepMs : -stepMs)
          }
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          style={styles.track}
        >
          <ProgressBar isOnTint height={isScrubbing ? 8 : 4} progress={ratio} />
          {hasDuration && <View style={[styles.thumb, { left: thumbX - THUMB_SIZE / 2 }]} />}
        </View>
      </GestureDetector>
      {isScrubbing && (
        <View
          style={[
            styles.tooltipSlot,
            { left: Math.min(Math.max(thumbX, 24), trackWidth - 24) - TOOLTIP_SLOT_WIDTH / 2 },
          ]}
        >
          <AppText variant="headingSmall" style={styles.tooltip}>
            {formatPosition((ratio * durationMs) / 1000)}
          </AppText>
        </View>
      )}
      <View aria-hidden style={styles.labels}>
        <AppText variant="detailText" weight="500" color={labelColor}>
          {position}
        </AppText>
        <AppText variant="detailText" weight="500" color={labelColor}>
          {duration}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: darkColors.actionFill,
  },
  tooltipSlot: {
    position: 'absolute',
    bottom: '100%',
    width: TOOLTIP_SLOT_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  tooltip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.cell,
    backgroundColor: fixedColors.scrimStrong,
  },
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
    pointerEvents: 'none',
  },
});
