import type { Bouquet, BouquetKind } from '@/enigma2/types';
import {
  useCachedReceiverQuery,
  type ReceiverQueryResult,
} from '@/features/receivers/use-cached-receiver-query';

import { buildBouquetsQuery } from './channel-queries';

export function useBouquets(
  receiverId: string | null,
  kind: BouquetKind,
): ReceiverQueryResult<Bouquet[]> {
  return useCachedReceiverQuery(buildBouquetsQuery(kind), receiverId);
}
