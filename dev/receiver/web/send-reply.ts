import type { Buffer } from 'node:buffer';
import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { getByteLimit, type Fault } from '../faults';
import type { Reply } from './reply';

const CHUNK_BYTES = 256 * 1024;
const TRICKLE_CHUNKS_PER_SECOND = 20;

/** Resolves when the chunk is flushed or the connection has closed. */
function writeChunk(response: ServerResponse, chunk: Buffer): Promise<void> {
  return new Promise((resolve) => {
    response.once('close', resolve);
    response.write(chunk, () => {
      response.off('close', resolve);
      resolve();
    });
  });
}

export async function sendReply(
  response: ServerResponse,
  { status, headers, body }: Reply,
  fault?: Fault,
): Promise<void> {
  const sizeBytes = body.getSizeBytes();
  const hasContentLength = fault?.kind !== 'oversized' || fault.hasContentLength;
  response.writeHead(status, {
    ...headers,
    ...(hasContentLength && { 'Content-Length': sizeBytes }),
    Connection: 'close',
  });
  if (response.req.method === 'HEAD') {
    response.end();
    return;
  }

  const bytesPerSecond = fault?.kind === 'trickle' ? fault.bytesPerSecond : undefined;
  const chunkBytes = bytesPerSecond
    ? Math.ceil(bytesPerSecond / TRICKLE_CHUNKS_PER_SECOND)
    : CHUNK_BYTES;
  const limitBytes = getByteLimit(fault, sizeBytes);
  response.flushHeaders();
  let offset = 0;
  while (offset < limitBytes && !response.destroyed) {
    const chunk = body.read(offset, Math.min(chunkBytes, limitBytes - offset));
    offset += chunk.length;
    await writeChunk(response, chunk);
    if (bytesPerSecond && offset < limitBytes) {
      await sleep((chunk.length / bytesPerSecond) * 1000, undefined, { ref: false });
    }
  }
  if (limitBytes === sizeBytes) response.end();
  else if (fault?.kind !== 'stall') response.socket?.end();
}
