import type { Login } from '../test-logins';
import type { Lineup } from './lineup/entries';
import type { FakeRecording } from './recordings/recording';

/** `openwebif` is OpenWebif 2.x; `openwebif-old` is 1.5 on Python 3. */
export type ReceiverMode = 'openwebif' | 'openwebif-old' | 'dreambox';

/** `silent` sends headers and no data; `no-signal` sends headers and closes. */
type SignalFault = 'scrambled' | 'silent' | 'undecodable' | 'no-signal';

/** Settings that `setOptions` can change while the receiver runs. */
export interface ReceiverOptions {
  mode: ReceiverMode;
  model: string;
  imageVersion: string;
  /** `null` switches authentication off. */
  webLogin: Login | null;
  streamLogin: Login | null;
  /** Answers every web request with 403, as OpenWebif does for another subnet. */
  rejectsSubnet: boolean;
  lineup: Lineup;
  recordings: FakeRecording[];
  locations: string[];
  tunerCount: number;
  /** The service on the TV, which holds a tuner; `null` is standby. */
  tvReference: string | null;
  /** The receiver's clock minus the system clock. */
  clockOffsetSec: number;
  /** `in-process` takes parameters on the stream port; `proxy` has a port of its own. */
  transcoding: 'none' | 'in-process' | 'proxy';
  encoderCount: number;
  hasHls: boolean;
  /** Makes `stream.m3u` zap the TV. */
  zapsBeforeStreaming: boolean;
  tuneDelayMs: number;
  /** Delays stream data by 0 to twice this value, redrawn every 200 ms. */
  jitterMs: number;
  /** Seeds random join points and jitter; `null` joins at the loop's current point. */
  joinSeed: number | null;
  /** The offset into the loop at which streams start; it takes precedence over `joinSeed`. */
  joinPointMs: number | null;
  /** Programme numbers that the PAT lists beside the service's own, without a PMT. */
  otherProgramNumbers: number[];
  /** Keyed by channel name. */
  signals: Record<string, SignalFault>;
  allowsCors: boolean;
  /** Replaces every clip with H.264 and AAC, which a browser can decode. */
  servesBrowserMedia: boolean;
  /** Gives recordings without `content` their listed duration at a broadcast bit rate. */
  hasFullSizeRecordings: boolean;
}

/** Settings that are fixed at creation. A port defaults to an ephemeral one. */
export interface ListenOptions {
  host: string;
  webPort: number;
  streamPort: number;
  relayPort: number;
  transcodingPort: number;
  iptvPort: number;
  hlsPort: number;
  webUsesHttps: boolean;
  /** Stands for a reverse proxy: the stream server itself has no TLS. */
  streamUsesHttps: boolean;
}

export type ServerName = 'web' | 'stream' | 'transcoding' | 'relay' | 'iptv' | 'hls';

export const DEFAULT_OPTIONS: Omit<ReceiverOptions, 'lineup' | 'recordings'> = {
  mode: 'openwebif',
  model: 'Orbis S2 4K',
  imageVersion: '7.4.2',
  webLogin: null,
  streamLogin: null,
  rejectsSubnet: false,
  locations: ['/media/hdd/movie/', '/media/usb/movie/'],
  tunerCount: 4,
  tvReference: null,
  clockOffsetSec: 0,
  transcoding: 'none',
  encoderCount: 1,
  hasHls: false,
  zapsBeforeStreaming: false,
  tuneDelayMs: 0,
  jitterMs: 0,
  joinSeed: null,
  joinPointMs: null,
  otherProgramNumbers: [],
  signals: {},
  allowsCors: false,
  servesBrowserMedia: false,
  hasFullSizeRecordings: false,
};
