// No foreign key: a download outlives its receiver. `json` has the format of the metadata file.
export const downloadsMigration = `
  CREATE TABLE downloads (
    id TEXT PRIMARY KEY,
    json TEXT NOT NULL
  );
`;
