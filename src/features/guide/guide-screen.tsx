import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { ALL_EDGES, Screen } from '@/components/screen';
import { StackHeader } from '@/components/stack-header';
import type { Bouquet } from '@/enigma2/types';
import { BouquetsPlaceholder } from '@/features/channels/bouquets-placeholder';
import { buildNowNextQuery } from '@/features/channels/channel-queries';
import { bouquetKindSchema } from '@/features/channels/list-schemas';
import { useBouquets } from '@/features/channels/use-bouquets';
import { useChannels } from '@/features/channels/use-channels';
import { useCachedReceiverQuery } from '@/features/receivers/use-cached-receiver-query';
import { useActiveReceiverId } from '@/features/receivers/use-receivers';
import { translate } from '@/locales/translate';

import { GuideBrowser } from './guide-browser';
import { useGuideClock } from './use-guide-clock';

const parametersSchema = z.object({
  bouquet: z.string().optional().catch(undefined),
  kind: bouquetKindSchema.catch('tv'),
});

function showBouquet({ reference, kind }: Bouquet): void {
  router.setParams({ bouquet: reference, kind });
}

export function GuideScreen(): ReactElement {
  const { bouquet: requestedRef, kind } = parametersSchema.parse(useLocalSearchParams());
  const receiverId = useActiveReceiverId();
  const results = { tv: useBouquets(receiverId, 'tv'), radio: useBouquets(receiverId, 'radio') };
  const bouquets = Object.values(results).flatMap((result) =>
    result.status === 'ready' ? result.data : [],
  );
  const bouquet =
    bouquets.find(({ reference }) => reference === requestedRef) ??
    bouquets.find((candidate) => candidate.kind === kind);
  const entries = useChannels(receiverId, bouquet?.reference ?? null);
  const nowNext = useCachedReceiverQuery(bouquet ? buildNowNextQuery(bouquet.reference) : null);
  const clock = useGuideClock(nowNext);

  if (receiverId === null || !bouquet || !clock) {
    return (
      <Screen edges={ALL_EDGES}>
        <StackHeader title={translate('guide.title')} />
        <BouquetsPlaceholder kind={kind} result={results[kind]} />
      </Screen>
    );
  }
  return (
    <Screen edges={ALL_EDGES}>
      <GuideBrowser
        key={clock.timeline.startMs}
        receiverId={receiverId}
        bouquets={bouquets}
        bouquet={bouquet}
        onBouquetSelect={showBouquet}
        entries={entries}
        nowNext={nowNext.status === 'ready' ? nowNext.data : undefined}
        clock={clock}
      />
    </Screen>
  );
}
