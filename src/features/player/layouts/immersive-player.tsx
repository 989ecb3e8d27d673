import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '@/components/use-is-large-text';
import { useHasPlaybackFailed } from '@/features/now-playing/use-now-playing';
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
const SHADE_HEIGHTS = { regularText: 120, largeText: 160 };

function Shade({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  return (
    <LinearGradient
      colors={SHADE_COLORS}
      locations={SHADE_LOCATIONS}
      style={[styles.shade, style]}
    />
  );
}

export function ImmersivePlayer(): ReactNode {
  const { live } = usePlayerContent();
  const insets = useSafeAreaInsets();
  const visibility = useControlsVisibility();
  const isOverlayVisible = useIsZapOverlayVisible();
  const hasFailed = useHasPlaybackFailed();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const shadeHeight = SHADE_HEIGHTS[isLargeText ? 'largeText' : 'regularText'];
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
            {!hasFailed && (
              <Shade style={[styles.topShade, { height: shadeHeight + insets.top }]} />
            )}
            <ImmersiveHeader
              style={[sideMargins, { marginTop: insets.top + spacing.lg }]}
              onOpenChannels={bouquet ? () => setIsPanelOpen(true) : null}
            />
            {!isOverlayVisible && !hasFailed && (
              <>
                <Shade style={[styles.bottomShade, { height: shadeHeight }]} />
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
              {/* In large text the full card would cover the transport. */}
              <ZapOverlay live={live} isCompact={isLargeText && visibility.isVisible} />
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
  shade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  topShade: { top: 0 },
  bottomShade: { bottom: 0, transform: [{ scaleY: -1 }] },
  footer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  timeline: { paddingHorizontal: spacing.md },
});
