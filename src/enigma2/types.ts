export type InterfaceFamily = 'openwebif' | 'dreambox';
export type BouquetKind = 'tv' | 'radio';

export interface WebAddress {
  /** Host name, IPv4 address or IPv6 address (with or without brackets). */
  host: string;
  webPort: number;
  useHttps: boolean;
}

/** Holds the password: never store, log or use it in a query key. */
export interface WebConnection extends WebAddress {
  username: string | null;
  password: string | null;
  /** A stored `ReceiverInfo.family`, which saves the request that detects it. */
  family?: InterfaceFamily | null;
}

export interface ReceiverConnection extends WebConnection {
  streamPort: number;
  streamUsesHttps: boolean;
  /** Whether the stream port gets the credentials too. */
  streamAuth: boolean;
}

export interface RequestOptions {
  signal?: AbortSignal;
  /** Covers the headers and the body of each HTTP request. */
  timeoutMs?: number;
}

/** An HTTP resource in the two forms that players and loaders accept. */
export interface HttpResource {
  /** Free of credentials. Send `headers` with it. */
  url: string;
  headers: Record<string, string>;
  /** With inline credentials, for libVLC, which accepts no headers. Never log or store it. */
  inlineUrl: string;
}

export interface ReceiverInfo {
  model: string;
  imageVersion: string;
  imageName: string | null;
  family: InterfaceFamily;
  macAddress: string | null;
}

export type StreamQuality = 'original' | 'high' | 'medium' | 'low';

export type Transcoding =
  /** Enigma2's own encoder, controlled by parameters on the stream port. */
  | { variant: 'streamPort' }
  /** The Broadcom proxy, by default on port 8002. */
  | { variant: 'proxy'; port: number };

export interface ReceiverCapabilities {
  /** Null when the receiver has no encoder. */
  transcoding: Transcoding | null;
  hasHls: boolean;
}

export interface TunerHolder {
  activity: 'recording' | 'tv' | 'stream';
  /** The timer or channel name, when the receiver reports one. */
  name: string | null;
}

export interface TunerStatus {
  /** Null when the interface does not report tuner use. */
  idleTunerCount: number | null;
  /** Recordings first, then the TV, then streams. */
  holders: TunerHolder[];
  /** The service on the TV; null in standby. */
  tvServiceRef: string | null;
}

export interface Bouquet {
  kind: BouquetKind;
  name: string;
  reference: string;
  /** Zero-based index in the list. */
  position: number;
  /** Added to a `channelNumber`, gives the number on the receiver's remote. 0 when unreported. */
  numberOffset: number;
}

export type ChannelKind =
  | 'service'
  | 'iptv'
  | 'streamRelay'
  /** A group whose members `getChannels(serviceRef)` lists. */
  | 'alternatives'
  /** A sub-bouquet whose entries `getChannels(serviceRef)` lists. */
  | 'bouquet'
  | 'marker'
  /** Needs a plugin on the receiver, such as `yt://`. */
  | 'unsupported';

export interface Channel {
  /** As the receiver sent it. A bouquet can repeat a reference: `position` is the row key. */
  serviceRef: string;
  /** `getServiceKey(serviceRef)`; joins channels, EPG events and timers. */
  serviceKey: string;
  name: string;
  kind: ChannelKind;
  /** Zero-based index in the list. */
  position: number;
  /** Counts from 1 in the bouquet; null for markers and sub-bouquets. */
  channelNumber: number | null;
  isRadio: boolean;
  /** URL-encoded and relative to the web port; for `buildPiconResource`. */
  piconPath: string | null;
  /** The list did not say whether a picon exists; `findPiconPath` searches for it. */
  needsPiconLookup: boolean;
}

export interface EpgEvent {
  /** Unique only within one service, and reused over time. */
  eventId: number;
  serviceRef: string;
  serviceKey: string;
  title: string;
  shortDescription: string;
  longDescription: string;
  /** Unix milliseconds. */
  startMs: number;
  endMs: number;
}

export interface EpgWindow {
  startMs: number;
  endMs: number;
}

export interface EpgListing {
  events: EpgEvent[];
  /** The receiver's clock minus this device's clock; null when unreported. */
  clockOffsetMs: number | null;
}

export interface NowNext {
  serviceKey: string;
  now: EpgEvent | null;
  next: EpgEvent | null;
}

export interface NowNextListing {
  /** One entry per service that has EPG data. */
  entries: NowNext[];
  clockOffsetMs: number | null;
}

export interface Timer {
  serviceRef: string;
  serviceKey: string;
  channelName: string;
  name: string;
  eventId: number | null;
  /** Unix milliseconds, including the receiver's recording margins. */
  startMs: number;
  endMs: number;
  state: 'waiting' | 'running' | 'ended' | 'disabled';
  /** False for a timer that only zaps. */
  isRecording: boolean;
  isRepeating: boolean;
  /** The recording's path without its extension, once the timer has started. */
  fileStem: string | null;
}

export interface Recording {
  /** Absolute, as the receiver listed it. `getFileParts` resolves the path that `/file` serves. */
  filePath: string;
  /** The listed directory, with a trailing slash. */
  directory: string;
  title: string;
  channelName: string | null;
  shortDescription: string;
  longDescription: string;
  /** Unix milliseconds. */
  startedAtMs: number | null;
  durationSec: number | null;
  sizeBytes: number | null;
  /** Progress on the receiver itself, 0 to 100. */
  watchedPercent: number | null;
}

export interface RecordingDirectory {
  name: string;
  /** Absolute, with a trailing slash. */
  path: string;
}

export interface RecordingListing {
  recordings: Recording[];
  directories: RecordingDirectory[];
}

export interface FileInfo {
  /** The path that `/file` serves; pass it to `buildFileResource`. */
  path: string;
  sizeBytes: number | null;
  /** The `Last-Modified` header, for comparison only. */
  lastModified: string | null;
  acceptsRanges: boolean;
}
