import type { SqlExecutor } from '@/database/database';
import type { ReceiverClient } from '@/enigma2/receiver-client';
import { isReceiverError } from '@/enigma2/receiver-error';

import type { ListQuery } from './channel-queries';

/** Resolves to undefined when the list failed and is not cached. */
export type ListLoader = <Data>(query: ListQuery<Data>) => Promise<Data | undefined>;

export interface CacheFill {
  /** A cached list younger than this is not requested, so an interrupted fill resumes. */
  maxAgeMs: number;
  loadLists(loadList: ListLoader): Promise<void>;
}

interface FillContext {
  database: SqlExecutor;
  receiverId: string;
  client: ReceiverClient;
  signal: AbortSignal;
}

/** True for a failure after which the receiver can still answer for another list. */
function isSingleListError(error: unknown): boolean {
  return isReceiverError(
    error,
    'httpStatus',
    'invalidResponse',
    'truncated',
    'slowResponse',
    'tooLarge',
  );
}

/** Continues after a list that fails, and rejects with the first such error at the end. */
export async function fillListCache(
  { maxAgeMs, loadLists }: CacheFill,
  { database, receiverId, client, signal }: FillContext,
): Promise<void> {
  const errors: unknown[] = [];

  async function loadList<Data>(query: ListQuery<Data>): Promise<Data | undefined> {
    const entry = await query.cache.read(database, receiverId);
    if (entry && Date.now() - entry.fetchedAtMs < maxAgeMs) return entry.data;
    try {
      const data = await query.fetchData(client, signal);
      await query.cache.write(database, receiverId, { data, fetchedAtMs: Date.now() });
      return data;
    } catch (error) {
      if (!isSingleListError(error)) throw error;
      errors.push(error);
      return entry?.data;
    }
  }

  await loadLists(loadList);
  if (errors.length > 0) throw errors[0];
}
