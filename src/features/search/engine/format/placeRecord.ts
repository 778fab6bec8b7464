import type { PbfReader, PbfWriter } from "pbf";

import type { Place } from "@/src/services/types/place.types";
import type { Coordinate, LatLon } from "@/src/types/geo.types";

/** No point of a street's shape is farther than this from the position of its record. */
export const MAX_STREET_SHAPE_RADIUS_M = 900;

/** The field number of a text field is its index plus 1. Empty fields are not stored. */
const TEXT_FIELDS = [
  "id",
  "name",
  "category",
  "address",
  "kbId",
  "openingHours",
  "phone",
  "website",
] as const;
const LINE_FIELD = 15;
const SHAPE_UNITS_PER_DEGREE = 1e5;

export interface PlaceRecord {
  place: Place;
  shape: Coordinate[][];
}

function toShapeUnits(degrees: number): number {
  return Math.round(degrees * SHAPE_UNITS_PER_DEGREE);
}

/** Returns alternating longitude and latitude deltas, the first pair relative to `origin`. */
function encodeLine(line: Coordinate[], origin: LatLon): number[] {
  return line.flatMap(([lon, lat], index) => {
    const [previousLon, previousLat] = line[index - 1] ?? [origin.lon, origin.lat];
    return [
      toShapeUnits(lon) - toShapeUnits(previousLon),
      toShapeUnits(lat) - toShapeUnits(previousLat),
    ];
  });
}

function decodeLine(deltas: number[], origin: LatLon): Coordinate[] {
  let x = toShapeUnits(origin.lon);
  let y = toShapeUnits(origin.lat);
  const line: Coordinate[] = [];
  for (let index = 0; index < deltas.length; index += 2) {
    x += deltas[index];
    y += deltas[index + 1];
    line.push([x / SHAPE_UNITS_PER_DEGREE, y / SHAPE_UNITS_PER_DEGREE]);
  }
  return line;
}

/** Writes a length-prefixed Protocol Buffers message. The position is stored by the tile. */
export function writePlaceRecord(writer: PbfWriter, record: PlaceRecord): void {
  writer.writeRawMessage(({ place, shape }) => {
    TEXT_FIELDS.forEach((key, index) => {
      const value = place[key];
      if (value) writer.writeStringField(index + 1, value);
    });
    for (const line of shape) writer.writePackedSVarint(LINE_FIELD, encodeLine(line, place));
  }, record);
}

export function readPlaceRecord(reader: PbfReader, position: LatLon): PlaceRecord {
  return reader.readMessage<PlaceRecord>(
    (field, { place, shape }) => {
      if (field === LINE_FIELD) shape.push(decodeLine(reader.readPackedSVarint(), position));
      else place[TEXT_FIELDS[field - 1]] = reader.readString();
    },
    { place: { id: "", name: "", category: "", ...position, address: "" }, shape: [] },
  );
}
