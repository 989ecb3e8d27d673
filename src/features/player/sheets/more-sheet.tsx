import type { ReactNode } from 'react';

import type { SheetProps } from '@/components/bottom-sheet';
import type { SheetOption } from '@/components/option-row';
import { OptionSheet } from '@/components/option-sheet';
import { usePlaybackState } from '@/features/now-playing/use-now-playing';
import { getLanguageName } from '@/locales/language-names';
import { translate } from '@/locales/translate';

import { usePlayerContent } from '../content/player-content';
import { usePlayerSheet } from './player-sheet-context';
import { describeSleepDeadline } from './sleep-timer-sheet';
import { usePlayOnTv } from './use-play-on-tv';
import { useStreamQuality } from './use-stream-quality';

export function MoreSheet(props: SheetProps): ReactNode {
  const { title, live } = usePlayerContent();
  const { openSheet } = usePlayerSheet();
  const playOnTv = usePlayOnTv();
  const quality = useStreamQuality();
  const sleepDeadlineMs = usePlaybackState((state) => state.sleepDeadlineMs);
  const audioLanguage = usePlaybackState(
    ({ tracks }) => tracks.audioTracks.find(({ id }) => id === tracks.audioTrackId)?.language,
  );
  const event = live?.event ?? null;

  const options: (SheetOption | null)[] = [
    event && {
      key: 'event',
      icon: 'information-circle-outline',
      label: translate('player.more.programmeDetails'),
      onPress: () => openSheet({ name: 'event', event }),
    },
    {
      key: 'audio',
      icon: 'language-outline',
      label: translate('player.tracks.audio'),
      detail: audioLanguage ? getLanguageName(audioLanguage) : undefined,
      onPress: () => openSheet({ name: 'audio' }),
    },
    quality && {
      key: 'quality',
      icon: 'speedometer-outline',
      label: translate('player.quality.title'),
      detail: translate(`player.quality.${quality}`),
      onPress: () => openSheet({ name: 'quality' }),
    },
    {
      key: 'sleepTimer',
      icon: 'moon-outline',
      label: translate('player.sleepTimer.title'),
      detail: sleepDeadlineMs === null ? undefined : describeSleepDeadline(sleepDeadlineMs),
      onPress: () => openSheet({ name: 'sleepTimer' }),
    },
    live && {
      key: 'playOnTv',
      icon: 'tv-outline',
      label: translate('player.more.playOnTv'),
      detail: translate('player.more.playOnTvDetail'),
      onPress: () => playOnTv(live.item),
    },
  ];

  return (
    <OptionSheet {...props} title={title} options={options.filter((option) => option !== null)} />
  );
}
