import { Platform } from 'react-native';
// Must load at startup: on iOS it sets the ambient audio category, which would end background audio.
import { VolumeManager } from 'react-native-volume-manager';

import type { LevelControl } from '@/services/level-control';

import { createRestorableLevel } from './restorable-level';

// Android truncates level × step count, so a level that it reported can land one step lower.
const TRUNCATION_MARGIN = Platform.OS === 'android' ? 0.001 : 0;

export function createDeviceVolume(): LevelControl {
  return createRestorableLevel({
    getLevel: async () => (await VolumeManager.getVolume()).volume,
    setLevel,
    async restoreLevel(originalLevel) {
      await setLevel(originalLevel);
      // On iOS, setVolume hides the system's volume indicator for the hardware buttons too.
      if (Platform.OS === 'ios') await VolumeManager.showNativeVolumeUI({ enabled: true });
    },
  });
}

function setLevel(level: number): Promise<void> {
  return VolumeManager.setVolume(level + TRUNCATION_MARGIN, { showUI: false });
}
