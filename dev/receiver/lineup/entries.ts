import type { ClipName } from '../media/clips';
import type { Programme } from './programmes';
import { escapeField, FLAG_INVISIBLE, getIdFields } from './reference';

export interface FakeEvent {
  id: number;
  startSec: number;
  durationSec: number;
  title: string;
  description?: string;
  longDescription?: string;
}

/** One row of `getservices`: a channel, a marker, a bouquet or an alternatives group. */
export interface LineupEntry {
  reference: string;
  name: string;
  /** The members of a bouquet or of an alternatives group. */
  entries?: LineupEntry[];
  clip?: ClipName;
  /** A file name in dev/media/picons, without its extension. */
  logo?: string;
  /** The picon's name on the receiver; the default is the reference's base name. */
  piconFileName?: string;
  /** Repeated without end; the first is on air when the receiver is created. */
  programmes?: Programme[];
  /** Exact events in start order, in place of `programmes`. */
  events?: FakeEvent[];
  /** A plain reference that `showstreamrelay=1` marks. */
  usesStreamRelay?: boolean;
}

export interface Lineup {
  tv: LineupEntry[];
  radio: LineupEntry[];
}

interface ChannelSpec extends Omit<LineupEntry, 'reference' | 'entries'> {
  sid: number;
  /** Channels with an equal `tsid` share a tuner. */
  tsid?: number;
  serviceType?: number;
}

export const SERVICE_TYPE = { sd: 0x1, radio: 0x2, hd: 0x19, uhd: 0x1f };

const DEFAULT_TSID = 0x3e9;

export function createChannel(spec: ChannelSpec): LineupEntry {
  const { sid, tsid = DEFAULT_TSID, serviceType = SERVICE_TYPE.hd, ...entry } = spec;
  const ids = [serviceType, sid, tsid].map((id) => id.toString(16).toUpperCase()).join(':');
  const clip = serviceType === SERVICE_TYPE.radio ? 'radio' : '720p';
  return { clip, ...entry, reference: `1:0:${ids}:1:C00000:0:0:0:` };
}

export function createMarker(name: string): LineupEntry {
  return { name, reference: `1:64:0:0:0:0:0:0:0:0::${escapeField(name)}` };
}

export function createSpacer(): LineupEntry {
  return { name: '', reference: '1:832:D:0:0:0:0:0:0:0:' };
}

export function toSlug(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-');
}

export function createBouquet(
  name: string,
  entries: LineupEntry[],
  medium: keyof Lineup = 'tv',
): LineupEntry {
  const query = `FROM BOUQUET "userbouquet.${toSlug(name)}.${medium}" ORDER BY bouquet`;
  return { name, entries, reference: `1:7:${medium === 'tv' ? 1 : 2}:0:0:0:0:0:0:0:${query}` };
}

export function createAlternatives(name: string, members: LineupEntry[]): LineupEntry {
  const query = `FROM BOUQUET "alternatives.${toSlug(name)}.tv" ORDER BY bouquet`;
  return { name, entries: members, reference: `1:134:1:0:0:0:0:0:0:0:${query}` };
}

export function createIptvChannel(name: string, url: string, type = 4097): LineupEntry {
  return { name, reference: `${type}:0:1:0:0:0:0:0:0:0:${escapeField(url)}:${escapeField(name)}` };
}

/** Wraps `channel` in a stream relay URL. Real receivers use port 17999. */
export function createRelayChannel(channel: LineupEntry, port: number): LineupEntry {
  const ids = getIdFields(channel.reference).join(':');
  const path = escapeField(`http://127.0.0.1:${port}/${ids}:`);
  return { ...channel, reference: `${ids}:${path}:${escapeField(channel.name)}` };
}

export function hideEntry(entry: LineupEntry): LineupEntry {
  const [type, flags, ...fields] = entry.reference.split(':');
  return { ...entry, reference: [type, Number(flags) | FLAG_INVISIBLE, ...fields].join(':') };
}
