import { millisecondsInDay } from "date-fns/constants";
import type { PbfReader, PbfWriter } from "pbf";
import { z } from "zod";

import { GRID_COLUMN_COUNT, GRID_ROW_COUNT } from "@/src/features/fog/data/cellGrid";
import type { ExploredCell } from "@/src/features/fog/data/exploredCellsTable";

import { TransferError } from "./transferError";
import { getDayNumber } from "../data/dayKeys";
import { MAX_SPEED_MPS } from "../recording/fixFilter";
import { UNITS_PER_DEGREE, UNITS_PER_MPS } from "../recording/trackBuilder";
import type { TrackSegment } from "../types/journey.types";

const MAX_TS = Date.UTC(10_000, 0, 1);

const tsSchema = z.number().min(0).max(MAX_TS);
const dayKeySchema = z.iso.date();

/** The small tables, stored as JSON. */
const summarySchema = z.object({
  createdAt: tsSchema,
  countryVisits: z.array(
    z.object({
      dayKey: dayKeySchema,
      countryCode: z.string().regex(/^[A-Z]{2}$/),
      firstSeen: tsSchema,
    }),
  ),
  completedRoutes: z.array(z.object({ startedAt: z.int().min(0), dayKey: dayKeySchema })),
  achievements: z.array(z.object({ id: z.string(), earnedAt: tsSchema })),
  savedPlaces: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      category: z.string(),
      lat: z.number().min(-90).max(90),
      lon: z.number().min(-180).max(180),
      address: z.string(),
      kbId: z.string().optional(),
      openingHours: z.string().optional(),
      phone: z.string().optional(),
      website: z.string().optional(),
      savedAt: tsSchema,
    }),
  ),
});

export type BackupSummary = z.infer<typeof summarySchema>;

/** A backup's body is a sequence of records: a varint tag, then that type's content. */
type BackupRecord =
  | { type: "summary"; summary: BackupSummary }
  | { type: "segment"; segment: TrackSegment }
  | { type: "cells"; cells: ExploredCell[] };

const TAGS = { summary: 1, segment: 2, cells: 3 };

/** Writes the count of integer `values`, then the difference of each from the one before. */
function writeColumn(pbf: PbfWriter, values: readonly number[]): void {
  pbf.writeVarint(values.length);
  let previousValue = 0;
  for (const value of values) {
    const roundedValue = Math.round(value);
    pbf.writeSVarint(roundedValue - previousValue);
    previousValue = roundedValue;
  }
}

function readColumn(pbf: PbfReader, min: number, max: number, expectedCount?: number): number[] {
  const count = pbf.readVarint();
  if (count === 0 || count > pbf.length - pbf.pos || count !== (expectedCount ?? count)) {
    throw new RangeError(`Invalid column length ${count}`);
  }
  const values: number[] = [];
  let value = 0;
  while (values.length < count) {
    value += pbf.readSVarint();
    if (!(value >= min && value <= max)) {
      throw new RangeError(`Column value is ${value}; expected ${min} to ${max}`);
    }
    values.push(value);
  }
  return values;
}

function writeSegment(pbf: PbfWriter, { dayKey, points }: TrackSegment): void {
  pbf.writeString(dayKey);
  const columns = [
    points.map((point) => point.ts),
    points.map((point) => point.lat * UNITS_PER_DEGREE),
    points.map((point) => point.lon * UNITS_PER_DEGREE),
    points.map((point) => point.speedMps * UNITS_PER_MPS),
  ];
  for (const column of columns) writeColumn(pbf, column);
}

function readSegment(pbf: PbfReader): TrackSegment {
  const dayKey = dayKeySchema.parse(pbf.readString());
  // In every time zone, a date lies within the UTC days before and after it.
  const utcMidnight = getDayNumber(dayKey) * millisecondsInDay;
  const times = readColumn(
    pbf,
    utcMidnight - millisecondsInDay,
    utcMidnight + 2 * millisecondsInDay,
  );
  if (times.some((ts, index) => ts <= times[index - 1])) {
    throw new RangeError(`Times of a segment on ${dayKey} do not increase`);
  }
  const lats = readColumn(pbf, -90 * UNITS_PER_DEGREE, 90 * UNITS_PER_DEGREE, times.length);
  const lons = readColumn(pbf, -180 * UNITS_PER_DEGREE, 180 * UNITS_PER_DEGREE, times.length);
  const speeds = readColumn(pbf, 0, MAX_SPEED_MPS * UNITS_PER_MPS, times.length);
  const points = times.map((ts, index) => ({
    ts,
    lat: lats[index] / UNITS_PER_DEGREE,
    lon: lons[index] / UNITS_PER_DEGREE,
    speedMps: speeds[index] / UNITS_PER_MPS,
  }));
  return { dayKey, points };
}

function writeCells(pbf: PbfWriter, cells: readonly ExploredCell[]): void {
  for (const key of ["x", "y", "firstSeen"] as const) {
    const column = cells.map((cell) => cell[key]);
    writeColumn(pbf, column);
  }
}

function readCells(pbf: PbfReader): ExploredCell[] {
  const xs = readColumn(pbf, 0, GRID_COLUMN_COUNT - 1);
  const ys = readColumn(pbf, 0, GRID_ROW_COUNT - 1, xs.length);
  const times = readColumn(pbf, 0, MAX_TS, xs.length);
  return xs.map((x, index) => ({ x, y: ys[index], firstSeen: times[index] }));
}

export function writeRecord(pbf: PbfWriter, record: BackupRecord): void {
  pbf.writeVarint(TAGS[record.type]);
  if (record.type === "summary") pbf.writeString(JSON.stringify(record.summary));
  else if (record.type === "segment") writeSegment(pbf, record.segment);
  else writeCells(pbf, record.cells);
}

function decodeRecord(pbf: PbfReader): BackupRecord {
  const tag = pbf.readVarint();
  switch (tag) {
    case TAGS.summary:
      return { type: "summary", summary: summarySchema.parse(JSON.parse(pbf.readString())) };
    case TAGS.segment:
      return { type: "segment", segment: readSegment(pbf) };
    case TAGS.cells:
      return { type: "cells", cells: readCells(pbf) };
    default:
      throw new RangeError(`Unknown record tag ${tag}`);
  }
}

/** Throws a "damaged" `TransferError` when the next record is invalid. */
export function readRecord(pbf: PbfReader): BackupRecord {
  const offset = pbf.pos;
  try {
    return decodeRecord(pbf);
  } catch (error) {
    throw new TransferError("damaged", `Invalid backup record at offset ${offset}: ${error}`);
  }
}
