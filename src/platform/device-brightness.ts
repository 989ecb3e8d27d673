import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

import type { LevelControl } from '@/services/level-control';

import { createRestorableLevel } from './restorable-level';

// Some Android devices turn the backlight off at 0.
const MINIMUM_LEVEL = 0.01;

export function createDeviceBrightness(): LevelControl {
  return createRestorableLevel({
    getLevel: () => Brightness.getBrightnessAsync(),
    setLevel: (level) => Brightness.setBrightnessAsync(Math.max(level, MINIMUM_LEVEL)),
    // Android overrides the brightness of one window; iOS changes that of the whole screen.
    restoreLevel: (originalLevel) =>
      Platform.OS === 'android'
        ? Brightness.restoreSystemBrightnessAsync()
        : Brightness.setBrightnessAsync(originalLevel),
  });
}
