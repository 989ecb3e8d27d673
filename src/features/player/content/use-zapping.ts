import { useState } from 'react';

import { playImpactHaptic } from '@/components/haptics';
import { useChannels } from '@/features/channels/use-channels';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import type { ChannelItem } from '@/features/now-playing/player-item';

import { findAdjacentChannel } from './adjacent-channel';
import type { LiveContent, ZapDirection } from './player-content';
import { useInstantZapping } from './use-instant-zapping';

export function useZapping(item: ChannelItem): LiveContent['zap'] {
  const { store } = useNowPlayingRuntime();
  const result = useChannels(item.receiverId, item.bouquet?.reference ?? null);
  const entries = result.status === 'ready' ? result.data : [];
  const [lastDirection, setLastDirection] = useState<ZapDirection>('next');
  const predictedChannel = findAdjacentChannel(entries, item.channel, lastDirection);
  useInstantZapping(item, predictedChannel);

  function zap(direction: ZapDirection): void {
    // Read from the store: in a rapid series, a swipe can arrive before the last one has rendered.
    const current = store.getState().item;
    if (current?.kind !== 'channel') return;
    const channel = findAdjacentChannel(entries, current.channel, direction);
    if (!channel) return;
    store.play({ ...current, channel });
    setLastDirection(direction);
    playImpactHaptic();
  }

  return predictedChannel ? zap : null;
}
