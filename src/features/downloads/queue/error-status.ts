import { isReceiverError } from '@/enigma2/receiver-error';
import { describeReceiverError } from '@/features/receivers/describe-receiver-error';
import { isUnreachableError } from '@/features/receivers/receiver-status';
import { translate } from '@/locales/translate';

import { createFailedStatus, createPausedStatus, type DownloadStatus } from '../download';
import { DownloadError, DownloadInterruption, type DownloadErrorKind } from './download-error';

export function getFailureStatus(kind: DownloadErrorKind): DownloadStatus {
  return createFailedStatus({
    title: translate(`downloads.failures.${kind}.title`),
    detail: translate(`downloads.failures.${kind}.detail`),
  });
}

/** The status of a download whose attempt rejected with `error`. */
export function getErrorStatus(error: unknown): DownloadStatus {
  if (error instanceof DownloadInterruption) return createPausedStatus(error.reason);
  if (isUnreachableError(error) || isReceiverError(error, 'truncated', 'slowResponse')) {
    return createPausedStatus('unreachable');
  }
  if (isReceiverError(error, 'fileMissing')) return getFailureStatus('fileMissing');
  if (isReceiverError(error)) return createFailedStatus(describeReceiverError(error));
  return getFailureStatus(error instanceof DownloadError ? error.kind : 'unknown');
}
