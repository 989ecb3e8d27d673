import { useEffect } from 'react';

import { usePlaybackState } from '@/features/now-playing/use-now-playing';
import { isActiveStatus } from '@/playback/playback-status';
import { useServices } from '@/services/services-context';

import { showsVideo, type PlayerLayout } from '../layouts/player-layout';
import { useDeviceErrorHandler } from './use-device-error-handler';

/** Keeps the screen on for running video, and hides the system bars around full-screen video. */
export function useVideoDisplay(layout: PlayerLayout): void {
  const { display } = useServices();
  const isVideoRunning =
    usePlaybackState(({ status }) => isActiveStatus(status)) && showsVideo(layout);

  useEffect(() => (isVideoRunning ? display.keepAwake() : undefined), [isVideoRunning, display]);

  useEffect(() => {
    if (layout !== 'immersive') return;
    display.setSystemBarsHidden(true);
    return () => display.setSystemBarsHidden(false);
  }, [layout, display]);
}

/** While `isActive`, lets the screen rotate or holds it in landscape. */
export function usePlayerOrientation(isActive: boolean, isLandscapeLocked: boolean): void {
  const { display } = useServices();
  const handleError = useDeviceErrorHandler();

  useEffect(() => {
    if (!isActive) return;
    display.setOrientationLock(isLandscapeLocked ? 'landscape' : 'unlocked').catch(handleError);
  }, [isActive, isLandscapeLocked, display, handleError]);

  useEffect(() => {
    if (!isActive) return;
    return () => void display.setOrientationLock('default').catch(handleError);
  }, [isActive, display, handleError]);
}
