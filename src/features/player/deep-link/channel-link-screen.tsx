import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused, useRoute } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { ALL_EDGES, Screen } from '@/components/screen';
import { StackHeader } from '@/components/stack-header';
import { useDatabase } from '@/database/database-context';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { useReceivers } from '@/features/receivers/use-receivers';
import { translate } from '@/locales/translate';

import { LinkProblemPanel } from './link-problem-panel';
import { channelLinkSchema, resolveChannelLink } from './resolve-channel-link';
import { useDiscardPrompt } from './use-discard-prompt';

/** `play?ref=&receiver=`: hands over to the Player, or explains why it cannot. */
export function ChannelLinkScreen(): ReactNode {
  // `useLocalSearchParams` would decode the already decoded reference again.
  const link = channelLinkSchema.parse(useRoute().params ?? {});
  const { store } = useNowPlayingRuntime();
  const database = useDatabase();
  const receivers = useReceivers();
  const isFocused = useIsFocused();
  const hasUnsavedChanges = useDiscardPrompt();
  const { data: resolution, isError } = useQuery({
    queryKey: [
      'channelLink',
      link,
      receivers.map(({ id, name, isActive }) => [id, name, isActive]),
    ],
    queryFn: () => resolveChannelLink(database, receivers, link),
    gcTime: 0,
  });
  const item = resolution && 'item' in resolution ? resolution.item : null;
  const problem = resolution && 'problem' in resolution ? resolution.problem : null;

  useEffect(() => {
    if (!item || !isFocused || hasUnsavedChanges) return;
    store.play(item);
    store.expand();
    // On iOS an open modal would cover the overlay.
    router.dismissAll();
    router.push('/player');
  }, [item, isFocused, hasUnsavedChanges, store]);

  return (
    <Screen edges={ALL_EDGES}>
      {(problem ?? isError) && (
        <>
          <StackHeader title={translate('player.deepLink.title')} />
          <LinkProblemPanel problem={problem ?? 'invalid'} receiverName={link.receiver} />
        </>
      )}
    </Screen>
  );
}
