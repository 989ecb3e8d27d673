import type { LibVlcPlayerViewProps, LibVlcPlayerViewRef, Track } from 'expo-libvlc-player';
import type { RefCallback } from 'react';
import { AppState, Platform } from 'react-native';

import type {
  EngineEventPayload,
  EngineListener,
  EngineRequest,
  EngineTrack,
  PlaybackEngine,
} from '@/playback/playback-engine';
import { createEmitter, type Unsubscribe } from '@/services/subscription';

const DISABLED_TRACK_ID = -1;
// The native record turns an omitted ID into 0, which can be a real track. libVLC ignores an unknown ID.
const UNCHANGED_TRACK_ID = -2;
const INITIAL_TRACKS = {
  audio: UNCHANGED_TRACK_ID,
  video: UNCHANGED_TRACK_ID,
  subtitle: UNCHANGED_TRACK_ID,
};
const IOS_STOP_TIMEOUT_MS = 1000;

/** One native view. It plays one source, and a new `key` replaces it. */
export interface LibVlcViewState {
  key: number;
  props: LibVlcPlayerViewProps & { ref: RefCallback<LibVlcPlayerViewRef> };
}

export interface LibVlcEngine extends PlaybackEngine {
  getViewState(): LibVlcViewState | null;
  subscribeToViewState(listener: () => void): Unsubscribe;
}

/** `onTimeEvent` lets the caller check deadlines while Android suspends JavaScript timers. */
export function createLibVlcEngine(onTimeEvent?: () => void): LibVlcEngine {
  const viewStateChanges = createEmitter();
  const stoppedEvents = createEmitter();
  let viewState: LibVlcViewState | null = null;
  let mounted: { key: number; view: LibVlcPlayerViewRef } | null = null;
  let current: { request: EngineRequest; listener: EngineListener } | null = null;
  let lastKey = 0;
  let durationMs = 0;
  let hasAdvanced = false;
  let isInputOpen = false;

  function setViewState(nextState: LibVlcViewState | null): void {
    viewState = nextState;
    viewStateChanges.emit();
  }

  function updateProps(changes: Partial<LibVlcPlayerViewProps>): void {
    if (viewState) setViewState({ ...viewState, props: { ...viewState.props, ...changes } });
  }

  function getView(): LibVlcPlayerViewRef | undefined {
    return mounted?.key === viewState?.key ? mounted?.view : undefined;
  }

  function emitEvent(key: number, payload: EngineEventPayload): void {
    if (key !== viewState?.key) return;
    current?.listener({ ...payload, sessionId: current.request.sessionId });
  }

  function runCommand(command: (view: LibVlcPlayerViewRef) => Promise<void>): void {
    const key = lastKey;
    const view = getView();
    if (view) command(view).catch(() => emitEvent(key, { type: 'error' }));
  }

  function createEventProps(key: number): Partial<LibVlcPlayerViewProps> {
    const isCurrent = (): boolean => key === viewState?.key;
    const emitTracks = (tracks: { audio: Track[]; subtitle: Track[] }): void =>
      emitEvent(key, {
        type: 'tracks',
        audioTracks: convertTracks(tracks.audio),
        subtitleTracks: convertTracks(tracks.subtitle),
      });

    return {
      onPlaying: () => emitEvent(key, { type: 'resumed' }),
      onPaused: () => emitEvent(key, { type: 'paused' }),
      onEndReached: () => emitEvent(key, { type: 'ended' }),
      onEncounteredError: () => emitEvent(key, { type: 'error' }),
      onESAdded: emitTracks,
      onFirstPlay({ length, tracks }) {
        if (isCurrent()) durationMs = length;
        emitTracks(tracks);
      },
      onTimeChanged({ time }) {
        if (isCurrent() && time > 0) hasAdvanced = true;
        emitEvent(key, { type: 'time', positionMs: time, durationMs });
        onTimeEvent?.();
      },
      onBuffering() {
        // VLCKit also reports this state during uninterrupted playback.
        if (hasAdvanced && Platform.OS === 'android') emitEvent(key, { type: 'buffering' });
      },
      onDialogDisplay({ cancelText }) {
        if (isCurrent()) runCommand((view) => view.dismiss());
        // An error message after the start concerns one track, such as an unsupported codec.
        if (!hasAdvanced || cancelText) emitEvent(key, { type: 'error' });
      },
      onStopped() {
        if (!isCurrent()) return;
        isInputOpen = false;
        stoppedEvents.emit();
      },
    };
  }

  function handleUnmount(): void {
    // A native view plays its source when it mounts, so a stopped source must not mount again.
    if (!current) setViewState(null);
    mounted = null;
  }

  function mountView({ url, libVlcOptions, isMuted }: EngineRequest): void {
    const key = ++lastKey;
    setViewState({
      key,
      props: {
        ref(view) {
          if (view) mounted = { key, view };
          else if (mounted?.key === key) handleUnmount();
        },
        source: url,
        // An empty list equals the native default, and an unchanged prop cancels the new source.
        options: libVlcOptions.length > 0 ? [...libVlcOptions] : undefined,
        tracks: INITIAL_TRACKS,
        mute: isMuted,
        playInBackground: true,
        ...createEventProps(key),
      },
    });
  }

  // VLCKit stops asynchronously. Android's stop() returns when the connection is closed.
  function waitForStoppedEvent(): Promise<void> {
    if (Platform.OS !== 'ios' || !isInputOpen) return Promise.resolve();
    return new Promise((resolve) => {
      const finishWaiting = (): void => {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      };
      const timer = setTimeout(finishWaiting, IOS_STOP_TIMEOUT_MS);
      const unsubscribe = stoppedEvents.subscribe(finishWaiting);
    });
  }

  function selectTrack(selection: { audio: number } | { subtitle: number }): void {
    updateProps({ tracks: { ...viewState?.props.tracks, ...selection } });
  }

  return {
    getViewState: () => viewState,
    subscribeToViewState: viewStateChanges.subscribe,
    open(request, listener) {
      current = { request, listener };
      durationMs = 0;
      hasAdvanced = false;
      isInputOpen = true;
      const areViewsFrozen = Platform.OS === 'android' && AppState.currentState !== 'active';
      if (areViewsFrozen && getView() && viewState?.props.source === request.url) {
        runCommand((view) => view.play());
      } else {
        mountView(request);
      }
    },
    async stop() {
      current = null;
      const view = getView();
      if (!view) return setViewState(null);
      // Rejects when the native view is not mounted yet; unmounting then prevents the playback.
      await Promise.all([waitForStoppedEvent(), view.stop()]).catch(() => setViewState(null));
    },
    pause: () => runCommand((view) => view.pause()),
    resume: () => runCommand((view) => view.play()),
    seek: (positionMs) => runCommand((view) => view.seek(positionMs, 'time')),
    selectAudioTrack: (trackId) => selectTrack({ audio: Number(trackId) }),
    selectSubtitleTrack: (trackId) =>
      selectTrack({ subtitle: Number(trackId ?? DISABLED_TRACK_ID) }),
    setMuted: (isMuted) => updateProps({ mute: isMuted }),
  };
}

function convertTracks(tracks: Track[]): EngineTrack[] {
  return tracks
    .filter(({ id }) => id !== DISABLED_TRACK_ID)
    .map(({ id, name }) => ({ id: String(id), name }));
}
