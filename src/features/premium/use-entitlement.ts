import { useSyncExternalStore } from 'react';

import type { Entitlement } from '@/services/billing';

import { usePremiumContext } from './premium-context';

/** Undefined until the store has answered or timed out. */
export function useEntitlement(): Entitlement | undefined {
  const { store } = usePremiumContext();
  return useSyncExternalStore(store.subscribe, store.getEntitlement);
}
