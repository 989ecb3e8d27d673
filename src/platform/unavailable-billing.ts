import { BillingError, type Billing } from '@/services/billing';

const rejectRequest = (): Promise<never> => Promise.reject(new BillingError('unavailable'));

/** No store is connected. docs/building.md says what a store adapter must implement. */
export const unavailableBilling: Billing = {
  getProduct: rejectRequest,
  purchase: rejectRequest,
  restore: rejectRequest,
  // A rejection would keep a cached entitlement, such as one from the development build's fake store.
  getEntitlement: async () => ({ premium: false, checkedAt: Date.now(), source: 'store' }),
};
