import { sendRequest } from './http/send-request';
import { isReceiverError } from './receiver-error';
import { buildStreamPortResource } from './stream-urls';
import type { ReceiverConnection, RequestOptions } from './types';

export type StreamPortStatus =
  | 'ok'
  | 'unauthorized'
  /** HTTPS was chosen, but the port answers only plain HTTP. */
  | 'plainHttpOnly'
  | 'untrustedCertificate'
  | 'tlsFailure'
  | 'unreachable';

// The stream server checks the login first, then rejects this reference without using a tuner.
const UNTUNABLE_PATH = '/1:0:0:0:0:0:0:0:0:0:';
const DEFAULT_TIMEOUT_MS = 4000;

/** Tests the stream port's reachability, TLS and login. Rejects only when it is cancelled. */
export async function checkStreamPort(
  connection: ReceiverConnection,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
): Promise<StreamPortStatus> {
  const status = await requestStatus(connection, { signal, timeoutMs });
  // A plain server may also wait silently for the end of what it takes for a request line.
  const mayLackTls = status === 'tlsFailure' || status === 'unreachable';
  if (!connection.streamUsesHttps || !mayLackTls) return status;
  const anonymousConnection = { ...connection, streamUsesHttps: false, streamAuth: false };
  const plainStatus = await requestStatus(anonymousConnection, { signal, timeoutMs });
  return plainStatus === 'unreachable' ? status : 'plainHttpOnly';
}

async function requestStatus(
  connection: ReceiverConnection,
  options: RequestOptions,
): Promise<StreamPortStatus> {
  const { url, headers } = buildStreamPortResource(connection, UNTUNABLE_PATH);
  try {
    const status = await sendRequest(
      { url, headers },
      async (response) => response.status,
      options,
    );
    return status === 401 || status === 403 ? 'unauthorized' : 'ok';
  } catch (error) {
    if (!isReceiverError(error) || error.kind === 'cancelled') throw error;
    return error.kind === 'untrustedCertificate' || error.kind === 'tlsFailure'
      ? error.kind
      : 'unreachable';
  }
}
