import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { FadeIn, FadeOut, LayoutAnimationConfig } from 'react-native-reanimated';

import { useIsLargeText } from '@/components/use-is-large-text';
import { usePlaybackState } from '@/features/now-playing/use-now-playing';
import { translate } from '@/locales/translate';

import { TRANSPORT_SIZES, TransportControls } from '../controls/transport-controls';
import type { ControlsVisibility } from '../controls/use-controls-visibility';
import { SwipeArea } from '../gestures/swipe-area';
import { useLevelActions } from '../gestures/use-level-actions';
import { AspectLabel } from '../status/aspect-label';
import { FailurePanel } from '../status/failure-panel';
import { VideoStatus } from '../status/video-status';

const FADE_DURATION_MS = 150;
const CORNER_BUTTON_INSET = 48;
const LOGO_WIDTHS = { compact: 96, regular: 150 };
// In a shorter window the regular logo would reach the full-screen header.
const MIN_REGULAR_LOGO_HEIGHT = 600;

interface VideoSurfaceProps {
  variant: 'compact' | 'regular';
  visibility: ControlsVisibility;
  /** The layout's own controls, which show and hide with the transport. */
  controls: ReactNode;
  /** Drawn on top, also while the controls are hidden. */
  overlay: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** Everything that lies on the video: swipes, the tap that toggles the controls, and the status. */
export function VideoSurface({
  variant,
  visibility,
  controls,
  overlay,
  style,
}: VideoSurfaceProps): ReactNode {
  const failure = usePlaybackState((state) => state.failure);
  const levelActions = useLevelActions();
  const isLargeText = useIsLargeText();
  const usesCompactLogo =
    useWindowDimensions().height < MIN_REGULAR_LOGO_HEIGHT || variant === 'compact';
  const { isVisible } = visibility;

  return (
    // Android would freeze the controls half-way through their fade in the system window.
    <LayoutAnimationConfig skipExiting>
      <SwipeArea style={style}>
        <VideoStatus
          buttonSize={TRANSPORT_SIZES[variant].playSize}
          logoWidth={
            usesCompactLogo && overlay ? null : LOGO_WIDTHS[usesCompactLogo ? 'compact' : 'regular']
          }
          showsSpinner={!isVisible}
        />
        <Pressable
          role="button"
          aria-label={translate(
            isVisible ? 'player.controls.hideControls' : 'player.controls.showControls',
          )}
          onPress={visibility.toggleControls}
          style={StyleSheet.absoluteFill}
          {...levelActions}
        />
        {failure && (
          <View style={[StyleSheet.absoluteFill, variant === 'regular' && styles.failureInsets]}>
            <FailurePanel
              failure={failure}
              textInset={CORNER_BUTTON_INSET}
              isCompact={variant === 'compact' || isLargeText}
            />
          </View>
        )}
        {isVisible && (
          <Animated.View
            entering={FadeIn.duration(FADE_DURATION_MS)}
            exiting={FadeOut.duration(FADE_DURATION_MS)}
            onTouchStart={visibility.extendVisibility}
            pointerEvents="box-none"
            style={StyleSheet.absoluteFill}
          >
            {controls}
            {!failure && (
              <View style={styles.transport}>
                <TransportControls variant={variant} />
              </View>
            )}
          </Animated.View>
        )}
        {overlay}
        <AspectLabel />
      </SwipeArea>
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({
  // Keeps the failure text clear of the full-screen header at 200% text.
  failureInsets: { paddingTop: 92, paddingBottom: 24 },
  transport: { ...StyleSheet.absoluteFill, justifyContent: 'center', pointerEvents: 'box-none' },
});
