import type { ReactNode } from 'react';

import type { IconName } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { getItemKey } from '@/features/now-playing/player-item';
import { useNowPlaying } from '@/features/now-playing/use-now-playing';
import { useReceiver } from '@/features/receivers/use-receivers';
import { translate } from '@/locales/translate';

import { usePlayerContent } from '../content/player-content';
import { usePlayerSheet } from '../sheets/player-sheet-context';

interface HeaderButtonProps {
  variant: 'scrim' | 'translucent' | 'plain';
}

/** Back in the Player; in the tablet pane, which has no screen to return to, it stops playback. */
export function LeaveButton({
  variant,
  icon = 'chevron-down',
}: HeaderButtonProps & { icon?: IconName }): ReactNode {
  const { store } = useNowPlayingRuntime();
  const isExpanded = useNowPlaying((state) => state.isExpanded);

  return isExpanded ? (
    <IconButton
      icon={icon}
      iconSize={24}
      label={translate('common.back')}
      variant={variant}
      onPress={store.collapse}
    />
  ) : (
    <IconButton
      icon="close"
      label={translate('player.controls.stop')}
      variant={variant}
      onPress={store.stop}
    />
  );
}

/** Returns to the channel that played before this one. */
export function LastChannelButton({ variant }: HeaderButtonProps): ReactNode {
  const { store } = useNowPlayingRuntime();
  const { live } = usePlayerContent();
  const lastItem = useNowPlaying((state) => state.previousChannel);
  const hasReceiver = useReceiver(lastItem?.receiverId ?? null) !== null;
  if (!live || !lastItem || !hasReceiver || getItemKey(lastItem) === getItemKey(live.item))
    return null;

  return (
    <IconButton
      icon="arrow-undo-outline"
      label={translate('player.controls.lastWatched', { name: lastItem.channel.name })}
      variant={variant}
      onPress={() => store.play(lastItem)}
    />
  );
}

export function MoreButton({ variant }: HeaderButtonProps): ReactNode {
  const { openSheet } = usePlayerSheet();

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={translate('player.controls.more')}
      variant={variant}
      onPress={() => openSheet({ name: 'more' })}
    />
  );
}
