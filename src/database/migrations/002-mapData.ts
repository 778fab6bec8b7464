/** `bytes` is the last column, so that reading the other columns skips its overflow pages. */
export const CREATE_MAP_DATA_TABLES = `
  CREATE TABLE map_data_builds (
    build_id TEXT PRIMARY KEY,
    sequence_number INTEGER NOT NULL,
    manifest_json TEXT NOT NULL
  );

  CREATE TABLE map_data_files (
    path TEXT PRIMARY KEY,
    build_id TEXT NOT NULL,
    size INTEGER NOT NULL,
    last_used_at INTEGER NOT NULL,
    pin_count INTEGER NOT NULL DEFAULT 0,
    bytes BLOB NOT NULL
  );
  CREATE INDEX map_data_files_by_build ON map_data_files (build_id);
  CREATE INDEX map_data_files_evictable ON map_data_files (last_used_at, size) WHERE pin_count = 0;
`;
