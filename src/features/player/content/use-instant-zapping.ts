import { useEffect } from 'react';

import { isSameTransponder } from '@/enigma2/service-reference';
import type { Channel } from '@/enigma2/types';
import { useDiagnosticsLog } from '@/features/diagnostics/use-diagnostics-log';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { getPlayerPlacement } from '@/features/now-playing/now-playing-state';
import type { ChannelItem } from '@/features/now-playing/player-item';
import { useNowPlaying, usePlaybackState } from '@/features/now-playing/use-now-playing';
import { usePreference } from '@/features/preferences/use-preference';
import type { ReceiverManager } from '@/features/receivers/receiver-manager';
import { useReceiverLocation, useReceiverManager } from '@/features/receivers/use-receivers';
import { useServices } from '@/services/services-context';

import { subscribeToBackground, useIsForeground } from '../device/foreground';

const MIN_IDLE_TUNER_COUNT = 2;

async function hasSpareTuner(
  receiverManager: ReceiverManager,
  item: ChannelItem,
  nextChannel: Channel,
): Promise<boolean> {
  const sharesTuner =
    item.channel.kind === 'service' &&
    isSameTransponder(item.channel.serviceRef, nextChannel.serviceRef);
  if (sharesTuner) return true;
  const { idleTunerCount } = await receiverManager.request(item.receiverId, (client) =>
    client.getTunerStatus(),
  );
  return (idleTunerCount ?? 0) >= MIN_IDLE_TUNER_COUNT;
}

/** Preloads `nextChannel` while `item` plays, if the setting, the network and the tuners allow it. */
export function useInstantZapping(item: ChannelItem, nextChannel: Channel | null): void {
  const { preloader, createSource } = useNowPlayingRuntime();
  const { network } = useServices();
  const receiverManager = useReceiverManager();
  const log = useDiagnosticsLog();
  const isEnabled = usePreference('instantZapping');
  const isHome = useReceiverLocation(item.receiverId) === 'home';
  const isForeground = useIsForeground();
  const isPlaying = usePlaybackState(({ status }) => status === 'playing');
  // A transcoded preload would occupy a second encoder.
  const homeQuality = usePreference('homeQuality');
  const isOriginal = useNowPlaying(
    (state) => (state.selectedQuality ?? homeQuality) === 'original',
  );
  const canZap = useNowPlaying((state) => ['expanded', 'pane'].includes(getPlayerPlacement(state)));
  const isAllowed = isEnabled && isHome && isForeground && isOriginal && canZap;

  useEffect(() => (isAllowed ? preloader.drop : undefined), [isAllowed, preloader]);
  // Android can suspend rendering in the background before the cleanup above has run.
  useEffect(() => subscribeToBackground(preloader.drop), [preloader]);

  useEffect(() => {
    if (!isAllowed || !isPlaying || nextChannel?.kind !== 'service') return;
    let isCurrent = true;

    async function preloadChannel(channel: Channel): Promise<void> {
      if ((await network.getNetworkType()) !== 'wifi') return;
      const canPreload = await hasSpareTuner(receiverManager, item, channel);
      if (canPreload && isCurrent) preloader.preload(createSource({ ...item, channel }));
    }

    preloadChannel(nextChannel).catch((error: unknown) =>
      log.write('playback', 'The tuner check for instant zapping failed', error),
    );
    return () => {
      isCurrent = false;
    };
  }, [
    isAllowed,
    isPlaying,
    item,
    nextChannel,
    network,
    receiverManager,
    preloader,
    createSource,
    log,
  ]);
}
