import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

export function getReceiverQueryKey(receiverId: string, ...key: QueryKey): QueryKey {
  return ['receiver', receiverId, ...key];
}

/** Cancels the receiver's matching queries and runs the observed ones again. */
export async function restartReceiverQueries(
  queryClient: QueryClient,
  receiverId: string,
  predicate?: (query: Query) => boolean,
): Promise<void> {
  // Selected once, because cancelling changes the state that `predicate` reads.
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: getReceiverQueryKey(receiverId), predicate });
  const filters = { predicate: (query: Query) => queries.includes(query) };
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
