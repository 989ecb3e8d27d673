import type { Database } from '@/database/database';
import type { Entitlement } from '@/services/billing';

/** `checkedAt` is 0 when the store has never answered. */
export async function readCachedEntitlement(database: Database): Promise<Entitlement> {
  const [row] = await database.all<{ premium: number; checkedAt: number }>(
    'SELECT premium, checked_at_ms AS checkedAt FROM entitlement',
  );
  return { premium: row?.premium === 1, checkedAt: row?.checkedAt ?? 0, source: 'cache' };
}

export async function writeCachedEntitlement(
  database: Database,
  entitlement: Entitlement,
): Promise<void> {
  await database.run(
    'INSERT OR REPLACE INTO entitlement (id, premium, checked_at_ms) VALUES (1, ?, ?)',
    [Number(entitlement.premium), entitlement.checkedAt],
  );
}
