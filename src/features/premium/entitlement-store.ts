import type { Database } from '@/database/database';
import type { DiagnosticsLog } from '@/features/diagnostics/diagnostics-log';
import { BillingError, type Billing, type Entitlement } from '@/services/billing';
import { createEmitter, type Unsubscribe } from '@/services/subscription';

import { applyBillingTimeout } from './billing-timeout';
import { readCachedEntitlement, writeCachedEntitlement } from './entitlement-table';

// Short, because a tap on Download waits for this request.
const ENTITLEMENT_TIMEOUT_MS = 3000;

export type TransactionKind = 'purchase' | 'restore';

export type TransactionOutcome =
  | 'granted'
  | 'cancelled'
  | 'notFound'
  | 'pending'
  | 'purchaseFailed'
  | 'restoreFailed'
  | 'timeout'
  | 'unavailable';

/** No method rejects. */
export interface EntitlementStore {
  /** Undefined until the first refresh or transaction has finished. */
  getEntitlement(): Entitlement | undefined;
  subscribe(listener: () => void): Unsubscribe;
  /** Asks the store, and falls back to the last known entitlement. */
  refresh(): Promise<void>;
  /** Has no timeout: the store shows its own dialog and waits for the user. */
  runTransaction(kind: TransactionKind): Promise<TransactionOutcome>;
}

export function createEntitlementStore(
  billing: Billing,
  database: Database,
  log: DiagnosticsLog,
): EntitlementStore {
  const emitter = createEmitter();
  let entitlement: Entitlement | undefined;
  let transactionCount = 0;

  async function applyEntitlement(next: Entitlement): Promise<void> {
    entitlement = next;
    emitter.emit();
    if (next.source === 'store') await writeCachedEntitlement(database, next);
  }

  async function fetchEntitlement(): Promise<Entitlement> {
    try {
      return await applyBillingTimeout(billing.getEntitlement(), ENTITLEMENT_TIMEOUT_MS);
    } catch (error) {
      // A build without a store fails on every foreground transition, which would fill the log.
      if (getStoreFailure(error) !== 'unavailable') {
        void log.write('billing', 'getEntitlement failed', error);
      }
      return entitlement ? { ...entitlement, source: 'cache' } : readCachedEntitlement(database);
    }
  }

  function logCacheFailure(error: unknown): void {
    void log.write('billing', 'Entitlement cache access failed', error);
  }

  return {
    getEntitlement: () => entitlement,
    subscribe: emitter.subscribe,
    async refresh() {
      const initialTransactionCount = transactionCount;
      try {
        const fetched = await fetchEntitlement();
        // A response that was requested before a purchase finished must not revoke it.
        if (transactionCount === initialTransactionCount) await applyEntitlement(fetched);
      } catch (error) {
        logCacheFailure(error);
      }
    },
    async runTransaction(kind) {
      try {
        const result = await billing[kind]();
        transactionCount += 1;
        await applyEntitlement(result).catch(logCacheFailure);
        if (result.premium) return 'granted';
        return kind === 'restore' ? 'notFound' : 'pending';
      } catch (error) {
        void log.write('billing', `${kind} failed`, error);
        return getStoreFailure(error) ?? `${kind}Failed`;
      }
    },
  };
}

/** The kind of a BillingError that is more specific than `failed`. */
export function getStoreFailure(
  error: unknown,
): 'cancelled' | 'timeout' | 'unavailable' | undefined {
  return error instanceof BillingError && error.kind !== 'failed' ? error.kind : undefined;
}
