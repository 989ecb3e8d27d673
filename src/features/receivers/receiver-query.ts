import type { QueryFunctionContext, QueryKey, UseQueryOptions } from '@tanstack/react-query';

import type { SqlExecutor } from '@/database/database';
import type { ReceiverClient } from '@/enigma2/receiver-client';

import type { ReceiverManager } from './receiver-manager';
import { getReceiverQueryKey } from './receiver-query-keys';
import { isUnreachableError } from './receiver-status';

export interface CacheEntry<Data> {
  data: Data;
  fetchedAtMs: number;
}

export interface ReceiverQuery<Data> {
  /** Unique within one receiver. */
  key: QueryKey;
  fetchData(client: ReceiverClient, signal: AbortSignal): Promise<Data>;
  /** `read` returns the shape that `fetchData` does, so unchanged rows keep their identity. */
  cache?: {
    read(database: SqlExecutor, receiverId: string): Promise<CacheEntry<Data> | null>;
    write(transaction: SqlExecutor, receiverId: string, entry: CacheEntry<Data>): Promise<void>;
  };
  staleTimeMs?: number;
  /** Stops after a refusal. */
  refetchIntervalMs?: number | ((entry: CacheEntry<Data>) => number);
}

/** The query publishes the rows in SQLite while it is still fetching, then the receiver's. */
export function buildReceiverQueryOptions<Data>(
  { database, log, request }: ReceiverManager,
  receiverId: string,
  { key, fetchData, cache, staleTimeMs, refetchIntervalMs }: ReceiverQuery<Data>,
): UseQueryOptions<Data> {
  async function publishCachedData({
    client,
    queryKey,
    signal,
  }: QueryFunctionContext): Promise<void> {
    if (!cache || client.getQueryData(queryKey) !== undefined) return;
    try {
      const entry = await cache.read(database, receiverId);
      if (!entry || signal.aborted) return;
      client.setQueryData(queryKey, entry.data, { updatedAt: entry.fetchedAtMs });
    } catch (error) {
      log.write('receiver', 'Reading the cache failed', error);
    }
  }

  async function writeCache(data: Data): Promise<void> {
    if (!cache) return;
    const entry = { data, fetchedAtMs: Date.now() };
    try {
      await database.runTransaction((transaction) => cache.write(transaction, receiverId, entry));
    } catch (error) {
      log.write('receiver', 'Writing the cache failed', error);
    }
  }

  return {
    queryKey: getReceiverQueryKey(receiverId, ...key),
    async queryFn(context) {
      await publishCachedData(context);
      const data = await request(receiverId, (client) => fetchData(client, context.signal));
      // Not awaited: the rows render while they are written, and later reads queue behind the write.
      if (!context.signal.aborted) writeCache(data);
      return data;
    },
    staleTime: staleTimeMs,
    refetchInterval({ state: { data, dataUpdatedAt, error } }) {
      if (error !== null && !isUnreachableError(error)) return false;
      if (typeof refetchIntervalMs !== 'function') return refetchIntervalMs;
      return data !== undefined && refetchIntervalMs({ data, fetchedAtMs: dataUpdatedAt });
    },
  };
}
