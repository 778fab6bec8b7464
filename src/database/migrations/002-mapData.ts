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

  CREATE TABLE map_data_pin_sets (
    id INTEGER PRIMARY KEY,
    owner_id TEXT NOT NULL,
    build_id TEXT NOT NULL,
    is_complete INTEGER NOT NULL DEFAULT 0,
    UNIQUE (owner_id, build_id)
  );

  CREATE TABLE map_data_pins (
    path TEXT NOT NULL REFERENCES map_data_files,
    pin_set_id INTEGER NOT NULL REFERENCES map_data_pin_sets ON DELETE CASCADE,
    PRIMARY KEY (path, pin_set_id)
  ) WITHOUT ROWID;
  CREATE INDEX map_data_pins_by_set ON map_data_pins (pin_set_id);

  CREATE TRIGGER pin_map_data_file AFTER INSERT ON map_data_pins BEGIN
    UPDATE map_data_files SET pin_count = pin_count + 1 WHERE path = NEW.path;
  END;
  CREATE TRIGGER unpin_map_data_file AFTER DELETE ON map_data_pins BEGIN
    DELETE FROM map_data_files WHERE path = OLD.path AND pin_count = 1;
    UPDATE map_data_files SET pin_count = pin_count - 1 WHERE path = OLD.path;
  END;

  CREATE TABLE offline_regions (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    west REAL NOT NULL,
    south REAL NOT NULL,
    east REAL NOT NULL,
    north REAL NOT NULL,
    status TEXT NOT NULL,
    failure_reason TEXT,
    pack_state TEXT NOT NULL,
    total_size INTEGER NOT NULL,
    downloaded_size INTEGER NOT NULL,
    stored_size INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER,
    thumbnail_json TEXT
  );
`;
