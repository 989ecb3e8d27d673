import { StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePaneFrame } from '@/features/now-playing/use-pane-frame';
import { radii } from '@/theme/metrics';

import { getVideoHeight, showsVideo, type PlayerLayout } from '../layouts/player-layout';
import { usePortraitVideoHeight } from './use-portrait-video-height';

/** The absolute position of the video. The engine's view and the controls on it both use it. */
export function useVideoFrameStyle(layout: PlayerLayout): ViewStyle {
  const portraitHeight = usePortraitVideoHeight();
  const insets = useSafeAreaInsets();
  const pane = usePaneFrame();

  if (layout === 'portrait') {
    return { position: 'absolute', left: 0, right: 0, top: insets.top, height: portraitHeight };
  }
  if (layout === 'pane' && pane) {
    const size = { width: pane.width, height: getVideoHeight(pane) };
    return { ...styles.pane, left: pane.x, top: pane.y, ...size };
  }
  return showsVideo(layout) && layout !== 'pane' ? StyleSheet.absoluteFill : styles.hidden;
}

const styles = StyleSheet.create({
  pane: {
    position: 'absolute',
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  // iOS animates picture-in-picture out of the view, so it keeps a size.
  hidden: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: 160,
    height: 90,
    opacity: 0,
    pointerEvents: 'none',
  },
});
