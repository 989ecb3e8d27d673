import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { navigateBack } from '@/components/navigate-back';

import { usePremiumContext, type PaywallRequest } from './premium-context';
import { useEntitlement } from './use-entitlement';

/** Takes the pending request. Once premium is granted, closes the Paywall and runs its action. */
export function usePaywallRequest(): PaywallRequest | undefined {
  const { pendingRequest, setPendingRequest } = usePremiumContext();
  const [request] = useState(pendingRequest);
  const hasPremium = useEntitlement()?.premium ?? false;
  const isFocused = useIsFocused();
  const isCompletedRef = useRef(false);

  // The request now ends with this screen, so a later Paywall cannot run its action.
  useEffect(() => setPendingRequest(undefined), [pendingRequest, setPendingRequest]);

  useEffect(() => {
    if (!hasPremium || !isFocused || isCompletedRef.current) return;
    isCompletedRef.current = true;
    navigateBack();
    request?.action();
  }, [hasPremium, isFocused, request]);

  return request;
}
