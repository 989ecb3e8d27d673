import type { Buffer } from 'node:buffer';
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import { createCorsHeaders } from '../cors';
import { getByteLimit, HTML_PAGE, takeFault, type Fault } from '../faults';
import { getSid } from '../lineup/reference';
import { getBrowserClip } from '../media/clips';
import { createMultiplexer, type Multiplexer } from '../media/multiplexer';
import type { ServerName } from '../options';
import type { ReceiverState } from '../state';
import { admitStream, type Admission, type Refusal } from './admission';
import { startPacer } from './pacer';
import { parseStreamRequest, type StreamRequest } from './stream-request';

const TLS_HANDSHAKE_BYTE = 0x16;
/** Stands for the 10 s send timeout: about 10 s of an HD service. */
const MAX_UNSENT_BYTES = 15_000_000;

function renderHead(state: ReceiverState, request: StreamRequest, reply: Refusal): string {
  const { mode, allowsCors } = state.options;
  const headers = {
    Connection: 'Close',
    ...(reply.status === 200 && { 'Content-Type': 'video/mpeg' }),
    ...(reply.status === 401 && { 'WWW-Authenticate': 'Basic realm="streamserver"' }),
    Server: mode === 'dreambox' ? 'stream_enigma2' : 'streamserver',
    ...(allowsCors && createCorsHeaders(request.headers)),
  };
  const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  const reason = reply.reason ?? STATUS_CODES[reply.status];
  return `HTTP/1.0 ${reply.status} ${reason}\r\n${lines.join('')}\r\n`;
}

function createChannelMultiplexer(state: ReceiverState, admission: Admission): Multiplexer {
  const { options } = state;
  const { name, reference, clip = '720p' } = admission.channel;
  const sid = getSid(reference) || 1;
  const needsAac = options.servesBrowserMedia || admission.isTranscoded;
  return createMultiplexer({
    sid,
    clip: needsAac ? getBrowserClip(clip, sid) : clip,
    otherProgramNumbers: options.otherProgramNumbers,
    getCorruption() {
      const signal = state.options.signals[name];
      return signal === 'scrambled' || signal === 'undecodable' ? signal : null;
    },
  });
}

function sendMedia(
  state: ReceiverState,
  socket: Socket,
  admission: Admission,
  fault?: Fault,
): void {
  let remainingBytes = getByteLimit(fault, Infinity);
  const stopPacer = startPacer(state, createChannelMultiplexer(state, admission), (data) => {
    if (!socket.writable) return;
    socket.write(data.subarray(0, Math.min(data.length, remainingBytes)));
    remainingBytes -= data.length;
    if (socket.writableLength > MAX_UNSENT_BYTES) socket.destroy();
    if (remainingBytes > 0) return;
    stopPacer();
    if (fault?.kind === 'drop') socket.end();
  });
  socket.once('close', stopPacer);
}

function getFaultRefusal(fault: Fault | undefined): Refusal | undefined {
  if (fault?.kind === 'status') return { status: fault.status };
  if (fault?.kind === 'body') return { status: 200, body: fault.body };
  return fault?.kind === 'html' ? { status: 200, body: HTML_PAGE } : undefined;
}

async function answerStream(
  state: ReceiverState,
  socket: Socket,
  request: StreamRequest,
): Promise<void> {
  state.requests.push(request);
  const fault = await takeFault(state.faultRules, request);
  if (fault?.kind === 'timeout' || !socket.writable) return;

  const result = getFaultRefusal(fault) ?? admitStream(state, request);
  if ('status' in result) {
    socket.end(renderHead(state, request, result) + (result.body ?? ''));
    return;
  }
  const { channel, isTranscoded } = result;
  const { server, parameters } = request;
  const { reference, name: channelName } = channel;
  state.streams.set(socket, { server, reference, channelName, parameters, isTranscoded });
  for (const event of ['end', 'close']) socket.once(event, () => state.streams.delete(socket));
  socket.write(renderHead(state, request, { status: 200 }));
  if (state.options.signals[channelName] !== 'silent') sendMedia(state, socket, result, fault);
}

export function handleStreamSocket(state: ReceiverState, server: ServerName, socket: Socket): void {
  if (server === 'transcoding' && state.options.transcoding !== 'proxy') {
    socket.resetAndDestroy();
    return;
  }
  socket.setNoDelay(true);
  // Enigma2 parses the request from the first read, whether or not it holds all headers.
  socket.once('data', (data: Buffer) => {
    const request = parseStreamRequest(server, data.toString());
    if (data[0] === TLS_HANDSHAKE_BYTE) {
      socket.end(renderHead(state, request, { status: 400 }));
    } else if (request.method === 'OPTIONS' && state.options.allowsCors) {
      socket.end(renderHead(state, request, { status: 204 }));
    } else {
      void answerStream(state, socket, request);
    }
  });
}
