import type { IncomingHttpHeaders } from 'node:http';
import type { Socket } from 'node:net';

import type { FaultRule } from './faults';
import { createDefaultLineup } from './lineup/default-lineup';
import { createLineupIndex, type LineupIndex } from './lineup/lineup-index';
import { DEFAULT_OPTIONS, type ReceiverOptions, type ServerName } from './options';
import { createRandom } from './random';
import { createDefaultRecordings } from './recordings/default-recordings';
import { createDisk, type Disk } from './recordings/disk';

export interface LoggedRequest {
  server: ServerName;
  method: string;
  url: string;
  /** The name that `injectFault` matches. */
  endpoint: string;
  /** The query and the form body, decoded once. */
  parameters: Record<string, string>;
  headers: IncomingHttpHeaders;
}

export interface OpenStream {
  server: ServerName;
  /** The service reference; empty for IPTV and files, which hold no tuner. */
  reference: string;
  channelName: string;
  parameters: Record<string, string>;
  isTranscoded: boolean;
}

export interface FakeTimer {
  reference: string;
  channelName: string;
  eventId: number;
  name: string;
  description: string;
  beginSec: number;
  endSec: number;
  /** The weekdays on which it repeats, as a bit mask. Only reported; it never runs again. */
  weekdayMask?: number;
  /** The recording that a running timer writes. */
  filePath?: string;
}

export interface ReceiverState {
  options: ReceiverOptions;
  ports: Record<ServerName, number>;
  lineupIndex: LineupIndex;
  disk: Disk;
  /** The time at which each channel's first programme is on air. */
  scheduleAnchorSec: number;
  timers: FakeTimer[];
  streams: Map<Socket, OpenStream>;
  requests: LoggedRequest[];
  faultRules: FaultRule[];
  /** Dreambox session IDs, each with the client address and User-Agent that it is bound to. */
  sessions: Map<string, string>;
  loginCookies: Set<string>;
  getJoinRandom: () => number;
}

export function getNowSec({ clockOffsetSec }: Pick<ReceiverOptions, 'clockOffsetSec'>): number {
  return Math.floor(Date.now() / 1000) + clockOffsetSec;
}

export function getIptvUrl(host: string, ports: Record<ServerName, number>): string {
  return `http://${host}:${ports.iptv}/live/harbour.ts`;
}

export function createState(
  overrides: Partial<ReceiverOptions>,
  host: string,
  ports: Record<ServerName, number>,
): ReceiverState {
  const settings = { ...DEFAULT_OPTIONS, ...overrides };
  const nowSec = getNowSec(settings);
  const options = {
    ...settings,
    lineup: overrides.lineup ?? createDefaultLineup(getIptvUrl(host, ports), ports.relay),
    recordings:
      overrides.recordings ?? createDefaultRecordings(nowSec, settings.servesBrowserMedia),
  };
  return {
    options,
    ports,
    lineupIndex: createLineupIndex(options.lineup),
    disk: createDisk(options),
    scheduleAnchorSec: nowSec,
    timers: [],
    streams: new Map(),
    requests: [],
    faultRules: [],
    sessions: new Map(),
    loginCookies: new Set(),
    getJoinRandom: createRandom(options.joinSeed ?? 0),
  };
}

export function updateOptions(state: ReceiverState, changes: Partial<ReceiverOptions>): void {
  state.options = { ...state.options, ...changes };
  if (changes.lineup) state.lineupIndex = createLineupIndex(changes.lineup);
  if ('recordings' in changes || 'hasFullSizeRecordings' in changes) {
    state.disk = createDisk(state.options);
  }
  if ('joinSeed' in changes) state.getJoinRandom = createRandom(changes.joinSeed ?? 0);
}
