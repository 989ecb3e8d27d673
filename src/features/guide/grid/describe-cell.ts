import type { ActiveTimer } from '@/features/timers/event-timer';
import { formatTimeRange } from '@/locales/format-date';
import { translate } from '@/locales/translate';

import type { GuideCell } from '../guide-cells';

export function getCellTitle({ event, status }: GuideCell): string {
  if (status === 'loading') return translate('components.loading');
  if (status === 'failed') return translate('guide.notLoaded');
  return event?.title || translate('timers.noInformation');
}

/** "The Night Desk, Aurora One HD, 21:45 – 22:15, Will be recorded". */
export function getCellLabel(
  cell: GuideCell,
  channelName: string,
  isCurrent: boolean,
  timer: ActiveTimer | undefined,
): string {
  const parts = [
    getCellTitle(cell),
    channelName,
    cell.event && formatTimeRange(cell.event.startMs, cell.event.endMs),
    isCurrent && translate('guide.onNow'),
    timer && translate(`timers.state.${timer.state}`),
  ];
  return parts.filter(Boolean).join(', ');
}
