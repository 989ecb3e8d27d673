import type { ComponentType } from 'react';

import type { PlaybackEngine } from '@/playback/playback-engine';

import type { PictureInPicture } from './picture-in-picture';

/** `fit` keeps the broadcast ratio; `fill` stretches the picture to the view. */
export const ASPECT_MODES = ['fit', 'fill', '16:9', '4:3'] as const;

export type AspectMode = (typeof ASPECT_MODES)[number];

export interface EngineViewProps {
  aspectMode: AspectMode;
}

export interface EngineBinding {
  /** Keeps playing in the background until the caller pauses it. */
  engine: PlaybackEngine;
  /** Fills its parent and ignores touches. libVLC plays only while this is mounted, radio included. */
  View: ComponentType<EngineViewProps>;
  /** `null` when the engine's view cannot enter the system's picture-in-picture. */
  pictureInPicture: PictureInPicture | null;
}

export interface Engines {
  libVlc: EngineBinding;
  /** A second instance, which preloads the next channel while muted. */
  standbyLibVlc: EngineBinding;
  system: EngineBinding;
}
