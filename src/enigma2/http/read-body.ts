// Hermes has no TextDecoder, and this one is two to three times as fast there as Expo's.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { ReceiverError } from '../receiver-error';

/** A bouquet of 10,000 channels is about 2 MB, and its now and next events 10 to 30 MB. */
const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;

/**
 * `response.text()` cannot enforce the limit, and on Android it never settles when the body is cut
 * off. Each chunk is decoded while the next one is in transit.
 */
export async function readText(response: Response): Promise<string> {
  assertWithinLimit(Number(response.headers.get('Content-Length')));
  const decoder = new TextDecoder();
  const parts: string[] = [];
  let byteCount = 0;
  await readChunks(response, (chunk) => {
    byteCount += chunk.length;
    assertWithinLimit(byteCount);
    parts.push(decoder.decode(chunk, { stream: true }));
    return false;
  });
  return parts.join('') + decoder.decode();
}

/** Reads until `isEnough` holds, the body ends, the connection breaks or the timeout passes. */
export async function readFirstBytes(
  response: Response,
  isEnough: (bytes: Uint8Array) => boolean,
): Promise<Uint8Array> {
  let bytes: Uint8Array = new Uint8Array();
  return readChunks(response, (chunk) => {
    bytes = concatenateChunks([bytes, chunk]);
    return isEnough(bytes);
  }).then(
    () => bytes,
    () => bytes,
  );
}

/** `handleChunk` returns true to stop reading. */
async function readChunks(
  response: Response,
  handleChunk: (chunk: Uint8Array) => boolean,
): Promise<void> {
  const reader = response.body?.getReader();
  while (reader) {
    const { done, value } = await reader.read();
    if (done || handleChunk(value)) return;
  }
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function assertWithinLimit(byteCount: number): void {
  if (byteCount > MAX_RESPONSE_BYTES) {
    throw new ReceiverError('tooLarge', `The response exceeds ${MAX_RESPONSE_BYTES} bytes`);
  }
}
