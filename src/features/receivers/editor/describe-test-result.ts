import { translate } from '@/locales/translate';

import { describeReceiverError, type ErrorDescription } from '../describe-receiver-error';
import type { AddressTestResult } from './address-test';

export function describeStreamPortProblem({
  streamPort,
}: AddressTestResult): ErrorDescription | null {
  if (streamPort === 'ok') return null;
  return {
    title: translate(`receiverEditor.streamPortProblems.${streamPort}.title`),
    detail: translate(`receiverEditor.streamPortProblems.${streamPort}.detail`),
  };
}

/** The web port's problem, else the stream port's. */
export function describeTestProblem(result: AddressTestResult): ErrorDescription | null {
  return result.error ? describeReceiverError(result.error) : describeStreamPortProblem(result);
}
