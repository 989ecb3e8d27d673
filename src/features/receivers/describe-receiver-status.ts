import { translate } from '@/locales/translate';
import type { ColorToken } from '@/theme/colors';

import type { ReceiverLocation, ReceiverStatus } from './receiver';

const STATUS_COLORS: Record<ReceiverStatus, ColorToken> = {
  online: 'successText',
  offline: 'textTertiary',
  authError: 'errorText',
  unknown: 'textTertiary',
};

export function describeReceiverStatus(
  status: ReceiverStatus,
  location: ReceiverLocation = 'home',
): { label: string; color: ColorToken } {
  const isAway = status === 'online' && location === 'away';
  return {
    label: translate(isAway ? 'receivers.away' : `receivers.status.${status}`),
    color: STATUS_COLORS[status],
  };
}
