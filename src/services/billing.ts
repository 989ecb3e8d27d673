export interface Product {
  id: string;
  /** Formatted by the store, with its currency. */
  displayPrice: string;
}

export interface Entitlement {
  premium: boolean;
  /** Milliseconds since the Unix epoch. */
  checkedAt: number;
  source: 'store' | 'cache';
}

/** `unavailable`: this build has no store. `timeout`: the store did not answer. */
export type BillingErrorKind = 'unavailable' | 'cancelled' | 'failed' | 'timeout';

export class BillingError extends Error {
  readonly kind: BillingErrorKind;

  constructor(kind: BillingErrorKind) {
    super(`Billing request ended with kind=${kind}`);
    this.name = 'BillingError';
    this.kind = kind;
  }
}

/** Every method rejects with a `BillingError`. The caller caches the last entitlement. */
export interface Billing {
  getProduct(): Promise<Product>;
  purchase(): Promise<Entitlement>;
  /** Resolves with `premium: false` when the store account owns nothing. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
