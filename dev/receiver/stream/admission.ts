import { matchesLogin } from '../authorization';
import type { LineupEntry } from '../lineup/entries';
import { findChannel } from '../lineup/lineup-index';
import { getPath } from '../lineup/reference';
import type { ReceiverState } from '../state';
import { canTune } from '../tuners';
import type { StreamRequest } from './stream-request';

export interface Refusal {
  status: number;
  reason?: string;
  body?: string;
}

export interface Admission {
  channel: LineupEntry;
  isTranscoded: boolean;
}

/** A source that needs no tuner, which its empty reference expresses. */
function createUntunedChannel(name: string): LineupEntry {
  return { name, reference: '', clip: 'lake' };
}

/** OpenATV and OpenPLi have already sent 200 when tuning fails. */
function refuseService({ options }: ReceiverState, proxyBody: string): Refusal {
  return options.mode === 'dreambox'
    ? { status: 502, body: proxyBody }
    : { status: 200, body: 'HTTP/1.0 400 Bad Request\r\n\r\n' };
}

function isAuthorized({ options }: ReceiverState, request: StreamRequest): boolean {
  if (options.streamLogin === null || request.server === 'relay') return true;
  // Browsers choose the case of header names themselves.
  const isLenient = options.mode === 'dreambox' || options.allowsCors;
  const authorization = isLenient ? request.headers.authorization : request.exactAuthorization;
  return matchesLogin(authorization, options.streamLogin);
}

function findSource(state: ReceiverState, request: StreamRequest): LineupEntry | undefined {
  const { server, target, parameters } = request;
  if (server === 'transcoding' && target === 'file') {
    const path = parameters.file ?? '';
    return state.disk.has(path) ? createUntunedChannel(path) : undefined;
  }
  // The stream server takes a reference's path as a file name.
  return getPath(target) === '' ? findChannel(state.lineupIndex, target) : undefined;
}

export function admitStream(state: ReceiverState, request: StreamRequest): Admission | Refusal {
  const { server, method, parameters } = request;
  const { transcoding, encoderCount, signals, mode } = state.options;
  if (server === 'iptv') return { channel: createUntunedChannel('IPTV'), isTranscoded: false };
  if (method !== 'GET') return { status: 400 };
  if (!isAuthorized(state, request)) return { status: 401 };

  const channel = findSource(state, request);
  if (!channel) return refuseService(state, 'NO SERVICE');
  const isTranscoded =
    server === 'transcoding' || (transcoding === 'in-process' && 'bitrate' in parameters);
  const busyEncoderCount = [...state.streams.values()].filter((open) => open.isTranscoded).length;
  if (isTranscoded && busyEncoderCount >= encoderCount) {
    return server === 'stream' ? { status: 409, reason: 'Encoder busy' } : { status: 503 };
  }
  if (channel.reference !== '' && !canTune(state, channel.reference)) {
    return refuseService(state, 'SERVICE ERROR:-1');
  }
  if (signals[channel.name] === 'no-signal') return { status: mode === 'dreambox' ? 502 : 200 };
  return { channel, isTranscoded };
}
