export const premiumMigration = `
  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    premium INTEGER NOT NULL,
    checked_at_ms INTEGER NOT NULL
  );
`;
