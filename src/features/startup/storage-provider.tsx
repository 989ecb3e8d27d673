import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { DatabaseContext } from '@/database/database-context';
import { DiagnosticsLogContext } from '@/features/diagnostics/use-diagnostics-log';
import { PreferenceStoreContext } from '@/features/preferences/use-preference';
import { useServices } from '@/services/services-context';

import { openStorage } from './open-storage';
import { StorageErrorScreen } from './storage-error-screen';

/** Renders `children` once the database is open and migrated. */
export function StorageProvider({ children }: { children: ReactNode }): ReactNode {
  const { openDatabase } = useServices();
  const {
    data: storage,
    error,
    refetch,
  } = useQuery({
    queryKey: ['storage'],
    queryFn: () => openStorage(openDatabase),
    staleTime: 'static',
    structuralSharing: false,
  });

  if (error) return <StorageErrorScreen error={error} onRetry={refetch} />;
  if (!storage) return null;
  return (
    <DatabaseContext value={storage.database}>
      <PreferenceStoreContext value={storage.preferences}>
        <DiagnosticsLogContext value={storage.log}>{children}</DiagnosticsLogContext>
      </PreferenceStoreContext>
    </DatabaseContext>
  );
}
