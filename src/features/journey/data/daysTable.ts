import type { SqlExecutor } from "@/src/database/database.types";

import type { CompletedRoute, CountryVisit, DayKey, JourneyDay } from "../types/journey.types";

type DayRow = [dayKey: DayKey, distanceM: number, routeCount: number, countryCodes: string[]];

/** Returns the days from `firstDayKey` to `lastDayKey`, by default all, newest first. */
export async function selectDays(
  executor: SqlExecutor,
  firstDayKey: DayKey = "0000-01-01",
  lastDayKey: DayKey = "9999-12-31",
): Promise<JourneyDay[]> {
  // One JSON string crosses the native bridge much faster than one object per row.
  const [{ json }] = await executor.queryRows<{ json: string }>(
    `SELECT json_group_array(
       json_array(day_key, distance_m, route_count, json(country_codes)) ORDER BY day_key DESC
     ) AS json
     FROM journey_days WHERE day_key BETWEEN ? AND ?`,
    [firstDayKey, lastDayKey],
  );
  const rows: DayRow[] = JSON.parse(json);
  return rows.map(([dayKey, distanceM, routeCount, countryCodes]) => ({
    dayKey,
    distanceM,
    routeCount,
    countryCodes,
  }));
}

export async function selectDay(
  executor: SqlExecutor,
  dayKey: DayKey,
): Promise<JourneyDay | undefined> {
  const [day] = await selectDays(executor, dayKey, dayKey);
  return day;
}

/** Derives the day's row from its segments, routes and country visits. */
export async function recomputeDay(transaction: SqlExecutor, dayKey: DayKey): Promise<void> {
  await transaction.executeStatement(
    `INSERT OR REPLACE INTO journey_days VALUES (
       ?1,
       (SELECT total(distance_m) FROM track_segments WHERE day_key = ?1),
       (SELECT count(*) FROM completed_routes WHERE day_key = ?1),
       (SELECT json_group_array(country_code ORDER BY first_seen)
        FROM country_visits WHERE day_key = ?1)
     )`,
    [dayKey],
  );
}

/** Also deletes the day's segments, points, routes and country visits. */
export async function deleteDayRows(transaction: SqlExecutor, dayKey: DayKey): Promise<void> {
  for (const table of ["track_segments", "completed_routes", "country_visits", "journey_days"]) {
    await transaction.executeStatement(`DELETE FROM ${table} WHERE day_key = ?`, [dayKey]);
  }
}

/** Resolves with false when the route is already stored. */
export async function insertCompletedRoute(
  transaction: SqlExecutor,
  { startedAt, dayKey }: CompletedRoute,
): Promise<boolean> {
  const rowCount = await transaction.executeStatement(
    "INSERT OR IGNORE INTO completed_routes VALUES (?, ?)",
    [startedAt, dayKey],
  );
  return rowCount > 0;
}

export function selectCompletedRoutes(executor: SqlExecutor): Promise<CompletedRoute[]> {
  return executor.queryRows(
    "SELECT started_at AS startedAt, day_key AS dayKey FROM completed_routes",
  );
}

/** Resolves with false when the day already has that country. */
export async function insertCountryVisit(
  transaction: SqlExecutor,
  { dayKey, countryCode, firstSeen }: CountryVisit,
): Promise<boolean> {
  const rowCount = await transaction.executeStatement(
    "INSERT OR IGNORE INTO country_visits VALUES (?, ?, ?)",
    [dayKey, countryCode, firstSeen],
  );
  return rowCount > 0;
}

export function selectCountryVisits(executor: SqlExecutor): Promise<CountryVisit[]> {
  return executor.queryRows(
    `SELECT day_key AS dayKey, country_code AS countryCode, first_seen AS firstSeen
     FROM country_visits`,
  );
}
