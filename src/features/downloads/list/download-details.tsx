import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { ProgressBar } from '@/components/progress-bar';
import { spacing } from '@/theme/metrics';

import { describeAmount, describeProgress, describeSpeed, getFraction } from '../describe-download';
import { getWaitReason, type Download } from '../download';
import { StatusLine } from '../status-line';
import { useDownloadProgress } from '../use-downloads';
import { describeRecording } from './describe-card';

interface DownloadDetailsProps {
  download: Download;
  stateText: string;
}

function TransferDetails({ download }: { download: Download }): ReactElement {
  const progress = useDownloadProgress(download);
  return (
    <>
      <AppText variant="detailText" color="textSecondary">
        {describeProgress(download, progress.receivedBytes)}
      </AppText>
      <ProgressBar progress={getFraction(download, progress.receivedBytes)} style={styles.bar} />
      <AppText variant="captionText" color="textTertiary">
        {describeSpeed(download, progress)}
      </AppText>
    </>
  );
}

/** The lines of a download's card below the title. */
export function DownloadDetails({ download, stateText }: DownloadDetailsProps): ReactElement {
  switch (download.state) {
    case 'downloading':
      return <TransferDetails download={download} />;
    case 'failed':
      return <StatusLine icon="alert-circle" color="errorText" text={stateText} />;
    case 'done':
      return (
        <>
          <AppText variant="detailText" color="textSecondary" numberOfLines={1}>
            {describeRecording(download)}
          </AppText>
          <StatusLine
            icon="checkmark-circle"
            color="successText"
            textColor="textTertiary"
            text={stateText}
          />
        </>
      );
    default:
      return (
        <>
          <AppText variant="detailText" color="textSecondary">
            {stateText}
          </AppText>
          {download.receivedBytes > 0 && (
            <ProgressBar
              progress={getFraction(download, download.receivedBytes)}
              color="textTertiary"
              style={styles.bar}
            />
          )}
          {getWaitReason(download) && (
            <AppText variant="captionText" color="textTertiary">
              {describeAmount(download, download.receivedBytes)}
            </AppText>
          )}
        </>
      );
  }
}

const styles = StyleSheet.create({
  bar: { marginTop: spacing.xs, marginBottom: 1 },
});
