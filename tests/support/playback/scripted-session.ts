import type { PlatformName } from '@/playback/engine-choice';
import { createPreloadingSession, type Preloader } from '@/playback/instant-zapping';
import type { PlaybackSession } from '@/playback/playback-session';
import type { MediaLocation, PlaybackMode, PlaybackSource } from '@/playback/playback-source';
import type { SavedPosition } from '@/playback/playback-state';

import { createScriptedEngine, STOP_DURATION_MS, type ScriptedEngine } from './scripted-engine';

export interface ScriptedSession {
  session: PlaybackSession;
  preloader: Preloader;
  engine: ScriptedEngine;
  standbyEngine: ScriptedEngine;
  systemEngine: ScriptedEngine;
  savedPositions: SavedPosition[];
}

/** Needs Jest's fake timers. */
export function createScriptedSession(platform: PlatformName = 'android'): ScriptedSession {
  const engine = createScriptedEngine();
  const standbyEngine = createScriptedEngine();
  const systemEngine = createScriptedEngine();
  const savedPositions: SavedPosition[] = [];
  const { session, preloader } = createPreloadingSession(
    {
      engines: { libVlc: engine, system: systemEngine },
      platform,
      onSavePosition: (position) => savedPositions.push(position),
    },
    standbyEngine,
  );
  return { session, preloader, engine, standbyEngine, systemEngine, savedPositions };
}

/** The source's ID is `name`, and its one location is `http://127.0.0.1/<name>`. */
export function createSource(
  mode: PlaybackMode,
  name: string,
  overrides: Partial<PlaybackSource> & { locations?: MediaLocation[] } = {},
): PlaybackSource {
  const { locations = [{ url: `http://127.0.0.1/${name}` }], ...fields } = overrides;
  return { id: name, mode, resolveLocations: async () => locations, ...fields };
}

/** Lets a pending stop finish and the next stream open. */
export function settleEffects(): Promise<void> {
  return jest.advanceTimersByTimeAsync(STOP_DURATION_MS);
}

/** Returns a session that plays `source`, after one time event at 100 ms. */
export async function startScriptedSession(
  source: PlaybackSource,
  engineDurationMs = 0,
): Promise<ScriptedSession> {
  const scriptedSession = createScriptedSession();
  scriptedSession.session.load(source);
  await settleEffects();
  scriptedSession.engine.emitTime(100, engineDurationMs);
  return scriptedSession;
}

/** Advances the clock and the engine together, with a time event each second. */
export async function playSeconds(
  engine: ScriptedEngine,
  fromSec: number,
  toSec: number,
): Promise<void> {
  for (let positionSec = fromSec + 1; positionSec <= toSec; positionSec += 1) {
    await jest.advanceTimersByTimeAsync(1000);
    engine.emitTime(positionSec * 1000);
  }
}
