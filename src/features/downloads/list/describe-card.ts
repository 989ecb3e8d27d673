import { formatDuration } from '@/locales/format-duration';
import { joinDetails } from '@/locales/join-details';
import { translate } from '@/locales/translate';

import { describeAmount, getDownloadLabel } from '../describe-download';
import { getWaitReason, type Download } from '../download';

/** "Terra Wild HD · 52 min" */
export function describeRecording({ recording }: Download): string {
  const { channelName, durationSec } = recording;
  return joinDetails(channelName, durationSec === null ? null : formatDuration(durationSec));
}

/** The state as text that changes only with the state, so without the live progress. */
export function describeState(download: Download, hasReceiver: boolean): string {
  const { state, failure, receivedBytes } = download;
  const waitReason = getWaitReason(download);
  if (failure) return failure.title;
  if (state === 'downloading') return getDownloadLabel(download);
  if (waitReason) return translate(`downloads.waitReasons.${waitReason}`);
  if (state !== 'done') {
    return joinDetails(getDownloadLabel(download), describeAmount(download, receivedBytes));
  }
  const removalNote = hasReceiver ? null : translate('downloads.receiverRemoved');
  return joinDetails(describeAmount(download, 0), removalNote);
}
