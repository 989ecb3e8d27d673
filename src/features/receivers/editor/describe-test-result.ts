import { translate } from '@/locales/translate';

import { describeReceiverError, type ErrorDescription } from '../describe-receiver-error';
import { isUnreachableError } from '../receiver-status';
import type { AddressTestResult } from './address-test';

function describeStreamPortProblem({ streamPort }: AddressTestResult): ErrorDescription | null {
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

/** The stream port's outcome in brief, to accompany a problem of the web port. */
export function describeStreamPortNote(result: AddressTestResult): string | null {
  const isHostSilent = result.streamPort === 'unreachable' && isUnreachableError(result.error);
  if (!result.error || isHostSilent) return null;
  return describeStreamPortProblem(result)?.title ?? translate('receiverEditor.onlyWebPortFailed');
}
