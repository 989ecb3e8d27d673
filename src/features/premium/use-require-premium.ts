import { router } from 'expo-router';

import { usePremiumContext, type PaywallPreview } from './premium-context';

type RequirePremium = (action: () => void, preview?: PaywallPreview) => Promise<void>;

/**
 * Returns a function that checks the entitlement and runs `action`. Without premium it opens the
 * Paywall, which runs `action` once after a purchase or restore, and never after a dismissal.
 */
export function useRequirePremium(): RequirePremium {
  const { store, setPendingRequest } = usePremiumContext();

  return async (action, preview) => {
    await store.refresh();
    if (store.getEntitlement()?.premium) {
      action();
    } else {
      setPendingRequest({ action, preview });
      router.navigate('/paywall');
    }
  };
}
