import type { IconName } from '@/components/icon';
import { isReceiverError } from '@/enigma2/receiver-error';

import { isUnreachableError } from './receiver-status';

export function getErrorIcon(error: Error): IconName {
  if (isUnreachableError(error)) return 'cloud-offline-outline';
  return isReceiverError(error, 'unauthorized') ? 'key-outline' : 'alert-circle-outline';
}
