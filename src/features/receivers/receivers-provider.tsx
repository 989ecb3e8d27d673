import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useDatabase } from '@/database/database-context';
import { useDiagnosticsLog } from '@/features/diagnostics/use-diagnostics-log';
import { useServices } from '@/services/services-context';

import { ReceiverMonitor } from './receiver-monitor';
import { loadReceiverManager } from './receiver-manager';
import { ReceiverManagerContext } from './use-receivers';

/** Renders `children` once the stored receivers are loaded. */
export function ReceiversProvider({ children }: { children: ReactNode }): ReactNode {
  const database = useDatabase();
  const log = useDiagnosticsLog();
  const queryClient = useQueryClient();
  const { secretStorage } = useServices();
  const { data: manager } = useQuery({
    queryKey: ['receiver-manager'],
    queryFn: () => loadReceiverManager({ database, secretStorage, queryClient, log }),
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
    throwOnError: true,
  });

  if (!manager) return null;
  return (
    <ReceiverManagerContext value={manager}>
      {/* First, so that a network change expires the verification before others react to it. */}
      <ReceiverMonitor />
      {children}
    </ReceiverManagerContext>
  );
}
