import type { PlaybackSession } from '@/playback/playback-session';
import { isActiveStatus } from '@/playback/playback-status';
import type { MediaControlsState } from '@/services/media-controls';
import type { Unsubscribe } from '@/services/subscription';

// Time events are at most 1 s apart, so a larger step is a seek.
const SEEK_THRESHOLD_MS = 3000;

type PlaybackSummary = Pick<MediaControlsState, 'isPlaying' | 'timeline'>;

/**
 * Calls `publish` now and after each pause, resume, seek or change of duration. It bypasses React,
 * because Android does not render in the background.
 */
export function publishPlaybackSummary(
  session: PlaybackSession,
  publish: (summary: PlaybackSummary) => void,
): Unsubscribe {
  let lastProgress = session.getProgress();
  let wasPlaying: boolean | null = null;

  function publishChanges(): void {
    const { status, mode } = session.getState();
    const { positionMs, durationMs } = session.getProgress();
    const isPlaying = isActiveStatus(status);
    const hasJumped =
      Math.abs(positionMs - lastProgress.positionMs) > SEEK_THRESHOLD_MS ||
      Math.abs(durationMs - lastProgress.durationMs) > SEEK_THRESHOLD_MS;
    lastProgress = { positionMs, durationMs };
    if (status === 'idle' || (isPlaying === wasPlaying && !hasJumped)) return;

    wasPlaying = isPlaying;
    const timeline = { positionSec: positionMs / 1000, durationSec: durationMs / 1000 };
    publish({ isPlaying, timeline: mode === 'live' ? null : timeline });
  }

  publishChanges();
  const unsubscribers = [
    session.subscribe(publishChanges),
    session.subscribeToProgress(publishChanges),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
