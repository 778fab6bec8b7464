export const CREATE_MAP_DATA_TABLES = `
  CREATE TABLE map_data_builds (
    build_id TEXT PRIMARY KEY,
    manifest_json TEXT NOT NULL
  );
`;
