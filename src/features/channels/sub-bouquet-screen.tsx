import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import { Screen } from '@/components/screen';
import { StackHeader } from '@/components/stack-header';
import { usePlayerActions } from '@/features/now-playing/use-player-actions';
import { useActiveReceiverId } from '@/features/receivers/use-receivers';

import { ChannelList } from './channel-list';
import { bouquetKindSchema } from './list-schemas';
import { openSubBouquet } from './open-sub-bouquet';

const parametersSchema = z.object({
  reference: z.string(),
  name: z.string(),
  kind: bouquetKindSchema,
});

export function SubBouquetScreen(): ReactElement {
  const { data: parameters } = parametersSchema.safeParse(useLocalSearchParams());
  const receiverId = useActiveReceiverId();
  const { playChannel } = usePlayerActions();
  const insets = useSafeAreaInsets();
  if (!parameters || receiverId === null) return <Redirect href="/" />;

  return (
    <Screen>
      <StackHeader title={parameters.name} />
      <ChannelList
        receiverId={receiverId}
        bouquet={{ ...parameters, position: 0, numberOffset: 0 }}
        onChannelPress={(entry) => playChannel({ receiverId, ...entry })}
        onSubBouquetPress={openSubBouquet}
        bottomPadding={insets.bottom}
      />
    </Screen>
  );
}
