import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/icon-button';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { usePlayerActions } from '@/features/now-playing/use-player-actions';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import { PlayPauseButton } from '../controls/play-pause-button';
import type { MovableWindowFrame } from './use-window-frame';
import { clampWindowFrame, moveToNextCorner, scaleWindowFrame } from './window-geometry';

const BUTTON_SIZE = 32;
const RESIZE_STEP = 1.25;
const WINDOW_ACTIONS = ['move', 'enlarge', 'shrink'] as const;

/** A drag moves the in-app window, a pinch resizes it, and a tap returns to the Player. */
export function WindowControls({
  windowFrame: { frame, bounds },
}: {
  windowFrame: MovableWindowFrame;
}): ReactNode {
  const { store } = useNowPlayingRuntime();
  const { expandPlayer } = usePlayerActions();

  const moveGesture = Gesture.Pan()
    .withTestId('window-move-gesture')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { x, y, width } = frame.get();
      frame.set(clampWindowFrame({ x: x + changeX, y: y + changeY, width }, bounds));
    });
  const resizeGesture = Gesture.Pinch()
    .withTestId('window-resize-gesture')
    .onChange(({ scaleChange }) => {
      'worklet';
      frame.set(scaleWindowFrame(frame.get(), scaleChange, bounds));
    });

  function runAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'move') frame.set(moveToNextCorner(frame.get(), bounds));
    if (actionName === 'enlarge') frame.set(scaleWindowFrame(frame.get(), RESIZE_STEP, bounds));
    if (actionName === 'shrink') frame.set(scaleWindowFrame(frame.get(), 1 / RESIZE_STEP, bounds));
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(moveGesture, resizeGesture)}>
      <View collapsable={false} style={styles.controls}>
        <Pressable
          role="button"
          aria-label={translate('player.window.expand')}
          accessibilityActions={WINDOW_ACTIONS.map((name) => ({
            name,
            label: translate(`player.window.${name}`),
          }))}
          onAccessibilityAction={runAction}
          onPress={expandPlayer}
          style={StyleSheet.absoluteFill}
        />
        <PlayPauseButton size={BUTTON_SIZE} variant="scrim" />
        <IconButton
          icon="close"
          label={translate('player.controls.stop')}
          variant="scrim"
          size={BUTTON_SIZE}
          iconSize={20}
          onPress={store.stop}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
});
