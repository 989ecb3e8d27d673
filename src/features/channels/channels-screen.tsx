import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import type { BouquetKind } from '@/enigma2/types';
import { PlayerPaneLayout } from '@/features/now-playing/player-pane-layout';
import { ReceiverListPlaceholder } from '@/features/receivers/receiver-list-placeholder';
import { ReceiverTabHeader } from '@/features/receivers/receiver-tab-header';
import { useActiveReceiverId } from '@/features/receivers/use-receivers';
import { translate } from '@/locales/translate';

import { BouquetBrowser } from './bouquet-browser';
import { useBouquets } from './use-bouquets';

/** The TV and Radio tabs. */
export function ChannelsScreen({ kind }: { kind: BouquetKind }): ReactElement {
  const receiverId = useActiveReceiverId();
  const result = useBouquets(receiverId, kind);
  const title = translate(`channels.title.${kind}`);

  return (
    <PlayerPaneLayout>
      <Screen>
        {receiverId === null ? (
          <>
            <ReceiverTabHeader title={title} />
            <ReceiverListPlaceholder result={{ ...result, status: 'noReceiver' }} />
          </>
        ) : (
          <BouquetBrowser key={receiverId} receiverId={receiverId} kind={kind} result={result} />
        )}
      </Screen>
    </PlayerPaneLayout>
  );
}
