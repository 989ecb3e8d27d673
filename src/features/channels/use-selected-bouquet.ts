import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { SqlExecutor } from '@/database/database';
import { useDatabase } from '@/database/database-context';
import type { Bouquet, BouquetKind } from '@/enigma2/types';
import { useDiagnosticsLog } from '@/features/diagnostics/use-diagnostics-log';
import { getReceiverQueryKey } from '@/features/receivers/receiver-query-keys';

interface BouquetSelection {
  /** Null while the selection is read, and when there are no bouquets. */
  bouquet: Bouquet | null;
  selectBouquet: (reference: string) => void;
}

async function readSelectedRef(
  database: SqlExecutor,
  receiverId: string,
  kind: BouquetKind,
): Promise<string | null> {
  const [row] = await database.all<{ reference: string }>(
    'SELECT bouquet_ref AS reference FROM selected_bouquets WHERE receiver_id = ? AND bouquet_kind = ?',
    [receiverId, kind],
  );
  return row?.reference ?? null;
}

/** The remembered bouquet, or the first when it is no longer in `bouquets`. */
export function useSelectedBouquet(
  receiverId: string,
  kind: BouquetKind,
  bouquets: Bouquet[],
): BouquetSelection {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const log = useDiagnosticsLog();
  const queryKey = getReceiverQueryKey(receiverId, 'selectedBouquet', kind);
  const { data: selectedRef, isPending } = useQuery({
    queryKey,
    queryFn: () => readSelectedRef(database, receiverId, kind),
    staleTime: Infinity,
  });

  function selectBouquet(reference: string): void {
    queryClient.setQueryData(queryKey, reference);
    database
      .run(
        'INSERT OR REPLACE INTO selected_bouquets (receiver_id, bouquet_kind, bouquet_ref) VALUES (?, ?, ?)',
        [receiverId, kind, reference],
      )
      .catch((error: unknown) => log.write('app', 'Storing the selected bouquet failed', error));
  }

  const bouquet = bouquets.find(({ reference }) => reference === selectedRef) ?? bouquets[0];
  return { bouquet: isPending ? null : (bouquet ?? null), selectBouquet };
}
