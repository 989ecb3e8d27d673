import type { ReactElement } from 'react';

import { ActionButton } from '@/components/action-button';
import { IconButton } from '@/components/icon-button';
import { useIsLargeText } from '@/components/use-is-large-text';
import { usePlayerActions } from '@/features/now-playing/use-player-actions';
import { translate } from '@/locales/translate';

/** With large text the label does not fit beside the title, so only the icon is shown. */
export function LocalFilesButton(): ReactElement {
  const { pickLocalFile } = usePlayerActions();
  const isLargeText = useIsLargeText();
  const buttonProps = {
    icon: 'folder-open-outline',
    label: translate('downloads.localFiles'),
    onPress: () => void pickLocalFile(),
  } as const;

  if (isLargeText) return <IconButton {...buttonProps} />;
  return <ActionButton {...buttonProps} variant="outlined" isCompact />;
}
