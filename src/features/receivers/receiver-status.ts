import { isReceiverError } from '@/enigma2/receiver-error';

import type { ReceiverStatus } from './receiver';

/** Something answers at the receiver's address, but does not identify itself as Enigma2. */
export class OtherDeviceError extends Error {
  override readonly name = 'OtherDeviceError';
}

/** True for failures that can end without the user's doing, and so are worth polling. */
export function isUnreachableError(error: unknown): boolean {
  return error instanceof OtherDeviceError || isReceiverError(error, 'unreachable', 'timeout');
}

/** The status after an `about` request that ended with `failure`, or succeeded (null). */
export function getStatusAfter(failure: Error | null): ReceiverStatus {
  if (failure === null) return 'online';
  if (isReceiverError(failure, 'unauthorized')) return 'authError';
  // A 403 comes from a running receiver, and no password changes it.
  return isReceiverError(failure, 'forbidden') ? 'unknown' : 'offline';
}
