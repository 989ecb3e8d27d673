import { FIELD_INDEX, FLAG, parseRelayUrl, type ServiceReference } from './service-reference';
import type { ChannelKind } from './types';

const PLAYABLE_URL_PATTERN = /^(?:https?|rtsp|rtmp[est]?|rtp|udp|mms[ht]?):\/\//i;

export function getChannelKind({ flags, path }: ServiceReference): ChannelKind {
  if (flags & FLAG.marker) return 'marker';
  if (flags & FLAG.group) return 'alternatives';
  if (flags & FLAG.directory) return 'bouquet';
  // The stream port plays an absolute path as a file.
  if (path === '' || path.startsWith('/')) return 'service';
  if (parseRelayUrl(path)) return 'streamRelay';
  return PLAYABLE_URL_PATTERN.test(path) ? 'iptv' : 'unsupported';
}

/** Whether a row of this kind leads to a stream, directly or through a member. */
export function isPlayableKind(kind: ChannelKind): boolean {
  return kind !== 'marker' && kind !== 'bouquet' && kind !== 'unsupported';
}

export function isRadioService({ numericFields }: ServiceReference): boolean {
  const serviceType = numericFields[FIELD_INDEX.serviceType];
  return serviceType === '2' || serviceType === 'A';
}
