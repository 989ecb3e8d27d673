// No foreign key: a download keeps its position after its receiver is deleted.
export const positionsMigration = `
  CREATE TABLE playback_positions (
    source_id TEXT PRIMARY KEY,
    position_ms INTEGER NOT NULL,
    duration_ms INTEGER NOT NULL,
    updated_at_ms INTEGER NOT NULL
  );
`;
