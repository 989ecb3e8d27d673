import { Buffer } from 'node:buffer';

import { getTlsIdentity } from './certificate';
import { createFaultRule, type Fault } from './faults';
import type { LineupEntry } from './lineup/entries';
import { createListeners } from './listeners';
import type { ListenOptions, ReceiverOptions } from './options';
import { writeDiskFile } from './recordings/disk';
import { createBufferContent, readAllContent, type FileContent } from './recordings/file-content';
import type { FakeRecording } from './recordings/recording';
import {
  createState,
  getIptvUrl,
  getNowSec,
  updateOptions,
  type FakeTimer,
  type LoggedRequest,
  type OpenStream,
  type ReceiverState,
} from './state';
import { getNowAndNext } from './web/epg';
import { createTimer } from './web/timers';

export type FakeReceiverOptions = Partial<ReceiverOptions & ListenOptions>;

interface ReceiverControls {
  /** Every request so far, except CORS preflights. */
  readonly requests: LoggedRequest[];
  getRequests(endpoint: string): LoggedRequest[];
  clearRequests(): void;
  getOptions(): ReceiverOptions;
  setOptions(changes: Partial<ReceiverOptions>): void;
  getChannel(name: string): LineupEntry;
  getBouquet(name: string): LineupEntry;
  getRecording(title: string): FakeRecording;
  /** `endpoint` is a name under /web or /api, `file`, `picon`, `stream`, or `*` for the web port. */
  injectFault(endpoint: string, fault: Fault, limit?: { count: number }): () => void;
  clearFaults(): void;
  /** Invalidates every Dreambox session ID. */
  expireSessions(): void;
  getOpenStreams(): OpenStream[];
  dropStreams(): void;
  getTimers(): FakeTimer[];
  /** Adds a running timer for the channel's current event, which holds a tuner. */
  startRecording(channelName: string, filePath?: string): FakeTimer;
  readFile(path: string): Buffer;
  writeFile(path: string, content: Uint8Array | FileContent): void;
  deleteFile(path: string): void;
}

export interface FakeReceiver extends ReceiverControls {
  host: string;
  webPort: number;
  streamPort: number;
  transcodingPort: number;
  relayPort: number;
  hlsPort: number;
  webUrl: string;
  streamUrl: string;
  iptvUrl: string;
  getCertificate(): string;
  /** Closes every port and connection. Sessions are lost, as in a reboot. */
  stop(): Promise<void>;
  /** Listens again on the same ports. */
  start(): Promise<void>;
  /** Resets every connection on every port, file transfers included, and keeps listening. */
  dropConnections(): void;
}

function requireValue<T>(value: T | undefined, description: string): T {
  if (value === undefined) throw new Error(`The fake receiver has no ${description}`);
  return value;
}

function createControls(state: ReceiverState): ReceiverControls {
  function getEntry(name: string): LineupEntry {
    const entry = [...state.lineupIndex.entries.values()].find((other) => other.name === name);
    return requireValue(entry, `entry named "${name}"`);
  }
  return {
    requests: state.requests,
    getRequests: (endpoint) => state.requests.filter((request) => request.endpoint === endpoint),
    clearRequests: () => void state.requests.splice(0),
    getOptions: () => state.options,
    setOptions: (changes) => updateOptions(state, changes),
    getChannel: getEntry,
    getBouquet: getEntry,
    getRecording: (title) =>
      requireValue(
        state.options.recordings.find((recording) => recording.title === title),
        `recording titled "${title}"`,
      ),
    injectFault(endpoint, fault, limit) {
      const rule = createFaultRule(endpoint, fault, limit?.count ?? Infinity);
      state.faultRules.push(rule);
      return rule.remove;
    },
    clearFaults: () => state.faultRules.splice(0).forEach((rule) => rule.remove()),
    expireSessions: () => state.sessions.clear(),
    getOpenStreams: () => [...state.streams.values()],
    dropStreams() {
      state.streams.forEach((_, socket) => socket.destroy());
      state.streams.clear();
    },
    getTimers: () => state.timers,
    startRecording(channelName, filePath) {
      const channel = getEntry(channelName);
      const startSec = getNowSec(state.options);
      const instantEvent = { id: 0, startSec, durationSec: 3600, title: 'instant record' };
      const event = getNowAndNext(state, channel)[0]?.event ?? instantEvent;
      const timer = { ...createTimer(channel, event), filePath };
      state.timers.push(timer);
      return timer;
    },
    readFile: (path) => readAllContent(requireValue(state.disk.get(path), `file ${path}`).content),
    writeFile(path, data) {
      const content = 'getSizeBytes' in data ? data : createBufferContent(Buffer.from(data));
      writeDiskFile(state.disk, path, content, getNowSec(state.options));
    },
    deleteFile: (path) => void state.disk.delete(path),
  };
}

/** Starts a stand-in Enigma2 receiver. See docs/stand-in-receiver.md. */
export async function createFakeReceiver(options: FakeReceiverOptions = {}): Promise<FakeReceiver> {
  const {
    host = '127.0.0.1',
    webPort = 0,
    streamPort = 0,
    relayPort = 0,
    transcodingPort = 0,
    iptvPort = 0,
    hlsPort = 0,
    webUsesHttps = false,
    streamUsesHttps = false,
    ...overrides
  } = options;
  const ports = {
    web: webPort,
    stream: streamPort,
    relay: relayPort,
    transcoding: transcodingPort,
    iptv: iptvPort,
    hls: hlsPort,
  };
  const listeners = createListeners({ host, webUsesHttps, streamUsesHttps }, ports, () => state);
  await listeners.start();
  // The default line-up holds port numbers, so the state follows the binding.
  const state = createState(overrides, host, ports);

  return {
    ...createControls(state),
    host,
    webPort: ports.web,
    streamPort: ports.stream,
    transcodingPort: ports.transcoding,
    relayPort: ports.relay,
    hlsPort: ports.hls,
    webUrl: `${webUsesHttps ? 'https' : 'http'}://${host}:${ports.web}`,
    streamUrl: `${streamUsesHttps ? 'https' : 'http'}://${host}:${ports.stream}`,
    iptvUrl: getIptvUrl(host, ports),
    getCertificate: () => getTlsIdentity().cert,
    start: listeners.start,
    dropConnections: listeners.dropConnections,
    async stop() {
      await listeners.stop();
      state.streams.clear();
      state.sessions.clear();
      state.loginCookies.clear();
    },
  };
}
