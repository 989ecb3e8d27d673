import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Product } from '@/services/billing';
import { useServices } from '@/services/services-context';

import { applyBillingTimeout } from './billing-timeout';

const PRODUCT_TIMEOUT_MS = 10_000;

export function useProduct(): UseQueryResult<Product> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['billing', 'product'],
    queryFn: () => applyBillingTimeout(billing.getProduct(), PRODUCT_TIMEOUT_MS),
    // The price shown is always the store's current one.
    gcTime: 0,
  });
}
