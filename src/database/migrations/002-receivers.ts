export const receiversMigration = `
  CREATE TABLE receivers (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    host TEXT NOT NULL,
    web_port INTEGER NOT NULL,
    stream_port INTEGER NOT NULL,
    use_https INTEGER NOT NULL,
    stream_uses_https INTEGER NOT NULL,
    username TEXT,
    stream_auth INTEGER NOT NULL,
    remote_address_json TEXT,
    is_active INTEGER NOT NULL DEFAULT 0,
    last_status TEXT NOT NULL DEFAULT 'unknown',
    last_checked_at_ms INTEGER,
    family TEXT,
    capabilities_json TEXT
  );

  CREATE UNIQUE INDEX receivers_active ON receivers (is_active) WHERE is_active = 1;
`;
