// A window is one JSON document, so that storing it takes one statement for any bouquet size.
export const guideMigration = `
  CREATE TABLE guide_windows (
    receiver_id TEXT NOT NULL REFERENCES receivers (id) ON DELETE CASCADE,
    bouquet_ref TEXT NOT NULL,
    start_ms INTEGER NOT NULL,
    end_ms INTEGER NOT NULL,
    fetched_at_ms INTEGER NOT NULL,
    listing_json TEXT NOT NULL,
    PRIMARY KEY (receiver_id, bouquet_ref, start_ms)
  );
`;
