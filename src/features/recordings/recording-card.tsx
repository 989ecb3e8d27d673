import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { MediaCard } from '@/components/media-card';
import { ProgressBar } from '@/components/progress-bar';
import { useIsLargeText } from '@/components/use-is-large-text';
import { getRecordingKey } from '@/enigma2/recording-paths';
import type { Recording } from '@/enigma2/types';
import { ChannelNameLogo } from '@/features/channels/channel-logo';
import { ChannelStatusLabel, describeChannelStatus } from '@/features/channels/channel-status';
import { getLogoName } from '@/features/channels/get-logo-name';
import { getDownloadLabel } from '@/features/downloads/describe-download';
import { DownloadMark } from '@/features/downloads/download-mark';
import { useDownload } from '@/features/downloads/use-downloads';
import { getItemKey } from '@/features/now-playing/player-item';
import { useSavedPositions } from '@/features/now-playing/saved-positions';
import { useNowPlaying } from '@/features/now-playing/use-now-playing';
import { translate } from '@/locales/translate';
import type { SavedPosition } from '@/playback/playback-state';
import { spacing } from '@/theme/metrics';

import { describeChannelAndDuration, describeDayAndSize } from './describe-recording';
import { RecordingMenu } from './recording-menu';
import { usePlayRecording } from './use-play-recording';

interface RecordingCardProps {
  receiverId: string;
  recording: Recording;
  nowMs: number;
  isOffline: boolean;
}

/** The position on this device, or else the one that the receiver reports for the TV. */
function getWatchedPercent(recording: Recording, position: SavedPosition | undefined): number {
  if (!position?.durationMs) return recording.watchedPercent ?? 0;
  return Math.min(100, Math.round((position.positionMs / position.durationMs) * 100));
}

export function RecordingCard({
  receiverId,
  recording,
  nowMs,
  isOffline,
}: RecordingCardProps): ReactElement {
  const recordingKey = getRecordingKey(receiverId, recording.filePath);
  const isLargeText = useIsLargeText();
  const isPlaying = useNowPlaying(({ item }) => item !== null && getItemKey(item) === recordingKey);
  const download = useDownload(recordingKey);
  const watchedPercent = getWatchedPercent(recording, useSavedPositions().get(recordingKey));
  const playRecording = usePlayRecording(receiverId, recording);
  // The list can recycle this card for another recording while the menu is open.
  const [menuRecording, setMenuRecording] = useState<Recording | null>(null);

  const isDimmed = isOffline && download?.state !== 'done';
  const channelAndDuration = describeChannelAndDuration(recording);
  const dayAndSize = describeDayAndSize(recording, nowMs);
  const labelParts = [
    recording.title,
    channelAndDuration,
    dayAndSize,
    isPlaying && describeChannelStatus('playing'),
    download && getDownloadLabel(download),
    watchedPercent > 0 && translate('recordings.watched', { percent: watchedPercent }),
  ];

  return (
    <>
      <MediaCard
        label={labelParts.filter(Boolean).join(', ')}
        isHighlighted={isPlaying}
        onPress={() => playRecording()}
        onLongPress={() => setMenuRecording(recording)}
        leading={
          <ChannelNameLogo
            receiverId={receiverId}
            name={getLogoName(recording)}
            isDimmed={isDimmed}
          />
        }
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            label={translate('recordings.options', { title: recording.title })}
            variant="plain"
            color="textSecondary"
            onPress={() => setMenuRecording(recording)}
          />
        }
        footer={watchedPercent > 0 && !isDimmed && <ProgressBar progress={watchedPercent / 100} />}
      >
        <AppText
          variant="headingSmall"
          color={isDimmed ? 'textTertiary' : 'textPrimary'}
          numberOfLines={isLargeText ? 4 : 2}
        >
          {recording.title}
        </AppText>
        {channelAndDuration !== '' && (
          <AppText
            variant="detailText"
            color={isDimmed ? 'textTertiary' : 'textSecondary'}
            numberOfLines={isLargeText ? 3 : 2}
          >
            {channelAndDuration}
          </AppText>
        )}
        <View style={styles.lastLine}>
          <AppText variant="captionText" color="textTertiary">
            {dayAndSize}
          </AppText>
          {isPlaying && <ChannelStatusLabel status="playing" timeLeft={null} />}
          {download && <DownloadMark download={download} />}
        </View>
      </MediaCard>
      {menuRecording && (
        <RecordingMenu
          receiverId={receiverId}
          recording={menuRecording}
          onClose={() => setMenuRecording(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lastLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: 3,
  },
});
