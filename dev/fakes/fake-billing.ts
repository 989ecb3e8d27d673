import { z } from 'zod';

import { BillingError, type Billing, type Entitlement } from '@/services/billing';
import type { SecretStorage } from '@/services/secret-storage';

const STORAGE_KEY = 'fake-billing';
const SANDBOX_PRODUCT = { id: 'sidetuner.premium.sandbox', displayPrice: '€4.99' };

/** `cancel` and `fail` affect purchases and restores. `timeout` is a store that never answers. */
export const FAKE_BILLING_MODES = ['succeed', 'cancel', 'fail', 'timeout'] as const;

const stateSchema = z.object({ mode: z.enum(FAKE_BILLING_MODES), isPurchased: z.boolean() });

type FakeBillingState = z.infer<typeof stateSchema>;

export interface FakeBilling extends Billing {
  setMode(mode: FakeBillingState['mode']): Promise<void>;
  /** `true` is a purchase made on another device; `false` is a lapse or a refund. */
  setPurchased(isPurchased: boolean): Promise<void>;
}

/** A store that keeps its state in `storage`. It runs in Jest, in the browser and on a phone. */
export function createFakeBilling(storage: SecretStorage, delayMs = 600): FakeBilling {
  async function readState(): Promise<FakeBillingState> {
    const json = await storage.getSecret(STORAGE_KEY);
    return json ? stateSchema.parse(JSON.parse(json)) : { mode: 'succeed', isPurchased: false };
  }

  async function updateState(changes: Partial<FakeBillingState>): Promise<void> {
    await storage.setSecret(STORAGE_KEY, JSON.stringify({ ...(await readState()), ...changes }));
  }

  async function requestState(): Promise<FakeBillingState> {
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    const state = await readState();
    if (state.mode === 'timeout') throw new BillingError('timeout');
    return state;
  }

  async function confirmWithUser(): Promise<FakeBillingState> {
    const state = await requestState();
    if (state.mode === 'cancel') throw new BillingError('cancelled');
    if (state.mode === 'fail') throw new BillingError('failed');
    return state;
  }

  return {
    getProduct: () => requestState().then(() => SANDBOX_PRODUCT),
    async purchase() {
      await confirmWithUser();
      await updateState({ isPurchased: true });
      return createEntitlement(true);
    },
    restore: async () => createEntitlement((await confirmWithUser()).isPurchased),
    getEntitlement: async () => createEntitlement((await requestState()).isPurchased),
    setMode: (mode) => updateState({ mode }),
    setPurchased: (isPurchased) => updateState({ isPurchased }),
  };
}

function createEntitlement(premium: boolean): Entitlement {
  return { premium, checkedAt: Date.now(), source: 'store' };
}
