import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';

import type { SheetProps } from '@/components/bottom-sheet';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { EventSheet } from '@/features/timers/event-sheet';
import { translate } from '@/locales/translate';

import { usePlayerContent } from '../content/player-content';
import { useDeviceErrorHandler } from '../device/use-device-error-handler';
import { MoreSheet } from './more-sheet';
import { PlayerSheetContext, type PlayerSheet } from './player-sheet-context';
import { QualitySheet } from './quality-sheet';
import { ResumeSheet } from './resume-sheet';
import { SleepTimerSheet } from './sleep-timer-sheet';
import { AudioSheet, SubtitleSheet } from './track-sheets';
import { TunableChannelsSheet } from './tunable-channels-sheet';

/** Holds the one open sheet and draws it after `children`. */
export function PlayerSheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [sheet, setSheet] = useState<PlayerSheet | null>(null);
  const { live } = usePlayerContent();
  const handleError = useDeviceErrorHandler();

  function closeSheet(): void {
    setSheet(null);
  }

  function getSheetProps(name: PlayerSheet['name']): SheetProps {
    return { isVisible: sheet?.name === name, onClose: closeSheet };
  }

  return (
    <PlayerSheetContext value={{ sheet, openSheet: setSheet }}>
      {children}
      <ResumeSheet />
      <MoreSheet {...getSheetProps('more')} />
      <SubtitleSheet {...getSheetProps('subtitles')} />
      <AudioSheet {...getSheetProps('audio')} />
      <QualitySheet {...getSheetProps('quality')} />
      <SleepTimerSheet {...getSheetProps('sleepTimer')} />
      {live && sheet?.name === 'event' && (
        <EventSheet
          receiverId={live.item.receiverId}
          channel={live.item.channel}
          event={sheet.event}
          nowMs={live.nowMs}
          onClose={closeSheet}
        />
      )}
      {live && sheet?.name === 'tunableChannels' && (
        <TunableChannelsSheet item={live.item} channels={sheet.channels} onClose={closeSheet} />
      )}
      <ConfirmSheet
        {...getSheetProps('windowDenied')}
        title={translate('player.window.deniedTitle')}
        message={translate('player.window.deniedMessage')}
        confirmLabel={translate('common.openSettings')}
        onConfirm={() => void Linking.openSettings().catch(handleError)}
      />
    </PlayerSheetContext>
  );
}
