import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useHasPlaybackFailed } from '@/features/now-playing/use-now-playing';
import { useServices } from '@/services/services-context';

import { useDeviceErrorHandler } from '../device/use-device-error-handler';
import { AXIS_LOCK_RANGE, clampRatio, EDGE_EXCLUSION } from './gesture-math';

type LevelKind = 'volume' | 'brightness';

export interface LevelReading {
  kind: LevelKind;
  percent: number;
}

interface LevelGesture {
  gesture: PanGesture;
  /** Follows the finger on the UI thread. */
  level: SharedValue<number>;
  /** Null while the meter is hidden. */
  reading: LevelReading | null;
}

const METER_HIDE_DELAY_MS = 700;

/** A vertical swipe: volume on the right half of `areaWidth`, brightness on the left. */
export function useLevelGesture(areaWidth: number): LevelGesture {
  const { volume, brightness } = useServices();
  const handleError = useDeviceErrorHandler();
  const screenHeight = useWindowDimensions().height;
  // The failure panel scrolls vertically.
  const hasFailed = useHasPlaybackFailed();
  const startVolume = useSharedValue(0);
  const startBrightness = useSharedValue(0);
  const kind = useSharedValue<LevelKind>('volume');
  const level = useSharedValue(0);
  const [reading, setReading] = useState<LevelReading | null>(null);
  const [isDragging, setIsDragging] = useState(false);

  // Read on each touch too, since the hardware buttons and the system change both levels.
  function readLevels(): void {
    volume.getLevel().then((value) => startVolume.set(value), handleError);
    brightness.getLevel().then((value) => startBrightness.set(value), handleError);
  }

  function applyLevel(changedKind: LevelKind, percent: number): void {
    setReading({ kind: changedKind, percent });
    setIsDragging(true);
    (changedKind === 'volume' ? volume : brightness).setLevel(percent / 100).catch(handleError);
  }

  useEffect(readLevels, [volume, brightness, startVolume, startBrightness, handleError]);

  useEffect(() => {
    if (isDragging || !reading) return;
    const timer = setTimeout(() => setReading(null), METER_HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDragging, reading]);

  const gesture = Gesture.Pan()
    .withTestId('level-gesture')
    .enabled(!hasFailed)
    .hitSlop(EDGE_EXCLUSION)
    .activeOffsetY(AXIS_LOCK_RANGE)
    .failOffsetX(AXIS_LOCK_RANGE)
    .onBegin(({ x }) => {
      'worklet';
      kind.set(x < areaWidth / 2 ? 'brightness' : 'volume');
      scheduleOnRN(readLevels);
    })
    .onUpdate(({ translationY }) => {
      'worklet';
      const startLevel = kind.get() === 'volume' ? startVolume.get() : startBrightness.get();
      const previousPercent = Math.round(level.get() * 100);
      level.set(clampRatio(startLevel - translationY / screenHeight));
      const percent = Math.round(level.get() * 100);
      if (percent !== previousPercent || !isDragging) scheduleOnRN(applyLevel, kind.get(), percent);
    })
    .onFinalize(() => {
      'worklet';
      scheduleOnRN(setIsDragging, false);
    });

  return { gesture, level, reading };
}
