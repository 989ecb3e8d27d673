import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement, ReactNode } from 'react';

import { TabStrip } from '@/components/tab-strip';
import { formatWeekday } from '@/locales/format-date';
import { translate } from '@/locales/translate';

import type { TimeScroll } from './grid/use-time-scroll';
import { findDayStartMs, moveToDay } from './guide-timeline';
import type { GuideClock } from './use-guide-clock';

interface DayPickerProps {
  clock: GuideClock;
  timeScroll: TimeScroll;
  trailing: ReactNode;
}

/** Today opens at the current time, any other day at the time of day that is shown. */
export function DayPicker({ clock, timeScroll, trailing }: DayPickerProps): ReactElement {
  const { nowMs, timeline } = clock;
  const { slotStartMs, scrollToNow, scrollToTime } = timeScroll;

  function selectDay(dayStartMs: number): void {
    if (isSameDay(dayStartMs, nowMs)) scrollToNow();
    else scrollToTime(moveToDay(slotStartMs, dayStartMs));
  }

  return (
    <TabStrip
      tabs={timeline.dayStartsMs.map((dayStartMs) => ({
        key: String(dayStartMs),
        label: isSameDay(dayStartMs, nowMs) ? translate('format.today') : formatWeekday(dayStartMs),
      }))}
      selectedKey={String(findDayStartMs(timeline, slotStartMs))}
      onSelect={(key) => selectDay(Number(key))}
      trailing={trailing}
    />
  );
}
