import {
  buildOrigin,
  createResource,
  encodeParameters,
  encodePath,
  escapeIllegalCharacters,
  parseResourceUrl,
  type QueryParameters,
} from './http/urls';
import { parseRelayUrl, parseServiceReference, type ServiceReference } from './service-reference';
import type {
  Channel,
  HttpResource,
  ReceiverConnection,
  StreamQuality,
  Transcoding,
} from './types';

interface StreamEncoding {
  quality: StreamQuality;
  transcoding: Transcoding | null;
}

const DEFAULT_RELAY_PORT = 17999;

/** `bitrate` is in bit/s. `original` leaves the choice to the receiver. */
export const QUALITY_PARAMETERS: Record<StreamQuality, QueryParameters> = {
  original: {},
  high: { bitrate: 4_000_000, width: 1280, height: 720 },
  medium: { bitrate: 2_000_000, width: 1280, height: 720 },
  low: { bitrate: 800_000, width: 640, height: 360 },
};

/** Null for a row that has no stream of its own. Only the stream ports get the credentials. */
export function buildLiveResource(
  connection: ReceiverConnection,
  channel: Pick<Channel, 'serviceRef' | 'kind'>,
  encoding?: StreamEncoding,
): HttpResource | null {
  const reference = parseServiceReference(channel.serviceRef);
  if (!reference) return null;
  switch (channel.kind) {
    case 'service':
      return buildServiceResource(connection, reference, encoding);
    case 'iptv':
      return parseResourceUrl(escapeIllegalCharacters(reference.path));
    case 'streamRelay':
      return buildRelayResource(connection, reference);
    default:
      return null;
  }
}

/** `path` is URL-encoded and starts with a slash. */
export function buildStreamPortResource(
  connection: ReceiverConnection,
  path: string,
  port = connection.streamPort,
): HttpResource {
  const origin = buildOrigin(connection.host, port, connection.streamUsesHttps);
  return createResource(origin + path, connection.streamAuth ? connection : null);
}

function buildServiceResource(
  connection: ReceiverConnection,
  reference: ServiceReference,
  encoding?: StreamEncoding,
): HttpResource {
  const path = buildStreamPath(reference);
  if (!encoding?.transcoding || encoding.quality === 'original') {
    return buildStreamPortResource(connection, path);
  }
  const query = encodeParameters(QUALITY_PARAMETERS[encoding.quality]);
  return encoding.transcoding.variant === 'proxy'
    ? buildStreamPortResource(connection, `${path}?${query}`, encoding.transcoding.port)
    : buildStreamPortResource(connection, `${path}?${query}&vcodec=h264&acodec=aac`);
}

// The relay is a separate server with neither TLS nor the receiver's accounts.
function buildRelayResource(
  connection: ReceiverConnection,
  reference: ServiceReference,
): HttpResource {
  const relay = parseRelayUrl(reference.path) ?? { port: DEFAULT_RELAY_PORT, reference };
  const origin = buildOrigin(connection.host, relay.port, false);
  return createResource(origin + buildStreamPath(relay.reference), null);
}

function buildStreamPath({ numericFields, path }: ServiceReference): string {
  return `/${numericFields.join(':')}:${encodePath(path)}`;
}
