export const preferencesMigration = `
  CREATE TABLE preferences (
    name TEXT PRIMARY KEY,
    json TEXT NOT NULL
  );

  CREATE TABLE diagnostics_entries (
    id INTEGER PRIMARY KEY,
    logged_at_ms INTEGER NOT NULL,
    category TEXT NOT NULL,
    message TEXT NOT NULL
  );
`;
