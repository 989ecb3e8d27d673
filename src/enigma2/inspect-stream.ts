import { readFirstBytes } from './http/read-body';
import { assertSuccessStatus, extractErrorText } from './http/response-status';
import { sendRequest } from './http/send-request';
import { isReceiverError, type ReceiverError } from './receiver-error';
import { classifyTransportStream, PACKET_BYTES } from './transport-stream';
import type { HttpResource, RequestOptions } from './types';

export type StreamInspectionKind =
  | 'ok'
  | 'unauthorized'
  | 'forbidden'
  | 'tunerBusy'
  | 'encoderBusy'
  | 'scrambled'
  | 'noData'
  | 'fileMissing'
  | 'unreachable'
  | 'untrustedCertificate'
  | 'tlsFailure'
  | 'httpStatus';

export interface StreamInspection {
  kind: StreamInspectionKind;
  status: number | null;
  /** The receiver's own words, fit to show as they are. */
  receiverText: string | null;
}

const DEFAULT_TIMEOUT_MS = 4000;
const MIN_SAMPLE_BYTES = 64 * PACKET_BYTES;
const MAX_SAMPLE_BYTES = 2048 * PACKET_BYTES;

/** Reads the first bytes of a stream or file once. Rejects only when it is cancelled. */
export async function inspectStream(
  { url, headers }: Pick<HttpResource, 'url' | 'headers'>,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
): Promise<StreamInspection> {
  try {
    return await sendRequest({ url, headers }, inspectResponse, { signal, timeoutMs });
  } catch (error) {
    if (!isReceiverError(error) || error.kind === 'cancelled') throw error;
    const { status, receiverText } = error;
    return { kind: classifyError(error, url), status, receiverText };
  }
}

async function inspectResponse(response: Response): Promise<StreamInspection> {
  await assertSuccessStatus(response);
  const bytes = await readFirstBytes(response, isConclusiveSample);
  const { status } = response;
  const content = classifyTransportStream(bytes);
  if (content === 'media') return { kind: 'ok', status, receiverText: null };
  if (content === 'scrambled') return { kind: 'scrambled', status, receiverText: null };
  if (content === 'noMedia' || !bytes.length) return { kind: 'noData', status, receiverText: null };
  return classifyOtherBody(extractErrorText(bytes), status);
}

function isConclusiveSample(bytes: Uint8Array): boolean {
  if (bytes.length < MIN_SAMPLE_BYTES) return false;
  return bytes.length >= MAX_SAMPLE_BYTES || classifyTransportStream(bytes) !== 'noMedia';
}

function classifyOtherBody(text: string, status: number): StreamInspection {
  // Enigma2 sends 200 before it tunes, and reports a failure as a second status line in the body.
  const [, bodyStatus, reason = null] = /^HTTP\/1\.\d (\d{3}) ?(.+)?/.exec(text) ?? [];
  if (bodyStatus === '409') return { kind: 'encoderBusy', status: 409, receiverText: reason };
  if (bodyStatus) return { kind: 'tunerBusy', status: Number(bodyStatus), receiverText: null };
  if (text.startsWith("File '")) return { kind: 'fileMissing', status, receiverText: text };
  // Another container, or the playlist of an IPTV service.
  return { kind: 'ok', status, receiverText: null };
}

function classifyError(
  { kind, status, receiverText }: ReceiverError,
  url: string,
): StreamInspectionKind {
  if (status === 409) return 'encoderBusy';
  if (status === 404 && url.includes('/file?')) return 'fileMissing';
  // The refusals of the Dreambox stream proxy.
  if (status === 502 && /SERVICE ERROR|NO SERVICE/.test(receiverText ?? '')) return 'tunerBusy';
  switch (kind) {
    case 'unauthorized':
    case 'forbidden':
    case 'untrustedCertificate':
    case 'tlsFailure':
      return kind;
    // IPTV hosts redirect routinely, so the redirect is not the cause.
    case 'redirect':
      return 'noData';
    // iOS holds back the headers until the first byte of the body, which a silent channel never sends.
    case 'timeout':
      return 'noData';
    default:
      return status === null ? 'unreachable' : 'httpStatus';
  }
}
