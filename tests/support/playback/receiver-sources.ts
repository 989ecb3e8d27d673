import { createReceiverClient } from '@/enigma2/receiver-client';
import { getProgramNumber } from '@/enigma2/service-reference';
import { buildLiveResource } from '@/enigma2/stream-urls';
import type { ReceiverConnection } from '@/enigma2/types';
import type { MediaLocation, PlaybackSource } from '@/playback/playback-source';

import type { FakeReceiver } from '../../../dev/receiver/fake-receiver';

/** The connection that matches the receiver's current options. */
export function getConnection(receiver: FakeReceiver): ReceiverConnection {
  const { webLogin, streamLogin } = receiver.getOptions();
  const login = streamLogin ?? webLogin;
  return {
    host: receiver.host,
    webPort: receiver.webPort,
    streamPort: receiver.streamPort,
    useHttps: false,
    streamUsesHttps: false,
    streamAuth: streamLogin !== null,
    username: login?.username ?? null,
    password: login?.password ?? null,
  };
}

export function getLiveLocation(
  receiver: FakeReceiver,
  channelName: string,
  connection = getConnection(receiver),
): MediaLocation {
  const serviceRef = receiver.getChannel(channelName).reference;
  const resource = buildLiveResource(connection, { serviceRef, kind: 'service' });
  if (!resource) throw new Error(`Channel "${channelName}" has no stream URL`);
  return { url: resource.inlineUrl, serviceId: getProgramNumber(serviceRef) ?? undefined };
}

export function createLiveSource(
  receiver: FakeReceiver,
  channelName: string,
  connection?: ReceiverConnection,
): PlaybackSource {
  return {
    id: channelName,
    mode: 'live',
    resolveLocations: async () => [getLiveLocation(receiver, channelName, connection)],
  };
}

export function createMovieSource(
  receiver: FakeReceiver,
  filePath: string,
  fields: Pick<PlaybackSource, 'durationMs' | 'startPositionMs'> = {},
): PlaybackSource {
  const client = createReceiverClient(getConnection(receiver));
  return {
    ...fields,
    id: filePath,
    mode: 'movie',
    async resolveLocations(signal) {
      const parts = await client.getFileParts(filePath, { signal });
      return Promise.all(
        parts.map(async ({ path, sizeBytes }) => ({
          url: (await client.getFileResource(path)).inlineUrl,
          sizeBytes: sizeBytes ?? undefined,
        })),
      );
    },
  };
}
