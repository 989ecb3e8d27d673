import type { ReactElement } from 'react';

import type { IconName } from '@/components/icon';
import type { ColorToken } from '@/theme/colors';

import { formatPercent, getDisplayedState, getDownloadLabel } from './describe-download';
import type { Download } from './download';
import { StatusLine } from './status-line';
import { useDownloadProgress } from './use-downloads';

const APPEARANCES: Record<Download['state'], { icon: IconName; color: ColorToken }> = {
  queued: { icon: 'time', color: 'textSecondary' },
  downloading: { icon: 'arrow-down-circle', color: 'actionFill' },
  paused: { icon: 'pause-circle', color: 'textSecondary' },
  done: { icon: 'checkmark-circle', color: 'successText' },
  failed: { icon: 'alert-circle', color: 'errorText' },
};

/** The state of a download as a caption on its recording's card. */
export function DownloadMark({ download }: { download: Download }): ReactElement {
  const { receivedBytes } = useDownloadProgress(download);
  const text =
    download.state === 'downloading'
      ? formatPercent(download, receivedBytes)
      : getDownloadLabel(download);
  return <StatusLine {...APPEARANCES[getDisplayedState(download)]} text={text} />;
}
