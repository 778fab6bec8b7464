/**
 * `explored_chunks` and `explored_totals` derive from `explored_cells`, and `journey_days` from the
 * three tables before it. Each is written in the same transaction as its source.
 */
export const CREATE_JOURNEY_TABLES = `
  CREATE TABLE explored_cells (
    cell_id TEXT PRIMARY KEY,
    first_seen INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX explored_cells_by_first_seen ON explored_cells (first_seen);

  CREATE TABLE explored_chunks (
    chunk_key INTEGER PRIMARY KEY,
    bitmap_json TEXT NOT NULL
  );

  CREATE TABLE explored_totals (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    cell_count INTEGER NOT NULL,
    area_km2 REAL NOT NULL
  );

  CREATE TABLE track_segments (
    id INTEGER PRIMARY KEY,
    day_key TEXT NOT NULL,
    start_ts INTEGER NOT NULL,
    end_ts INTEGER NOT NULL,
    distance_m REAL NOT NULL
  );
  CREATE INDEX track_segments_by_day ON track_segments (day_key);
  CREATE INDEX track_segments_by_start ON track_segments (start_ts);

  CREATE TABLE track_points (
    segment_id INTEGER NOT NULL REFERENCES track_segments (id) ON DELETE CASCADE,
    ts INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    speed_mps REAL NOT NULL,
    PRIMARY KEY (segment_id, ts)
  ) WITHOUT ROWID;

  CREATE TABLE country_visits (
    day_key TEXT NOT NULL,
    country_code TEXT NOT NULL,
    first_seen INTEGER NOT NULL,
    PRIMARY KEY (day_key, country_code)
  ) WITHOUT ROWID;

  CREATE TABLE completed_routes (
    started_at INTEGER PRIMARY KEY,
    day_key TEXT NOT NULL
  );
  CREATE INDEX completed_routes_by_day ON completed_routes (day_key);

  CREATE TABLE journey_days (
    day_key TEXT PRIMARY KEY,
    distance_m REAL NOT NULL,
    route_count INTEGER NOT NULL,
    country_codes TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE earned_achievements (
    id TEXT PRIMARY KEY,
    earned_at INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE recorder_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    format_version INTEGER NOT NULL,
    state_json TEXT NOT NULL
  );

  CREATE TABLE last_backup (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    created_at INTEGER NOT NULL
  );
`;
