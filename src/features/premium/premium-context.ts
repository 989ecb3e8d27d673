import { createContext, use, type ReactNode } from 'react';

import type { EntitlementStore } from './entitlement-store';

/** The recording that the Paywall shows. */
export interface PaywallPreview {
  title: string;
  detail: string;
  channelName: string;
  /** A logo without a tile; it fills a box on the tinted card. */
  logo?: ReactNode;
}

export interface PaywallRequest {
  action: () => void;
  preview?: PaywallPreview;
}

interface PremiumContextValue {
  store: EntitlementStore;
  /** Hands a request to the Paywall that opens next; a route parameter cannot carry a function. */
  pendingRequest: PaywallRequest | undefined;
  setPendingRequest: (request: PaywallRequest | undefined) => void;
}

export const PremiumContext = createContext<PremiumContextValue | null>(null);

export function usePremiumContext(): PremiumContextValue {
  const value = use(PremiumContext);
  if (!value) throw new Error('usePremiumContext was called outside PremiumProvider');
  return value;
}
