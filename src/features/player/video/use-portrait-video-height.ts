import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '@/components/use-is-large-text';
import { useHasPlaybackFailed } from '@/features/now-playing/use-now-playing';

import { getVideoHeight } from '../layouts/player-layout';

const FAILURE_HEIGHT_RATIO = 0.5;

/** A failure has no picture, so the video's area grows to fit its message in large text. */
export function usePortraitVideoHeight(): number {
  const window = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const hasFailed = useHasPlaybackFailed();
  return hasFailed && isLargeText
    ? Math.round(window.height * FAILURE_HEIGHT_RATIO)
    : getVideoHeight(window);
}
