export const CREATE_NAVIGATION_TABLES = `
  CREATE TABLE navigation_sessions (
    id TEXT PRIMARY KEY,
    route_json TEXT NOT NULL,
    session_json TEXT NOT NULL
  );
`;
