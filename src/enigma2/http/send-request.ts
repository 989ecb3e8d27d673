import { ReceiverError } from '../receiver-error';
import type { RequestOptions } from '../types';
import { classifyFetchError } from './fetch-errors';

export interface HttpRequest {
  url: string;
  headers: Record<string, string>;
  method?: 'GET' | 'HEAD' | 'POST';
  body?: string;
}

const DEFAULT_TIMEOUT_MS = 10_000;
/** Lets `readResponse` return the bytes that it has received when the request is aborted. */
const ABORT_GRACE_MS = 100;

/** Runs `readResponse` within the timeout, then closes the connection if it is still in use. */
export async function sendRequest<Result>(
  { url, ...init }: HttpRequest,
  readResponse: (response: Response) => Promise<Result>,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
): Promise<Result> {
  if (signal?.aborted) throw createCancellationError();
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  let response: Response | undefined;

  async function fetchResult(): Promise<Result> {
    // expo/fetch defaults to cookies, which let a wrong password pass, and to following
    // redirects, which could carry the credentials to another host.
    response = await fetch(url, {
      ...init,
      credentials: 'omit',
      redirect: 'manual',
      signal: controller.signal,
    });
    return readResponse(response);
  }

  try {
    const result = await rejectAfterAbort(fetchResult(), controller.signal);
    if (signal?.aborted) throw createCancellationError();
    return result;
  } catch (error) {
    if (signal?.aborted) throw createCancellationError();
    if (error instanceof ReceiverError) throw error;
    if (controller.signal.aborted) {
      throw response
        ? new ReceiverError('slowResponse', `The body took longer than ${timeoutMs} ms`)
        : new ReceiverError('timeout', `No response within ${timeoutMs} ms`);
    }
    throw response
      ? new ReceiverError('truncated', 'The connection closed before the end of the body')
      : classifyFetchError(error, url);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
    abortRequest();
  }
}

/** On iOS, a body that fails before its first read never settles, and it ignores the abort. */
function rejectAfterAbort<Result>(result: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const startTimer = (): void => {
      timer = setTimeout(() => reject(new Error('The request ignored its abort')), ABORT_GRACE_MS);
    };
    signal.addEventListener('abort', startTimer);
    void result
      .finally(() => {
        signal.removeEventListener('abort', startTimer);
        clearTimeout(timer);
      })
      .then(resolve, reject);
  });
}

export function createCancellationError(): ReceiverError {
  return new ReceiverError('cancelled', 'The request was cancelled');
}
