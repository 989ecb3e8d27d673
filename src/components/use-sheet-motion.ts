import { useEffect } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const INITIAL_SHEET_HEIGHT = 480;
const DISMISS_DISTANCE = 80;
/** Points per second. */
const DISMISS_VELOCITY = 800;

interface SheetMotion {
  backdropStyle: AnimatedStyle<ViewStyle>;
  sheetStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
  onSheetLayout: (event: LayoutChangeEvent) => void;
  /** Slides the sheet out, then calls `onClose`. */
  dismiss: () => void;
}

/** Slides a sheet in on mount. Reanimated skips the animations under reduced motion. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const hiddenFraction = useSharedValue(1);
  const sheetHeight = useSharedValue(INITIAL_SHEET_HEIGHT);

  useEffect(() => {
    hiddenFraction.set(withTiming(0, TIMING));
  }, [hiddenFraction]);

  const dismiss = (): void => {
    hiddenFraction.set(
      withTiming(1, TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
  };

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .onUpdate(({ translationY }) => {
      hiddenFraction.set(Math.max(0, translationY) / sheetHeight.get());
    })
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(dismiss);
      else hiddenFraction.set(withTiming(0, TIMING));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - hiddenFraction.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: hiddenFraction.get() * sheetHeight.get() }],
  }));

  return {
    backdropStyle,
    sheetStyle,
    dragGesture,
    onSheetLayout: ({ nativeEvent }) => sheetHeight.set(nativeEvent.layout.height),
    dismiss,
  };
}
