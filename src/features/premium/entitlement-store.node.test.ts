import { BillingError } from '@/services/billing';

import { createFakeBilling } from '../../../dev/fakes/fake-billing';
import { createFakeSecretStorage } from '../../../dev/fakes/fake-secret-storage';
import { openMigratedDatabase } from '../../../tests/support/migrated-database';
import { createEntitlementStore } from './entitlement-store';

const log = { write: async () => undefined };
let billing;
let database;

function createStore(billingOverrides = {}) {
  return createEntitlementStore({ ...billing, ...billingOverrides }, database, log);
}

beforeEach(async () => {
  billing = createFakeBilling(createFakeSecretStorage(), 0);
  database = await openMigratedDatabase();
});

afterEach(async () => {
  jest.useRealTimers();
  await database.close();
});

describe('refresh', () => {
  it('takes the entitlement from the store', async () => {
    await billing.setPurchased(true);
    const store = createStore();

    await store.refresh();

    expect(store.getEntitlement()).toMatchObject({ premium: true, source: 'store' });
  });

  it('falls back to the cached entitlement and its date after a restart', async () => {
    const purchase = async () => ({ premium: true, checkedAt: 1_799_000_000_000, source: 'store' });
    await createStore({ purchase }).runTransaction('purchase');
    await billing.setMode('timeout');
    const restartedStore = createStore();

    await restartedStore.refresh();

    expect(restartedStore.getEntitlement()).toEqual({
      premium: true,
      checkedAt: 1_799_000_000_000,
      source: 'cache',
    });
  });

  it('grants nothing without a store and a cache', async () => {
    const store = createStore({
      getEntitlement: () => Promise.reject(new BillingError('unavailable')),
    });

    await store.refresh();

    expect(store.getEntitlement()).toEqual({ premium: false, checkedAt: 0, source: 'cache' });
  });

  it('falls back to the cache when the store never answers', async () => {
    jest.useFakeTimers();
    const store = createStore({ getEntitlement: () => new Promise(() => undefined) });
    await store.runTransaction('purchase');

    await Promise.all([store.refresh(), jest.advanceTimersByTimeAsync(3000)]);

    expect(store.getEntitlement()).toMatchObject({ premium: true, source: 'cache' });
  });

  it('keeps a purchase whose cache write failed while the store is unreachable', async () => {
    await database.exec('PRAGMA query_only = ON');
    const store = createStore();
    await store.runTransaction('purchase');
    await billing.setMode('timeout');

    await store.refresh();

    expect(store.getEntitlement()).toMatchObject({ premium: true, source: 'cache' });
  });

  it('caches a lapse', async () => {
    const store = createStore();
    await store.runTransaction('purchase');
    await billing.setPurchased(false);
    await store.refresh();
    await billing.setMode('timeout');

    await store.refresh();

    expect(store.getEntitlement()).toMatchObject({ premium: false, source: 'cache' });
  });

  it('ignores a response that was requested before a purchase finished', async () => {
    let resolveRequest;
    const store = createStore({
      getEntitlement: () => new Promise((resolve) => (resolveRequest = resolve)),
    });
    const refresh = store.refresh();
    await store.runTransaction('purchase');

    resolveRequest({ premium: false, checkedAt: Date.now(), source: 'store' });
    await refresh;

    expect(store.getEntitlement().premium).toBe(true);
  });
});

describe('runTransaction', () => {
  it.each([
    ['purchase', 'succeed', 'granted'],
    ['purchase', 'cancel', 'cancelled'],
    ['purchase', 'fail', 'purchaseFailed'],
    ['purchase', 'timeout', 'timeout'],
    ['restore', 'succeed', 'notFound'],
    ['restore', 'fail', 'restoreFailed'],
  ])('ends a %s in store mode %s as %s', async (kind, mode, expected) => {
    await billing.setMode(mode);

    expect(await createStore().runTransaction(kind)).toBe(expected);
  });

  it('reports a purchase that awaits approval as pending', async () => {
    const store = createStore({ purchase: billing.getEntitlement });

    expect(await store.runTransaction('purchase')).toBe('pending');
  });

  it('grants a purchase whose cache write fails', async () => {
    await database.exec('DROP TABLE entitlement');

    expect(await createStore().runTransaction('purchase')).toBe('granted');
  });
});
