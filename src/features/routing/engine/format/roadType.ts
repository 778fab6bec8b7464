import type { PbfReader, PbfWriter } from "pbf";

import type { TravelMode } from "@/src/services/types/router.types";

import { assertValid } from "./columns";

export const TRAVEL_MODES: readonly TravelMode[] = ["drive", "walk", "cycle"];

/** From the most to the least important. */
export const ROAD_CLASSES = [
  "motorway",
  "trunk",
  "primary",
  "secondary",
  "tertiary",
  "unclassified",
  "residential",
  "livingStreet",
  "service",
  "track",
  "cycleway",
  "path",
  "footway",
  "steps",
  "ferry",
] as const;

const ACCESS_KINDS = ["open", "destination", "private"] as const;

export type RoadClass = (typeof ROAD_CLASSES)[number];
export type AccessKind = (typeof ACCESS_KINDS)[number];

/** How one mode travels a road in one direction. */
export interface Traversal {
  access: AccessKind;
  /** Stored to 0.1 km/h. */
  speedKmh: number;
  /** Search cost as a multiple of the travel time; stored to 0.01. */
  costFactor: number;
}

/** Null where the mode may not travel in this direction. */
export type ModeTraversals = Record<TravelMode, Traversal | null>;

/** Everything about a road except its geometry and its names. Many edges share one type. */
export interface RoadType {
  roadClass: RoadClass;
  isLink: boolean;
  isRoundabout: boolean;
  /** Along the edge's stored direction, then against it. */
  traversals: [forward: ModeTraversals, backward: ModeTraversals];
}

export function mapTravelModes<Value>(
  getValue: (mode: TravelMode) => Value,
): Record<TravelMode, Value> {
  return { drive: getValue("drive"), walk: getValue("walk"), cycle: getValue("cycle") };
}

function writeTraversal(writer: PbfWriter, traversal: Traversal | null): void {
  writer.writeVarint(traversal ? Math.round(traversal.speedKmh * 10) : 0);
  if (!traversal) return;
  writer.writeVarint(Math.round(traversal.costFactor * 100));
  writer.writeVarint(ACCESS_KINDS.indexOf(traversal.access));
}

function readTraversal(reader: PbfReader): Traversal | null {
  const speedKmh = reader.readVarint() / 10;
  if (speedKmh === 0) return null;
  const costFactor = reader.readVarint() / 100;
  const access = ACCESS_KINDS[reader.readVarint()];
  assertValid(access !== undefined, "a road type has an unknown access kind");
  return { access, speedKmh, costFactor };
}

export function writeRoadType(writer: PbfWriter, type: RoadType): void {
  writer.writeVarint(ROAD_CLASSES.indexOf(type.roadClass));
  writer.writeBoolean(type.isLink);
  writer.writeBoolean(type.isRoundabout);
  for (const traversals of type.traversals) {
    mapTravelModes((mode) => writeTraversal(writer, traversals[mode]));
  }
}

export function readRoadType(reader: PbfReader): RoadType {
  const roadClass = ROAD_CLASSES[reader.readVarint()];
  assertValid(roadClass !== undefined, "a road type has an unknown class");
  const readTraversals = () => mapTravelModes(() => readTraversal(reader));
  return {
    roadClass,
    isLink: reader.readBoolean(),
    isRoundabout: reader.readBoolean(),
    traversals: [readTraversals(), readTraversals()],
  };
}
