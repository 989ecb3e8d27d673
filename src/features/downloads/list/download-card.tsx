import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { MediaCard } from '@/components/media-card';
import { ProgressBar } from '@/components/progress-bar';
import { ChannelNameLogo } from '@/features/channels/channel-logo';
import { getLogoName } from '@/features/channels/get-logo-name';
import { useSavedPositions } from '@/features/now-playing/saved-positions';
import { useReceiver } from '@/features/receivers/use-receivers';
import { translate } from '@/locales/translate';
import { isResumable } from '@/playback/resume-position';

import { getDownloadLabel } from '../describe-download';
import type { Download } from '../download';
import { describeRecording, describeState } from './describe-card';
import { ACTION_ICONS, getTrailingAction, type DownloadAction } from './download-actions';
import { DownloadDetails } from './download-details';

interface DownloadCardProps {
  download: Download;
  onAction(action: DownloadAction, download: Download): void;
}

export function DownloadCard({ download, onAction }: DownloadCardProps): ReactElement {
  const { receiverId, recording, recordingKey } = download;
  const hasReceiver = useReceiver(receiverId) !== null;
  const position = useSavedPositions().get(recordingKey);
  const isDone = download.state === 'done';
  const action = getTrailingAction(download, hasReceiver);
  const stateText = describeState(download, hasReceiver);
  const finishedDetails = isDone ? [describeRecording(download), getDownloadLabel(download)] : [];

  return (
    <MediaCard
      label={[recording.title, ...finishedDetails, stateText].filter(Boolean).join(', ')}
      leading={
        <ChannelNameLogo
          receiverId={hasReceiver ? receiverId : null}
          name={getLogoName(recording)}
        />
      }
      onPress={() => onAction(isDone ? 'play' : 'menu', download)}
      onLongPress={() => onAction('menu', download)}
      trailing={
        <IconButton
          icon={ACTION_ICONS[action]}
          label={translate('downloads.actionLabel', {
            action: translate(`downloads.actions.${action}`),
            title: recording.title,
          })}
          variant={isDone ? 'plain' : 'raised'}
          color={isDone ? 'textSecondary' : 'textPrimary'}
          size={36}
          onPress={() => onAction(action, download)}
        />
      }
      footer={
        isDone &&
        position &&
        isResumable(position) && (
          <ProgressBar progress={position.positionMs / position.durationMs} />
        )
      }
    >
      <View style={styles.lines}>
        <AppText variant="headingSmall" numberOfLines={2}>
          {recording.title}
        </AppText>
        <DownloadDetails download={download} stateText={stateText} />
      </View>
    </MediaCard>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
});
