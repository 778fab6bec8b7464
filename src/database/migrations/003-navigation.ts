// The session has a table of its own, because an update rewrites the whole row and routes are large.
export const CREATE_NAVIGATION_TABLES = `
  CREATE TABLE navigation_trip (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    format_version INTEGER NOT NULL,
    trip_json TEXT NOT NULL
  );
  CREATE TABLE navigation_session (
    trip_id INTEGER PRIMARY KEY REFERENCES navigation_trip (id) ON DELETE CASCADE,
    saved_at INTEGER NOT NULL,
    session_json TEXT NOT NULL
  );
`;
