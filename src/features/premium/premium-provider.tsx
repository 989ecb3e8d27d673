import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { useDatabase } from '@/database/database-context';
import { useDiagnosticsLog } from '@/features/diagnostics/use-diagnostics-log';
import { useServices } from '@/services/services-context';

import { createEntitlementStore } from './entitlement-store';
import { PremiumContext, type PaywallRequest } from './premium-context';

export function PremiumProvider({ children }: PropsWithChildren): ReactElement {
  const { billing } = useServices();
  const database = useDatabase();
  const log = useDiagnosticsLog();
  const [store] = useState(() => createEntitlementStore(billing, database, log));
  const [pendingRequest, setPendingRequest] = useState<PaywallRequest>();

  // A purchase can be approved or refunded while the app is in the background.
  useEffect(() => {
    void store.refresh();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void store.refresh();
    });
    return () => subscription.remove();
  }, [store]);

  return (
    <PremiumContext value={{ store, pendingRequest, setPendingRequest }}>{children}</PremiumContext>
  );
}
