import type { ReactElement } from 'react';

import { SkeletonCards } from '@/components/skeleton-cards';
import type { Bouquet, BouquetKind } from '@/enigma2/types';
import { ReceiverListEmpty } from '@/features/receivers/receiver-list-empty';
import { ReceiverListPlaceholder } from '@/features/receivers/receiver-list-placeholder';
import type { ReceiverQueryResult } from '@/features/receivers/use-cached-receiver-query';
import { translate } from '@/locales/translate';

import { BOUQUET_KIND_ICONS } from './bouquet-kind-icons';

interface BouquetsPlaceholderProps {
  kind: BouquetKind;
  result: ReceiverQueryResult<Bouquet[]>;
}

/** Replaces a bouquet's content while no bouquet is selected. */
export function BouquetsPlaceholder({ kind, result }: BouquetsPlaceholderProps): ReactElement {
  if (result.status !== 'ready') return <ReceiverListPlaceholder result={result} />;
  // The remembered selection is still being read.
  if (result.data.length > 0) return <SkeletonCards />;
  return (
    <ReceiverListEmpty
      icon={BOUQUET_KIND_ICONS[kind]}
      title={translate(`channels.noBouquets.${kind}`)}
      message={translate('channels.noBouquetsHint')}
      result={result}
    />
  );
}
