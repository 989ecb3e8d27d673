import { BillingError } from '@/services/billing';

/** Rejects with a `timeout` BillingError when `request` is still pending after `timeoutMs`. */
export function applyBillingTimeout<Result>(
  request: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError('timeout')), timeoutMs);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
