import type { RequestOptions } from '../types';
import { createCancellationError } from './send-request';

type Request<Result> = (options?: RequestOptions) => Promise<Result>;

/** Concurrent callers share one run of `request`; a caller's signal cancels only its own wait. */
export function shareRequest<Result>(request: Request<Result>): Request<Result> {
  let pendingResult: Promise<Result> | null = null;
  return ({ signal, timeoutMs } = {}) =>
    new Promise((resolve, reject) => {
      const cancelWait = (): void => reject(createCancellationError());
      if (signal?.aborted) return cancelWait();
      signal?.addEventListener('abort', cancelWait);
      pendingResult ??= request({ timeoutMs }).finally(() => {
        pendingResult = null;
      });
      pendingResult
        .then(resolve, reject)
        .finally(() => signal?.removeEventListener('abort', cancelWait));
    });
}
