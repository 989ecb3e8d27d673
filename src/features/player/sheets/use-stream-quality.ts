import { skipToken, useQuery } from '@tanstack/react-query';

import type { StreamQuality } from '@/enigma2/types';
import { isTranscodable } from '@/features/now-playing/item-source';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { useNowPlaying } from '@/features/now-playing/use-now-playing';
import { useReceiver, useReceiverLocation } from '@/features/receivers/use-receivers';

import { usePlayerContent } from '../content/player-content';

/** The quality of the playing channel, or null where there is no choice. */
export function useStreamQuality(): StreamQuality | null {
  const { getStreamRoute } = useNowPlayingRuntime();
  const item = usePlayerContent().live?.item;
  const receiverId = item && isTranscodable(item.channel) ? item.receiverId : null;
  const hasEncoder = Boolean(useReceiver(receiverId)?.capabilities?.transcoding);
  const location = useReceiverLocation(receiverId);
  const selectedQuality = useNowPlaying((state) => state.selectedQuality);
  const { data: route } = useQuery({
    queryKey: ['streamRoute', receiverId, location],
    queryFn: receiverId ? () => getStreamRoute(receiverId) : skipToken,
    gcTime: 0,
  });

  return hasEncoder ? (selectedQuality ?? route?.defaultQuality ?? null) : null;
}
