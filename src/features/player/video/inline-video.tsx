import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasPlaybackFailed } from '@/features/now-playing/use-now-playing';
import { spacing } from '@/theme/metrics';

import { usePlayerContent } from '../content/player-content';
import { LastChannelButton, LeaveButton, MoreButton } from '../controls/header-buttons';
import { useControlsVisibility } from '../controls/use-controls-visibility';
import { useIsZapOverlayVisible, ZapOverlay } from '../status/zap-overlay';
import { useVideoFrameStyle } from './use-video-frame-style';
import { VideoSurface } from './video-surface';

/** The controls on a video that has its details below it. */
export function InlineVideo({ layout }: { layout: 'portrait' | 'pane' }): ReactNode {
  const { live } = usePlayerContent();
  const frameStyle = useVideoFrameStyle(layout);
  const visibility = useControlsVisibility();
  const isOverlayVisible = useIsZapOverlayVisible();
  const hasFailed = useHasPlaybackFailed();

  return (
    <VideoSurface
      variant={layout === 'pane' ? 'regular' : 'compact'}
      visibility={visibility}
      style={frameStyle}
      controls={
        <View style={styles.header}>
          <LeaveButton variant="scrim" />
          <View
            style={[styles.buttons, hasFailed && layout === 'portrait' && styles.stackedButtons]}
          >
            <LastChannelButton variant="scrim" />
            <MoreButton variant="scrim" />
          </View>
        </View>
      }
      overlay={
        live &&
        isOverlayVisible && (
          <View style={styles.overlay}>
            <ZapOverlay live={live} isCompact />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  buttons: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  // Leaves the width of the video to the failure text.
  stackedButtons: { flexDirection: 'column-reverse' },
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.sm,
    pointerEvents: 'none',
  },
});
