import { getProgramNumber } from '@/enigma2/service-reference';
import { buildLiveResource } from '@/enigma2/stream-urls';
import type { Channel } from '@/enigma2/types';
import type { MediaLocation, PlaybackSource } from '@/playback/playback-source';

import type { NowPlayingState } from './now-playing-state';
import { getItemKey, type ChannelItem, type PlayerItem, type RecordingItem } from './player-item';
import { getStreamRoute, type StreamRouteDependencies } from './stream-route';

interface ItemSourceDependencies extends StreamRouteDependencies {
  getStreamChoice(): Pick<NowPlayingState, 'selectedQuality' | 'usesHls'>;
}

/** The channel has no URL that the app can open, such as `yt://`. */
export class UnsupportedChannelError extends Error {}

/** Only what the receiver tunes itself can pass through its encoder. Radio gains nothing from it. */
export function isTranscodable(channel: Channel): boolean {
  return !channel.isRadio && (channel.kind === 'service' || channel.kind === 'alternatives');
}

async function resolveChannelLocations(
  dependencies: ItemSourceDependencies,
  { receiverId, channel }: ChannelItem,
  signal: AbortSignal,
): Promise<MediaLocation[]> {
  const { receiverManager } = dependencies;
  const client = await receiverManager.getClient(receiverId);
  const { isRemote, defaultQuality } = await getStreamRoute(dependencies, receiverId);
  const { selectedQuality, usesHls } = dependencies.getStreamChoice();
  const quality = isTranscodable(channel) ? (selectedQuality ?? defaultQuality) : 'original';
  const transcoding = receiverManager.findReceiver(receiverId)?.capabilities?.transcoding ?? null;

  if (usesHls && channel.kind === 'service') {
    const { inlineUrl } = await client.getHlsResource(channel.serviceRef, quality, { signal });
    return [{ url: inlineUrl, isRemote }];
  }

  const members =
    channel.kind === 'alternatives'
      ? await client.getChannels(channel.serviceRef, { signal })
      : [channel];
  const isTranscoded = transcoding !== null && quality !== 'original';
  const locations = members.flatMap((member): MediaLocation[] => {
    const resource = buildLiveResource(client.connection, member, { quality, transcoding });
    if (!resource) return [];
    const serviceId = isTranscoded ? undefined : (getProgramNumber(member.serviceRef) ?? undefined);
    return [{ url: resource.inlineUrl, serviceId, isRemote: isRemote || member.kind === 'iptv' }];
  });
  if (locations.length === 0) {
    throw new UnsupportedChannelError(`No stream URL for a channel of kind ${channel.kind}`);
  }
  return locations;
}

function resolveRecordingLocations(
  dependencies: ItemSourceDependencies,
  { receiverId, recording }: RecordingItem,
  signal: AbortSignal,
): Promise<MediaLocation[]> {
  return dependencies.receiverManager.request(receiverId, async (client) => {
    const { isRemote } = await getStreamRoute(dependencies, receiverId);
    const parts = await client.getFileParts(recording.filePath, { signal });
    return Promise.all(
      parts.map(async ({ path, sizeBytes }) => {
        const { inlineUrl } = await client.getFileResource(path, { signal });
        return { url: inlineUrl, sizeBytes: sizeBytes ?? undefined, isRemote };
      }),
    );
  });
}

function toDurationMs(durationSec: number | null): number | undefined {
  return durationSec ? durationSec * 1000 : undefined;
}

export function createItemSource(
  dependencies: ItemSourceDependencies,
  item: PlayerItem,
): PlaybackSource {
  const id = getItemKey(item);
  switch (item.kind) {
    case 'channel':
      return {
        id,
        mode: 'live',
        resolveLocations: (signal) => resolveChannelLocations(dependencies, item, signal),
      };
    case 'recording':
      return {
        id,
        mode: 'movie',
        durationMs: toDurationMs(item.recording.durationSec),
        resolveLocations: (signal) => resolveRecordingLocations(dependencies, item, signal),
      };
    case 'download':
      return {
        id,
        mode: 'local',
        durationMs: toDurationMs(item.recording.durationSec),
        resolveLocations: async () =>
          item.parts.map(({ uri, sizeBytes }) => ({ url: uri, sizeBytes })),
      };
    case 'file':
      return {
        id,
        mode: 'local',
        resolveLocations: async () => [{ url: item.file.uri, fileName: item.file.name }],
      };
  }
}
