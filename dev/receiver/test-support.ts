import { Buffer } from 'node:buffer';
import { once } from 'node:events';
import net from 'node:net';

import { waitUntil } from '../../tests/support/playback/wait-until';
import { allocateReceiverPorts } from '../../tests/support/reserved-ports';
import { createFakeReceiver, type FakeReceiver, type FakeReceiverOptions } from './fake-receiver';

const receivers: FakeReceiver[] = [];

afterEach(() => Promise.all(receivers.splice(0).map((receiver) => receiver.stop())));

/** Starts a receiver that stops after the current test. */
export async function startReceiver(options?: FakeReceiverOptions): Promise<FakeReceiver> {
  const receiver = await createFakeReceiver({ ...(await allocateReceiverPorts()), ...options });
  receivers.push(receiver);
  return receiver;
}

export function fetchPath(
  receiver: FakeReceiver,
  path: string,
  parameters: Record<string, string | number> = {},
  init: RequestInit = {},
): Promise<Response> {
  const query = Object.entries(parameters).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  return fetch(`${receiver.webUrl}${path}?${query.join('&')}`, { redirect: 'manual', ...init });
}

export async function fetchText(...request: Parameters<typeof fetchPath>): Promise<string> {
  return (await fetchPath(...request)).text();
}

export async function fetchJson(...request: Parameters<typeof fetchPath>): Promise<unknown> {
  return (await fetchPath(...request)).json();
}

export interface RawResponse {
  head: string;
  body: Buffer;
  socket: net.Socket;
}

/** Resolves at `minBodyBytes`, or when the server closes. The connection stays open otherwise. */
export async function requestStream(
  port: number,
  target: string,
  { method = 'GET', headerLines = '', minBodyBytes = 1880 } = {},
): Promise<RawResponse> {
  const socket = net.connect(port, '127.0.0.1');
  await once(socket, 'connect');
  let data = Buffer.alloc(0);
  function appendChunk(chunk: Buffer): void {
    data = Buffer.concat([data, chunk]);
  }
  function getBodyOffset(): number {
    return data.includes('\r\n\r\n') ? data.indexOf('\r\n\r\n') + 4 : Infinity;
  }
  socket.on('data', appendChunk).on('error', () => socket.destroy());
  socket.write(`${method} /${target} HTTP/1.1\r\n${headerLines}\r\n`);
  await waitUntil(() => socket.destroyed || data.length - getBodyOffset() >= minBodyBytes);
  socket.off('data', appendChunk).resume();
  const head = data.subarray(0, getBodyOffset()).toString();
  return { head, body: data.subarray(getBodyOffset()), socket };
}

export function requestChannel(
  receiver: FakeReceiver,
  channelName: string,
  options?: Parameters<typeof requestStream>[2],
): Promise<RawResponse> {
  return requestStream(receiver.streamPort, receiver.getChannel(channelName).reference, options);
}
