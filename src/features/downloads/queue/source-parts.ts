import type { ReceiverClient } from '@/enigma2/receiver-client';
import type { RequestOptions } from '@/enigma2/types';

import { sumBytes, type SourcePart } from '../download';
import { DownloadError } from './download-error';

/** The files of the recording at `filePath`, in playback order. */
export async function fetchSourceParts(
  client: ReceiverClient,
  filePath: string,
  options?: RequestOptions,
): Promise<SourcePart[]> {
  const files = await client.getFileParts(filePath, options);
  const parts = files.flatMap(({ path, sizeBytes, lastModified }) =>
    sizeBytes ? [{ path, sizeBytes, lastModified }] : [],
  );
  if (parts.length === 0 || files.some(({ sizeBytes }) => sizeBytes === null)) {
    throw new DownloadError('unknownSize', 'The source is empty or has no Content-Length');
  }
  return parts;
}

export function getTotalBytes(parts: SourcePart[]): number {
  return sumBytes(parts.map(({ sizeBytes }) => sizeBytes));
}

/** Receivers send no ETag and ignore If-Range, so size and Last-Modified identify a version. */
export function isSameVersion(first: SourcePart[], second: SourcePart[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({ sizeBytes, lastModified }, index) =>
        sizeBytes === second[index]?.sizeBytes && lastModified === second[index].lastModified,
    )
  );
}
