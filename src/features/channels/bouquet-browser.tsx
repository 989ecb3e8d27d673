import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/icon-button';
import type { Bouquet, BouquetKind } from '@/enigma2/types';
import { useMiniPlayerInset } from '@/features/now-playing/use-now-playing';
import { usePlayerActions } from '@/features/now-playing/use-player-actions';
import { ReceiverTabHeader } from '@/features/receivers/receiver-tab-header';
import type { ReceiverQueryResult } from '@/features/receivers/use-cached-receiver-query';
import { translate } from '@/locales/translate';

import type { BouquetChannel } from './bouquet-channel';
import { BouquetPicker } from './bouquet-picker';
import { BouquetsPlaceholder } from './bouquets-placeholder';
import { ChannelList } from './channel-list';
import { openSubBouquet } from './open-sub-bouquet';
import { RecentChannels } from './recent-channels';
import { useSelectedBouquet } from './use-selected-bouquet';

interface BouquetBrowserProps {
  receiverId: string;
  kind: BouquetKind;
  result: ReceiverQueryResult<Bouquet[]>;
}

export function BouquetBrowser({ receiverId, kind, result }: BouquetBrowserProps): ReactElement {
  const bouquets = result.status === 'ready' ? result.data : [];
  const { bouquet, selectBouquet } = useSelectedBouquet(receiverId, kind, bouquets);
  const { playChannel } = usePlayerActions();
  const miniPlayerInset = useMiniPlayerInset();
  const handleChannelPress = (entry: BouquetChannel): void => playChannel({ receiverId, ...entry });

  return (
    <>
      <ReceiverTabHeader title={translate(`channels.title.${kind}`)}>
        <IconButton
          icon="search-outline"
          label={translate('channels.search')}
          onPress={() => router.navigate({ pathname: '/search', params: { kind } })}
        />
        <IconButton
          icon="calendar-outline"
          label={translate('channels.guide')}
          onPress={() =>
            router.navigate({ pathname: '/guide', params: { kind, bouquet: bouquet?.reference } })
          }
        />
      </ReceiverTabHeader>
      {bouquet ? (
        <>
          <BouquetPicker bouquets={bouquets} selected={bouquet} onSelect={selectBouquet} />
          <ChannelList
            receiverId={receiverId}
            bouquet={bouquet}
            onChannelPress={handleChannelPress}
            onSubBouquetPress={openSubBouquet}
            header={
              <RecentChannels
                receiverId={receiverId}
                kind={kind}
                onChannelPress={handleChannelPress}
              />
            }
            bottomPadding={miniPlayerInset}
          />
        </>
      ) : (
        <BouquetsPlaceholder kind={kind} result={result} />
      )}
    </>
  );
}
