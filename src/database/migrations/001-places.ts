export const CREATE_PLACE_TABLES = `
  CREATE TABLE saved_places (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    category TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    address TEXT NOT NULL,
    kb_id TEXT,
    opening_hours TEXT,
    phone TEXT,
    website TEXT,
    saved_at INTEGER NOT NULL
  );

  CREATE TABLE recent_searches (
    id INTEGER PRIMARY KEY,
    lowercase_text TEXT NOT NULL UNIQUE,
    text TEXT NOT NULL
  );
`;
