import { formatDuration } from '@/locales/format-duration';
import { translate } from '@/locales/translate';

import { describeAmount, getDownloadLabel, joinDetails } from '../describe-download';
import type { Download } from '../download';

/** "Terra Wild HD · 52 min" */
export function describeRecording({ recording }: Download): string {
  const { channelName, durationSec } = recording;
  return joinDetails([channelName, durationSec !== null && formatDuration(durationSec)]);
}

/** The state as text that changes only with the state, so without the live progress. */
export function describeState(download: Download, hasReceiver: boolean): string {
  const { state, pauseReason, failure, receivedBytes } = download;
  if (failure) return failure.title;
  if (state === 'downloading') return getDownloadLabel(download);
  const removalNote = !hasReceiver && translate('downloads.receiverRemoved');
  if (state === 'done') return joinDetails([describeAmount(download, 0), removalNote]);
  return joinDetails([
    pauseReason ? translate(`downloads.pauseReasons.${pauseReason}`) : getDownloadLabel(download),
    describeAmount(download, receivedBytes),
    removalNote,
  ]);
}
