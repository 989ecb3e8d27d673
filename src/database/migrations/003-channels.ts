// A list is one JSON document, so that storing it takes one statement at any length.
export const channelsMigration = `
  CREATE TABLE cached_lists (
    receiver_id TEXT NOT NULL REFERENCES receivers (id) ON DELETE CASCADE,
    list_name TEXT NOT NULL,
    list_key TEXT NOT NULL,
    fetched_at_ms INTEGER NOT NULL,
    list_json TEXT NOT NULL,
    PRIMARY KEY (receiver_id, list_name, list_key)
  );

  CREATE TABLE selected_bouquets (
    receiver_id TEXT NOT NULL REFERENCES receivers (id) ON DELETE CASCADE,
    bouquet_kind TEXT NOT NULL,
    bouquet_ref TEXT NOT NULL,
    PRIMARY KEY (receiver_id, bouquet_kind)
  );

  CREATE TABLE picon_paths (
    receiver_id TEXT NOT NULL REFERENCES receivers (id) ON DELETE CASCADE,
    service_key TEXT NOT NULL,
    picon_path TEXT NOT NULL,
    PRIMARY KEY (receiver_id, service_key)
  );

  CREATE TABLE recent_channels (
    watch_order INTEGER PRIMARY KEY AUTOINCREMENT,
    receiver_id TEXT NOT NULL REFERENCES receivers (id) ON DELETE CASCADE,
    bouquet_kind TEXT NOT NULL,
    service_key TEXT NOT NULL,
    entry_json TEXT NOT NULL,
    UNIQUE (receiver_id, bouquet_kind, service_key)
  );
`;
