import type { ReactNode } from 'react';

import type { SheetProps } from '@/components/bottom-sheet';
import type { SheetOption } from '@/components/option-row';
import { OptionSheet } from '@/components/option-sheet';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { usePlaybackState } from '@/features/now-playing/use-now-playing';
import { getLanguageName } from '@/locales/language-names';
import { translate } from '@/locales/translate';
import type { MediaTrack } from '@/playback/playback-state';

function getTrackOptions(
  tracks: readonly MediaTrack[],
  selectedId: string | null,
  selectTrack: (trackId: string) => void,
): SheetOption[] {
  return tracks.map((track, index) => {
    const numberedName = translate('player.tracks.numbered', { number: index + 1 });
    const sharesLanguage = tracks.some(
      (other) => other !== track && track.language !== null && other.language === track.language,
    );
    const qualifier = sharesLanguage ? numberedName : undefined;
    return {
      key: track.id,
      label: track.language ? getLanguageName(track.language) : numberedName,
      detail: track.isTeletext ? translate('player.tracks.teletext') : qualifier,
      isSelected: track.id === selectedId,
      onPress: () => selectTrack(track.id),
    };
  });
}

export function SubtitleSheet(props: SheetProps): ReactNode {
  const { session } = useNowPlayingRuntime();
  const { subtitleTracks, subtitleTrackId } = usePlaybackState(({ tracks }) => tracks);
  const trackOptions = getTrackOptions(
    subtitleTracks,
    subtitleTrackId,
    session.selectSubtitleTrack,
  );
  const offOption: SheetOption = {
    key: 'off',
    label: translate('common.off'),
    isSelected: subtitleTrackId === null,
    onPress: () => session.selectSubtitleTrack(null),
  };

  return (
    <OptionSheet
      {...props}
      title={translate('player.tools.subtitles')}
      options={trackOptions.length > 0 ? [offOption, ...trackOptions] : []}
      emptyText={translate('player.tracks.noSubtitles')}
    />
  );
}

export function AudioSheet(props: SheetProps): ReactNode {
  const { session } = useNowPlayingRuntime();
  const { audioTracks, audioTrackId } = usePlaybackState(({ tracks }) => tracks);

  return (
    <OptionSheet
      {...props}
      title={translate('player.tracks.audio')}
      options={getTrackOptions(audioTracks, audioTrackId, session.selectAudioTrack)}
      emptyText={translate('player.tracks.noAudio')}
    />
  );
}
