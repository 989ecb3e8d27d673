import { sendRequest } from '@/enigma2/http/send-request';
import { parseResourceUrl } from '@/enigma2/http/urls';
import { inspectStream } from '@/enigma2/inspect-stream';

import type { PlaybackFailure } from './playback-state';
import type { FailedStream } from './reducer/session-messages';

/** libVLC reports no HTTP status, so the first bytes are read once more. This is not a retry. */
export async function diagnoseFailure(
  { url, mode, isTimeout }: FailedStream,
  signal: AbortSignal,
): Promise<PlaybackFailure> {
  // It rejects only when `signal` aborts, which makes the result stale.
  const inspection = await inspectStream(parseResourceUrl(url), { signal }).catch(() => null);
  if (!inspection) return { kind: 'unavailable' };

  const { kind, status, receiverText } = inspection;
  if (kind === 'ok') {
    return { kind: mode === 'movie' && !isTimeout ? 'unsupportedFormat' : 'unavailable' };
  }
  if (kind === 'fileMissing') return { kind: 'missingFile' };
  return { kind, status, receiverText };
}

/** Returns `null` when the size is unknown for any reason. */
export async function readFileSize(url: string, signal: AbortSignal): Promise<number | null> {
  return sendRequest(
    { ...parseResourceUrl(url), method: 'HEAD' },
    async (response) => (response.ok && Number(response.headers.get('Content-Length'))) || null,
    { signal },
  ).catch(() => null);
}
