import type { IconName } from '@/components/icon';

import { getWaitReason, type Download } from '../download';

export type DownloadAction = 'play' | 'pause' | 'resume' | 'retry' | 'cancel' | 'delete' | 'menu';

export const ACTION_ICONS: Record<DownloadAction, IconName> = {
  play: 'play',
  pause: 'pause',
  resume: 'arrow-down',
  retry: 'refresh',
  cancel: 'close',
  delete: 'trash-outline',
  menu: 'ellipsis-horizontal',
};

/** The action of the card's trailing button. */
export function getTrailingAction(download: Download, hasReceiver: boolean): DownloadAction {
  switch (download.state) {
    case 'queued':
      return 'cancel';
    case 'downloading':
      return 'pause';
    case 'paused':
      return getWaitReason(download) ? 'pause' : 'resume';
    case 'failed':
      return hasReceiver ? 'retry' : 'delete';
    case 'done':
      return 'menu';
  }
}

export function listMenuActions(download: Download, hasReceiver: boolean): DownloadAction[] {
  if (download.state === 'done') return ['play', 'delete'];
  if (download.state === 'queued') return ['pause', 'delete'];
  const action = getTrailingAction(download, hasReceiver);
  return action === 'delete' ? ['delete'] : [action, 'delete'];
}
