import { millisecondsInDay } from "date-fns/constants";

import type { SqlExecutor } from "@/src/database/database.types";
import { getDistanceM } from "@/src/utils/geo/spherical";

import type { DayKey, TrackPoint, TrackSegment } from "../types/journey.types";

/** A segment lies within one date, which lasts 50 hours at most across all time zones. */
const MAX_SEGMENT_DURATION_MS = 3 * millisecondsInDay;

interface SegmentRow {
  id: number;
  day_key: DayKey;
  start_ts: number;
  end_ts: number;
}

type PointRow = [ts: number, lat: number, lon: number, speedMps: number];

function measureDistanceM(points: readonly TrackPoint[]): number {
  let distanceM = 0;
  for (let index = 1; index < points.length; index++) {
    distanceM += getDistanceM(points[index - 1], points[index]);
  }
  return distanceM;
}

/** Returns the runs of `points` that lie outside the time spans of `storedSegments`. */
function findUnrecordedRuns(points: TrackPoint[], storedSegments: SegmentRow[]): TrackPoint[][] {
  if (storedSegments.length === 0) return [points];

  const spans = storedSegments.filter((segment) => segment.end_ts > segment.start_ts);
  const runs: TrackPoint[][] = [];
  for (let index = 1; index < points.length; index++) {
    const [from, to] = [points[index - 1], points[index]];
    if (spans.some((span) => span.start_ts < to.ts && span.end_ts > from.ts)) continue;
    const run = runs.at(-1);
    if (run?.at(-1) === from) run.push(to);
    else runs.push([from, to]);
  }
  return runs;
}

async function insertPoints(transaction: SqlExecutor, segmentId: number, points: TrackPoint[]) {
  const rows = points.map(({ ts, lat, lon, speedMps }): PointRow => [ts, lat, lon, speedMps]);
  await transaction.executeStatement(
    `INSERT INTO track_points
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    [segmentId, JSON.stringify(rows)],
  );
}

/** Appends to `segment` if its last point is `points[0]`, and resolves with whether it did. */
async function extendSegment(transaction: SqlExecutor, segment: SegmentRow, points: TrackPoint[]) {
  const [lastPoint] = await transaction.queryRows<{ lat: number; lon: number }>(
    "SELECT lat, lon FROM track_points WHERE segment_id = ? AND ts = ?",
    [segment.id, segment.end_ts],
  );
  if (getDistanceM(lastPoint, points[0]) > 0.01) return false;

  await transaction.executeStatement(
    "UPDATE track_segments SET end_ts = ?, distance_m = distance_m + ? WHERE id = ?",
    [points[points.length - 1].ts, measureDistanceM(points), segment.id],
  );
  await insertPoints(transaction, segment.id, points.slice(1));
  return true;
}

async function insertSegment(transaction: SqlExecutor, { dayKey, points }: TrackSegment) {
  const [{ id }] = await transaction.queryRows<{ id: number }>(
    "INSERT INTO track_segments VALUES (NULL, ?, ?, ?, ?) RETURNING id",
    [dayKey, points[0].ts, points[points.length - 1].ts, measureDistanceM(points)],
  );
  await insertPoints(transaction, id, points);
}

/**
 * Stores the parts of a segment whose time no stored segment covers, so that no moment counts
 * twice, whichever source it comes from. Resolves with false when there is no such part.
 */
export async function mergeSegment(
  transaction: SqlExecutor,
  { dayKey, points }: TrackSegment,
): Promise<boolean> {
  const [startTs, endTs] = [points[0].ts, points[points.length - 1].ts];
  const storedSegments = await transaction.queryRows<SegmentRow>(
    "SELECT * FROM track_segments WHERE start_ts BETWEEN ? AND ? AND end_ts >= ?",
    [startTs - MAX_SEGMENT_DURATION_MS, endTs, startTs],
  );

  const runs = findUnrecordedRuns(points, storedSegments);
  for (const run of runs) {
    const previous = storedSegments.find(
      (segment) => segment.day_key === dayKey && segment.end_ts === run[0].ts,
    );
    const isAppended = previous && (await extendSegment(transaction, previous, run));
    if (!isAppended) await insertSegment(transaction, { dayKey, points: run });
  }
  return runs.length > 0;
}

/** Returns the points of each of the day's segments, in time order. */
export async function selectDaySegments(
  executor: SqlExecutor,
  dayKey: DayKey,
): Promise<TrackPoint[][]> {
  const segments = await executor.queryRows<{ json: string }>(
    `SELECT (
       SELECT json_group_array(json_array(ts, lat, lon, speed_mps) ORDER BY ts)
       FROM track_points WHERE segment_id = track_segments.id
     ) AS json
     FROM track_segments WHERE day_key = ? ORDER BY start_ts, end_ts`,
    [dayKey],
  );
  return segments.map(({ json }) => {
    const rows: PointRow[] = JSON.parse(json);
    return rows.map(([ts, lat, lon, speedMps]) => ({ ts, lat, lon, speedMps }));
  });
}

export async function selectTotalDistanceM(executor: SqlExecutor): Promise<number> {
  const [{ distanceM }] = await executor.queryRows<{ distanceM: number }>(
    "SELECT total(distance_m) AS distanceM FROM track_segments",
  );
  return distanceM;
}
