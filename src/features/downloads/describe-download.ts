import { formatDuration } from '@/locales/format-duration';
import { formatSize } from '@/locales/format-size';
import { joinDetails } from '@/locales/join-details';
import { translate } from '@/locales/translate';

import { getWaitReason, type Download } from './download';
import type { TransferProgress } from './queue/progress-tracker';

/** 0 to 1; 0 while the size is unknown. */
export function getFraction({ totalBytes }: Download, receivedBytes: number): number {
  return totalBytes ? Math.min(1, receivedBytes / totalBytes) : 0;
}

export function formatPercent(download: Download, receivedBytes: number): string {
  const percent = Math.floor(getFraction(download, receivedBytes) * 100);
  return translate('downloads.percent', { percent });
}

/** A pause that ends by itself is shown as waiting. */
export function getDisplayedState(download: Download): Download['state'] {
  return getWaitReason(download) ? 'queued' : download.state;
}

/** The state in a word or two. */
export function getDownloadLabel(download: Download): string {
  return translate(`downloads.states.${getDisplayedState(download)}`);
}

/** "1.2 of 3.4 GB", only the size before the first byte, or null while the size is unknown. */
export function describeAmount({ totalBytes }: Download, receivedBytes: number): string | null {
  if (totalBytes === null) return null;
  const total = formatSize(totalBytes);
  if (receivedBytes === 0) return total;
  const unitSuffix = total.slice(total.search(/\s\S+$/));
  const received = formatSize(receivedBytes).replace(unitSuffix, '');
  return translate('downloads.amount', { received, total });
}

/** "1.2 of 3.4 GB · 35%" */
export function describeProgress(download: Download, receivedBytes: number): string {
  return joinDetails(
    describeAmount(download, receivedBytes),
    formatPercent(download, receivedBytes),
  );
}

/** "11 MB/s · 3 min left" */
export function describeSpeed(
  { totalBytes }: Download,
  { receivedBytes, bytesPerSecond }: TransferProgress,
): string {
  if (bytesPerSecond === null || totalBytes === null) return translate('downloads.starting');
  if (receivedBytes >= totalBytes) return translate('downloads.verifying');
  if (bytesPerSecond === 0) return translate('downloads.stalled');
  const remainingSec = Math.ceil((totalBytes - receivedBytes) / bytesPerSecond);
  return joinDetails(
    translate('downloads.speed', { size: formatSize(bytesPerSecond) }),
    translate('downloads.timeLeft', { duration: formatDuration(remainingSec) }),
  );
}

/** The confirmation after the user has asked for a download. */
export function describeQueuedDownload(download: Download | null): string {
  if (download?.state === 'done') return translate('downloads.alreadyDownloaded');
  return translate(
    download?.pauseReason === 'noWifi' ? 'downloads.startsOnWifi' : 'downloads.added',
  );
}
