import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { darkColors, fixedColors } from '@/theme/colors';
import { radii } from '@/theme/metrics';

import { VIDEO_ASPECT_RATIO, type PlayerLayout } from '../layouts/player-layout';
import { useWindowFrame } from '../window/use-window-frame';
import { WindowControls } from '../window/window-controls';
import { EngineViews } from './engine-views';
import { useVideoFrameStyle } from './use-video-frame-style';

/** Moves and sizes the engines' views for `layout` without changing the tree above them. */
export function VideoFrame({ layout }: { layout: PlayerLayout }): ReactNode {
  const frameStyle = useVideoFrameStyle(layout);
  const windowFrame = useWindowFrame();
  const { frame } = windowFrame;
  const isFloating = layout === 'window';
  const pictureStyle = useAnimatedStyle(() => {
    if (!isFloating) return { left: 0, top: 0, width: '100%', height: '100%' };
    const { x, y, width } = frame.get();
    return { left: x, top: y, width, height: width / VIDEO_ASPECT_RATIO };
  });

  return (
    <View collapsable={false} style={[styles.frame, frameStyle]}>
      <Animated.View
        testID="video-picture"
        collapsable={false}
        style={[styles.picture, isFloating && styles.floating, pictureStyle]}
      >
        <EngineViews />
        {isFloating && <WindowControls windowFrame={windowFrame} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'box-none' },
  picture: {
    position: 'absolute',
    overflow: 'hidden',
    backgroundColor: fixedColors.black,
  },
  floating: {
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: darkColors.controlBorder,
    boxShadow: `0 8px 24px ${fixedColors.backdrop}`,
  },
});
