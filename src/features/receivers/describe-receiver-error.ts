import { isReceiverError, type ReceiverError } from '@/enigma2/receiver-error';
import { translate } from '@/locales/translate';

import { OtherDeviceError } from './receiver-status';

export interface ErrorDescription {
  title: string;
  /** The cause, or what to check. */
  detail: string;
}

function describeKnownError({ kind, status, receiverText }: ReceiverError): ErrorDescription {
  const showsReceiverText = kind === 'httpStatus' || kind === 'refused';
  return {
    title: translate(`receiverErrors.${kind}.title`, { status: status ?? '' }),
    detail: (showsReceiverText && receiverText) || translate(`receiverErrors.${kind}.detail`),
  };
}

export function describeReceiverError(error: unknown): ErrorDescription {
  if (isReceiverError(error)) return describeKnownError(error);
  // The text of an unknown error is not shown: it could hold a URL with credentials.
  const kind = error instanceof OtherDeviceError ? 'otherDevice' : 'unknown';
  return {
    title: translate(`receiverErrors.${kind}.title`),
    detail: translate(`receiverErrors.${kind}.detail`),
  };
}
