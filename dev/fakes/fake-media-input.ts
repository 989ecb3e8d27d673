import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { requestLoopbackUrl } from './loopback-request';

const PACKET_SIZE_BYTES = 188;
const SYNC_BYTE = 0x47;

export interface MediaInputHandlers {
  onPlayable(): void;
  onEnded(): void;
  onError(): void;
}

/** Opens `url` as libVLC does, and holds an HTTP connection until `signal` aborts. */
export async function openMediaInput(
  url: string,
  signal: AbortSignal,
  handlers: MediaInputHandlers,
): Promise<void> {
  let onSettled: (() => void) | null;
  try {
    onSettled = url.startsWith('http')
      ? await readHttpStream(url, signal, handlers)
      : await checkLocalFile(url, handlers);
  } catch {
    onSettled = handlers.onError;
  }
  if (!signal.aborted) onSettled?.();
}

async function checkLocalFile(url: string, handlers: MediaInputHandlers): Promise<() => void> {
  const exists = url.startsWith('content:') || existsSync(fileURLToPath(url));
  return exists ? handlers.onPlayable : handlers.onError;
}

/** Resolves with the handler for the way in which the connection ended, if it has one. */
async function readHttpStream(
  url: string,
  signal: AbortSignal,
  handlers: MediaInputHandlers,
): Promise<(() => void) | null> {
  const response = await requestLoopbackUrl(url, {}, signal);
  if ((response.statusCode ?? 0) >= 300) {
    response.destroy();
    return handlers.onError;
  }

  const isFile = response.headers['content-length'] !== undefined;
  // A busy tuner answers with this type and an error text as the body.
  const expectsTransportStream = response.headers['content-type'] === 'video/mpeg';
  let head = Buffer.alloc(0);
  let isPlayable = false;
  response.on('data', (chunk: Buffer) => {
    if (isPlayable || signal.aborted) return;
    head = Buffer.concat([head, chunk]);
    isPlayable = head[0] === SYNC_BYTE ? containsClearPesPacket(head) : !expectsTransportStream;
    if (!isPlayable) return;
    if (isFile) response.pause();
    handlers.onPlayable();
  });
  await new Promise((resolve) => response.on('error', resolve).on('close', resolve));
  // libVLC reports a lost connection as the end of the media, and an empty response not at all.
  const isBuffered = isFile && response.complete;
  return isPlayable && !isBuffered ? handlers.onEnded : null;
}

function containsClearPesPacket(stream: Buffer): boolean {
  for (let offset = 0; offset + PACKET_SIZE_BYTES <= stream.length; offset += PACKET_SIZE_BYTES) {
    const packet = stream.subarray(offset, offset + PACKET_SIZE_BYTES);
    const isUnitStart = (packet.readUInt8(1) & 0x40) !== 0;
    const isScrambled = (packet.readUInt8(3) & 0xc0) !== 0;
    const payloadOffset = packet.readUInt8(3) & 0x20 ? 5 + packet.readUInt8(4) : 4;
    const hasStartCode = packet.toString('hex', payloadOffset, payloadOffset + 3) === '000001';
    if (isUnitStart && !isScrambled && hasStartCode) return true;
  }
  return false;
}
