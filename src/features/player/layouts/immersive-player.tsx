import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlaybackState } from '@/features/now-playing/use-now-playing';
import { fixedColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { usePlayerContent } from '../content/player-content';
import { Timeline } from '../controls/timeline';
import { useControlsVisibility } from '../controls/use-controls-visibility';
import { useIsZapOverlayVisible, ZapOverlay } from '../status/zap-overlay';
import { VideoSurface } from '../video/video-surface';
import { ChannelPanel } from './channel-panel';
import { ImmersiveHeader } from './immersive-header';

const SHADE_COLORS = [fixedColors.scrimStrong, fixedColors.scrim, fixedColors.transparent] as const;
const SHADE_LOCATIONS = [0, 0.5, 1] as const;
const SHADE_HEIGHT = 120;

export function ImmersivePlayer(): ReactNode {
  const { live } = usePlayerContent();
  const insets = useSafeAreaInsets();
  const visibility = useControlsVisibility();
  const isOverlayVisible = useIsZapOverlayVisible();
  const hasFailed = usePlaybackState(({ status }) => status === 'failed');
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const bouquet = live?.item.bouquet;

  const sideMargins = {
    marginLeft: Math.max(insets.left, spacing.lg),
    marginRight: Math.max(insets.right, spacing.lg),
  };
  const footerStyle = [
    styles.footer,
    sideMargins,
    { bottom: Math.max(insets.bottom, spacing.md) + spacing.xs },
  ];

  return (
    <>
      <VideoSurface
        variant="regular"
        visibility={isPanelOpen ? { ...visibility, isVisible: false } : visibility}
        style={StyleSheet.absoluteFill}
        controls={
          <>
            <LinearGradient
              colors={SHADE_COLORS}
              locations={SHADE_LOCATIONS}
              style={[styles.shade, styles.topShade, { height: SHADE_HEIGHT + insets.top }]}
            />
            <ImmersiveHeader
              style={[sideMargins, { marginTop: insets.top + spacing.lg }]}
              onOpenChannels={bouquet ? () => setIsPanelOpen(true) : null}
            />
            {!isOverlayVisible && !hasFailed && (
              <>
                <LinearGradient
                  colors={SHADE_COLORS}
                  locations={SHADE_LOCATIONS}
                  style={[styles.shade, styles.bottomShade]}
                />
                <View style={[footerStyle, styles.timeline]}>
                  <Timeline
                    labelColor="textPrimary"
                    onScrubbingChange={visibility.setIsScrubbing}
                  />
                </View>
              </>
            )}
          </>
        }
        overlay={
          live &&
          isOverlayVisible &&
          !isPanelOpen && (
            <View style={footerStyle}>
              <ZapOverlay live={live} isCompact={false} />
            </View>
          )
        }
      />
      {live && bouquet && isPanelOpen && (
        <ChannelPanel
          receiverId={live.item.receiverId}
          bouquet={bouquet}
          onClose={() => setIsPanelOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', left: 0, right: 0, height: SHADE_HEIGHT, pointerEvents: 'none' },
  topShade: { top: 0 },
  bottomShade: { bottom: 0, transform: [{ scaleY: -1 }] },
  footer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  timeline: { paddingHorizontal: spacing.md },
});
