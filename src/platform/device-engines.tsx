import { Platform } from 'react-native';

import type { EngineBinding, Engines } from '@/services/engines';

import {
  createAndroidPictureInPicture,
  type AndroidPictureInPicture,
} from './android-picture-in-picture';
import { createIosPictureInPicture } from './ios-picture-in-picture';
import { createLibVlcEngine } from './libvlc-engine';
import { LibVlcView } from './libvlc-view';
import { createSystemEngine } from './system-engine';
import { SystemView } from './system-view';

export function createDeviceEngines(): Engines {
  // Android shrinks the whole activity, so its engines share one window.
  const androidWindow = Platform.OS === 'android' ? createAndroidPictureInPicture() : null;
  return {
    libVlc: createLibVlcBinding(androidWindow),
    standbyLibVlc: createLibVlcBinding(androidWindow),
    system: createSystemBinding(androidWindow),
  };
}

function createLibVlcBinding(androidWindow: AndroidPictureInPicture | null): EngineBinding {
  const engine = createLibVlcEngine(androidWindow?.detectClosedWindow);
  return {
    engine,
    pictureInPicture: androidWindow,
    View: (props) => <LibVlcView {...props} engine={engine} />,
  };
}

function createSystemBinding(androidWindow: AndroidPictureInPicture | null): EngineBinding {
  const engine = createSystemEngine(androidWindow?.detectClosedWindow);
  const iosWindow = androidWindow ? null : createIosPictureInPicture();
  return {
    engine,
    pictureInPicture: androidWindow ?? iosWindow,
    View: (props) => (
      <SystemView {...props} engine={engine} pictureInPictureProps={iosWindow?.viewProps} />
    ),
  };
}
