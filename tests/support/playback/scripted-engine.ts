import type {
  EngineEventPayload,
  EngineListener,
  EngineRequest,
  PlaybackEngine,
} from '@/playback/playback-engine';

export const STOP_DURATION_MS = 50;

/** An engine without I/O, which emits only the events that a test gives it. */
export interface ScriptedEngine extends PlaybackEngine {
  readonly requests: EngineRequest[];
  /** Calls other than `open` and `stop`, such as `seek 30000`. */
  readonly commands: string[];
  /** The URL whose connection is open, which lasts until `stop` resolves. */
  getOpenUrl(): string | null;
  /** Emits for `requests[requestIndex]`, by default the latest, even after it was stopped. */
  emitEvent(payload: EngineEventPayload, requestIndex?: number): void;
  emitTime(positionMs: number, durationMs?: number): void;
}

export function createScriptedEngine(): ScriptedEngine {
  const requests: EngineRequest[] = [];
  const listeners: EngineListener[] = [];
  const commands: string[] = [];
  let openUrl: string | null = null;

  function emitEvent(payload: EngineEventPayload, requestIndex = requests.length - 1): void {
    const request = requests[requestIndex];
    if (request) listeners[requestIndex]?.({ ...payload, sessionId: request.sessionId });
  }

  return {
    requests,
    commands,
    getOpenUrl: () => openUrl,
    emitEvent,
    emitTime: (positionMs, durationMs = 0) => emitEvent({ type: 'time', positionMs, durationMs }),
    open(request, listener) {
      if (openUrl !== null) throw new Error(`open(${request.url}) while ${openUrl} is open`);
      openUrl = request.url;
      requests.push(request);
      listeners.push(listener);
    },
    async stop() {
      await new Promise((resolve) => setTimeout(resolve, STOP_DURATION_MS));
      openUrl = null;
    },
    pause: () => commands.push('pause'),
    resume: () => commands.push('resume'),
    seek: (positionMs) => commands.push(`seek ${positionMs}`),
    selectAudioTrack: (trackId) => commands.push(`audio ${trackId}`),
    selectSubtitleTrack: (trackId) => commands.push(`subtitle ${trackId}`),
    setMuted: (isMuted) => commands.push(`muted ${isMuted}`),
  };
}
