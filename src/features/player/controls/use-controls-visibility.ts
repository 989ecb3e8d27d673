import { useEffect, useState } from 'react';

import { usePlaybackState } from '@/features/now-playing/use-now-playing';
import { isActiveStatus, isLoadingStatus } from '@/playback/playback-status';

import { useIsScreenReaderEnabled } from '../device/use-is-screen-reader-enabled';
import { usePlayerSheet } from '../sheets/player-sheet-context';

const HIDE_DELAY_MS = 4000;

export interface ControlsVisibility {
  isVisible: boolean;
  toggleControls(): void;
  /** Restarts the delay after which the controls hide. */
  extendVisibility(): void;
  setIsScrubbing(isScrubbing: boolean): void;
}

export function useControlsVisibility(): ControlsVisibility {
  // A new object for each interaction restarts the timer.
  const [request, setRequest] = useState({ isShown: true });
  const [isScrubbing, setIsScrubbing] = useState(false);
  const isInterrupted = usePlaybackState(
    ({ status }) => !isActiveStatus(status) || status === 'reconnecting',
  );
  const isLoading = usePlaybackState(({ status }) => isLoadingStatus(status));
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const { sheet } = usePlayerSheet();
  const isPinned = isInterrupted || isScrubbing || isScreenReaderEnabled || sheet !== null;
  if (isPinned && !request.isShown) setRequest({ isShown: true });

  useEffect(() => {
    // The delay starts with the picture, so that Back stays visible while the stream loads.
    if (isPinned || isLoading || !request.isShown) return;
    const timer = setTimeout(() => setRequest({ isShown: false }), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPinned, isLoading, request]);

  return {
    isVisible: request.isShown,
    toggleControls: () => setRequest(({ isShown }) => ({ isShown: !isShown })),
    extendVisibility: () => setRequest({ isShown: true }),
    setIsScrubbing,
  };
}
