import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDatabase } from '@/database/database-context';
import type { BouquetKind } from '@/enigma2/types';
import { useDiagnosticsLog } from '@/features/diagnostics/use-diagnostics-log';
import { getReceiverQueryKey } from '@/features/receivers/receiver-query-keys';

import type { BouquetChannel } from './bouquet-channel';
import { addRecentChannel, readRecentChannels } from './recent-channel-table';

const RECENT_CHANNELS_KEY = 'recentChannels';

export function useRecentlyWatched(receiverId: string, kind: BouquetKind): BouquetChannel[] {
  const database = useDatabase();
  const { data } = useQuery({
    queryKey: getReceiverQueryKey(receiverId, RECENT_CHANNELS_KEY, kind),
    queryFn: () => readRecentChannels(database, receiverId, kind),
    staleTime: Infinity,
  });
  return data ?? [];
}

export function useRecordRecentlyWatched(): (receiverId: string, entry: BouquetChannel) => void {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const log = useDiagnosticsLog();

  return (receiverId, entry) => {
    const queryKey = getReceiverQueryKey(receiverId, RECENT_CHANNELS_KEY);
    addRecentChannel(database, receiverId, entry)
      .then(() => queryClient.invalidateQueries({ queryKey }))
      .catch((error: unknown) => log.write('app', 'Storing a recent channel failed', error));
  };
}
