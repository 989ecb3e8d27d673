import { Command, MediaControl, PlaybackState, type MediaControlEvent } from 'expo-media-control';

import type { MediaCommand, MediaControls, MediaControlsState } from '@/services/media-controls';

import { createTaskQueue } from './task-queue';

// Android cannot mount a new source in the background, so there is no next or previous.
const CAPABILITIES = [Command.PLAY, Command.PAUSE, Command.STOP, Command.SEEK];

export function createDeviceMediaControls(): MediaControls {
  const enqueueTask = createTaskQueue();
  let isEnabled = false;
  let latestState: MediaControlsState | null = null;

  async function applyState(state: MediaControlsState | null): Promise<void> {
    // A newer state is queued, as in a series of zaps.
    if (state !== latestState) return;
    if (state && !isEnabled) await MediaControl.enableMediaControls({ capabilities: CAPABILITIES });
    if (!state && isEnabled) await MediaControl.disableMediaControls();
    isEnabled = state !== null;
    if (state) await publishState(state);
  }

  function requestState(state: MediaControlsState | null): Promise<void> {
    latestState = state;
    return enqueueTask(() => applyState(state));
  }

  return {
    show: requestState,
    hide: () => requestState(null),
    subscribe: (listener) =>
      MediaControl.addListener((event) => {
        const command = convertEvent(event);
        if (command) listener(command);
      }),
  };
}

async function publishState(state: MediaControlsState): Promise<void> {
  const { title, subtitle, artworkUri, isPlaying, timeline } = state;
  // In the other order, iOS can write the previous title back over the new one.
  await MediaControl.updatePlaybackState(
    isPlaying ? PlaybackState.PLAYING : PlaybackState.PAUSED,
    timeline?.positionSec ?? 0,
  );
  await MediaControl.updateMetadata({
    title,
    // Android shows "Unknown Artist" for a missing value.
    artist: subtitle ?? '',
    artwork: artworkUri ? { uri: artworkUri } : undefined,
    duration: timeline?.durationSec,
    isLiveStream: timeline === null,
  });
}

function convertEvent({ command, data }: MediaControlEvent): MediaCommand | null {
  switch (command) {
    case Command.PLAY:
      return { type: 'play' };
    case Command.PAUSE:
      return { type: 'pause' };
    case Command.STOP:
      return { type: 'stop' };
    case Command.SEEK:
      return { type: 'seek', positionSec: data.position };
    default:
      return null;
  }
}
