import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import * as ScreenOrientation from 'expo-screen-orientation';
import { StatusBar } from 'expo-status-bar';
import { Dimensions, Platform } from 'react-native';

import type { Display, OrientationLock } from '@/services/display';

const TABLET_MINIMUM_WIDTH = 600;

const NATIVE_LOCKS = {
  unlocked: ScreenOrientation.OrientationLock.DEFAULT,
  portrait: ScreenOrientation.OrientationLock.PORTRAIT_UP,
  landscape: ScreenOrientation.OrientationLock.LANDSCAPE,
};

export function createDeviceDisplay(): Display {
  let keepAwakeCount = 0;
  return {
    setOrientationLock: (lock) => ScreenOrientation.lockAsync(getNativeLock(lock)),
    setSystemBarsHidden(isHidden) {
      StatusBar.setHidden(isHidden, 'fade');
      if (Platform.OS === 'android') NavigationBar.setHidden(isHidden);
    },
    keepAwake() {
      const tag = `display-${++keepAwakeCount}`;
      // Both reject on Android when the activity is gone, and its window with it.
      void Promise.allSettled([activateKeepAwakeAsync(tag)]);
      return () => void Promise.allSettled([deactivateKeepAwake(tag)]);
    },
  };
}

function getNativeLock(lock: OrientationLock): ScreenOrientation.OrientationLock {
  if (lock !== 'default') return NATIVE_LOCKS[lock];
  const { width, height } = Dimensions.get('screen');
  const isTablet = Math.min(width, height) >= TABLET_MINIMUM_WIDTH;
  return isTablet ? NATIVE_LOCKS.unlocked : NATIVE_LOCKS.portrait;
}
