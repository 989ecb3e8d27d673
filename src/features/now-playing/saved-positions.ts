import { useQuery } from '@tanstack/react-query';

import type { Database } from '@/database/database';
import { useDatabase } from '@/database/database-context';
import type { SavedPosition } from '@/playback/playback-state';

export const SAVED_POSITIONS_QUERY_KEY = ['savedPositions'];

const SELECT_POSITIONS = `
  SELECT source_id AS sourceId, position_ms AS positionMs, duration_ms AS durationMs
  FROM playback_positions`;

export function savePosition(database: Database, position: SavedPosition): Promise<void> {
  return database.run(
    `INSERT OR REPLACE INTO playback_positions (source_id, position_ms, duration_ms, updated_at_ms)
     VALUES (?, ?, ?, ?)`,
    [position.sourceId, position.positionMs, position.durationMs, Date.now()],
  );
}

export async function findSavedPosition(
  database: Database,
  sourceId: string,
): Promise<SavedPosition | null> {
  const [position] = await database.all<SavedPosition>(`${SELECT_POSITIONS} WHERE source_id = ?`, [
    sourceId,
  ]);
  return position ?? null;
}

function indexBySourceId(positions: SavedPosition[]): ReadonlyMap<string, SavedPosition> {
  return new Map(positions.map((position) => [position.sourceId, position]));
}

const NO_POSITIONS = indexBySourceId([]);

/** Positions by recording key. The map iterates from the most recently watched. */
export function useSavedPositions(): ReadonlyMap<string, SavedPosition> {
  const database = useDatabase();
  const { data } = useQuery({
    queryKey: SAVED_POSITIONS_QUERY_KEY,
    queryFn: () => database.all<SavedPosition>(`${SELECT_POSITIONS} ORDER BY updated_at_ms DESC`),
    select: indexBySourceId,
  });
  return data ?? NO_POSITIONS;
}
