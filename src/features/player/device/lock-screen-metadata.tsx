import { skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';

import type { Channel } from '@/enigma2/types';
import { useChannelDirectory } from '@/features/channels/use-channel-directory';
import { useChannelPicon } from '@/features/channels/use-channel-picon';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { getItemReceiverId } from '@/features/now-playing/player-item';
import { usePlaybackState } from '@/features/now-playing/use-now-playing';
import { useActiveReceiverId } from '@/features/receivers/use-receivers';
import { useServices } from '@/services/services-context';

import { usePlayerContent } from '../content/player-content';
import { publishPlaybackSummary } from './playback-summary';
import { useDeviceErrorHandler } from './use-device-error-handler';

/** Renders nothing. While mounted, the system's media controls show the item and its logo. */
export function LockScreenMetadata(): ReactNode {
  const { item } = usePlayerContent();
  const activeReceiverId = useActiveReceiverId();
  const receiverId = getItemReceiverId(item) ?? activeReceiverId;
  const channelName = 'recording' in item ? item.recording.channelName : null;
  const directory = useChannelDirectory(channelName === null ? null : receiverId);
  const channel =
    item.kind === 'channel'
      ? item.channel
      : directory?.find((entry) => entry.channel.name === channelName)?.channel;

  return receiverId && channel ? (
    <MetadataWithLogo receiverId={receiverId} channel={channel} />
  ) : (
    <Metadata artworkUri={null} />
  );
}

async function findCachedImageUri(cacheKey: string): Promise<string | null> {
  const path = await Image.getCachePathAsync(cacheKey);
  return path ? `file://${path}` : null;
}

/** The system sends no credentials for artwork, so it gets the file in the image cache. */
function MetadataWithLogo({
  receiverId,
  channel,
}: {
  receiverId: string;
  channel: Channel;
}): ReactNode {
  const cacheKey = useChannelPicon(receiverId, channel).source?.cacheKey;
  // By the time the stream plays, the Player's own logo has filled the cache.
  const hasOpened = usePlaybackState(({ status }) => status !== 'opening');
  const { data: artworkUri = null } = useQuery({
    queryKey: ['artworkUri', cacheKey],
    queryFn: cacheKey && hasOpened ? () => findCachedImageUri(cacheKey) : skipToken,
  });

  return <Metadata artworkUri={artworkUri} />;
}

function Metadata({ artworkUri }: { artworkUri: string | null }): ReactNode {
  const { session } = useNowPlayingRuntime();
  const { mediaControls } = useServices();
  const handleError = useDeviceErrorHandler();
  const { live, ...content } = usePlayerContent();
  const title = live ? live.item.channel.name : content.title;
  const subtitle = live ? (live.event?.title ?? null) : content.subtitle;

  useEffect(
    () =>
      publishPlaybackSummary(session, (summary) => {
        mediaControls.show({ title, subtitle, artworkUri, ...summary }).catch(handleError);
      }),
    [session, mediaControls, title, subtitle, artworkUri, handleError],
  );

  return null;
}
