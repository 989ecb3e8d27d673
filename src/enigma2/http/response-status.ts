import { ReceiverError } from '../receiver-error';
import { readFirstBytes } from './read-body';

const MAX_ERROR_BODY_BYTES = 2048;
const MAX_ERROR_TEXT_LENGTH = 200;

export async function assertSuccessStatus(response: Response): Promise<void> {
  if (response.ok) return;
  const { status } = response;
  const message = `The receiver answered with HTTP ${status}`;
  if (isRedirect(response)) throw new ReceiverError('redirect', message, { status });
  if (status === 412) throw new ReceiverError('sessionRejected', message, { status });
  if (status === 401) {
    const realm = /realm="?([^",]*)/i.exec(response.headers.get('WWW-Authenticate') ?? '')?.[1];
    throw new ReceiverError('unauthorized', message, { status, realm });
  }
  const body = await readFirstBytes(response, (bytes) => bytes.length >= MAX_ERROR_BODY_BYTES);
  const receiverText = extractErrorText(body);
  throw new ReceiverError(status === 403 ? 'forbidden' : 'httpStatus', message, {
    status,
    receiverText,
  });
}

// A browser reports an unfollowed redirect as status 0.
export function isRedirect({ status }: Response): boolean {
  return status === 0 || (status >= 300 && status < 400);
}

/** One line of plain text from an error page. */
export function extractErrorText(body: Uint8Array): string {
  return new TextDecoder()
    .decode(body.subarray(0, MAX_ERROR_BODY_BYTES))
    .replace(/<(head|style|script)\b[^]*?(?:<\/\1>|$)|<\/?[a-z!?][^<>]*>/gi, ' ')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, MAX_ERROR_TEXT_LENGTH);
}
