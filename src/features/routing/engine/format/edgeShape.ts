import { PbfReader, PbfWriter } from "pbf";

import type { Coordinate } from "@/src/types/geo.types";

import { UNITS_PER_DEGREE } from "./units";

/** Encodes the inner points of `line` as deltas. Its two ends are stored as nodes. */
export function encodeEdgeShape(line: readonly Coordinate[]): Uint8Array {
  const writer = new PbfWriter();
  for (let index = 1; index < line.length - 1; index++) {
    for (const axis of [0, 1]) {
      const previous = Math.round(line[index - 1][axis] * UNITS_PER_DEGREE);
      writer.writeSVarint(Math.round(line[index][axis] * UNITS_PER_DEGREE) - previous);
    }
  }
  return writer.finish();
}

/** Returns the whole line, from `start` to `end`. */
export function decodeEdgeShape(
  bytes: Uint8Array,
  start: Coordinate,
  end: Coordinate,
): Coordinate[] {
  if (bytes.length === 0) return [start, end];

  const reader = new PbfReader(bytes);
  const line = [start];
  let lon = Math.round(start[0] * UNITS_PER_DEGREE);
  let lat = Math.round(start[1] * UNITS_PER_DEGREE);
  while (reader.pos < bytes.length) {
    lon += reader.readSVarint();
    lat += reader.readSVarint();
    line.push([lon / UNITS_PER_DEGREE, lat / UNITS_PER_DEGREE]);
  }
  line.push(end);
  return line;
}
