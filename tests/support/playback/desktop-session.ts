import { createPreloadingSession, type Preloader } from '@/playback/instant-zapping';
import type { PlaybackEngine } from '@/playback/playback-engine';
import type { PlaybackSession } from '@/playback/playback-session';
import type { SavedPosition } from '@/playback/playback-state';

import { createDesktopEngine } from '../../../dev/libvlc/desktop-engine';
import { createOutputRecorder, type OutputRecorder } from '../../../dev/libvlc/output-recorder';

export interface DesktopSession {
  session: PlaybackSession;
  preloader: Preloader;
  /** The output of each engine since it was last opened. */
  output: OutputRecorder;
  standbyOutput: OutputRecorder;
  savedPositions: SavedPosition[];
}

function createRecordedEngine(output: OutputRecorder): PlaybackEngine {
  const engine = createDesktopEngine(output);
  return {
    ...engine,
    async stop() {
      await engine.stop();
      output.clear();
    },
  };
}

/** The app's session on desktop libVLC. */
export function createDesktopSession(): DesktopSession {
  const output = createOutputRecorder();
  const standbyOutput = createOutputRecorder();
  const engine = createRecordedEngine(output);
  const savedPositions: SavedPosition[] = [];
  const { session, preloader } = createPreloadingSession(
    {
      engines: { libVlc: engine, system: engine },
      platform: 'android',
      onSavePosition: (position) => savedPositions.push(position),
    },
    createRecordedEngine(standbyOutput),
  );
  return { session, preloader, output, standbyOutput, savedPositions };
}
