import type { ReactNode } from 'react';

import type { SheetProps } from '@/components/bottom-sheet';
import type { SheetOption } from '@/components/option-row';
import { OptionSheet } from '@/components/option-sheet';
import { useToast } from '@/components/toast';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { usePlaybackState } from '@/features/now-playing/use-now-playing';
import { formatTime } from '@/locales/format-date';
import { translate } from '@/locales/translate';

import { usePlayerContent } from '../content/player-content';

const DELAYS_MIN = [15, 30, 45, 60, 90];

export function describeSleepDeadline(deadlineMs: number): string {
  return translate('player.sleepTimer.stopsAt', { time: formatTime(deadlineMs) });
}

function getDeadlineMs(delayMs: number): number {
  return Date.now() + delayMs;
}

export function SleepTimerSheet(props: SheetProps): ReactNode {
  const { session } = useNowPlayingRuntime();
  const { live } = usePlayerContent();
  const showToast = useToast();
  const isSet = usePlaybackState(({ sleepDeadlineMs }) => sleepDeadlineMs !== null);

  function createDelayOption(label: string, delayMs: number): SheetOption {
    return {
      key: label,
      label,
      onPress() {
        const deadlineMs = getDeadlineMs(delayMs);
        session.setSleepDeadline(deadlineMs);
        showToast(describeSleepDeadline(deadlineMs), 'moon');
      },
    };
  }

  const options = DELAYS_MIN.map((delayMin) =>
    createDelayOption(translate('format.minutes', { minutes: delayMin }), delayMin * 60_000),
  );
  if (live?.event) {
    const label = translate('player.sleepTimer.endOfProgramme');
    options.push(createDelayOption(label, live.event.endMs - live.nowMs));
  }
  if (isSet) {
    const label = translate('common.off');
    options.unshift({ key: label, label, onPress: () => session.setSleepDeadline(null) });
  }

  return <OptionSheet {...props} title={translate('player.sleepTimer.title')} options={options} />;
}
