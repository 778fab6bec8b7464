import type { Coordinate, LatLon, TileId } from "@/src/types/geo.types";
import {
  getDistanceM,
  interpolatePosition,
  projectOntoSegment,
  toCoordinate,
  toLatLon,
} from "@/src/utils/geo/spherical";
import { getTileAt, getTileKey } from "@/src/utils/geo/tiles";

import { appendToGroup } from "./appendToGroup";

/** A part is a street within one tile of this zoom, which is at most 612 m wide. */
const PART_ZOOM = 16;
/** Ways of one name are one street when they touch the same or adjacent tiles of this zoom. */
const CONNECTION_ZOOM = 18;
const MAX_SEGMENT_LENGTH_M = 80;
const SIMPLIFICATION_TOLERANCE_M = 4;

interface StreetLine {
  wayId: number;
  names: string[];
  line: Coordinate[];
}

/** The parts of one street share their `id`, so that search lists only the nearest of them. */
interface StreetPart {
  id: string;
  names: string[];
  /** A point on the street. */
  position: LatLon;
  shape: Coordinate[][];
}

function subdivideLine(line: Coordinate[]): LatLon[] {
  return line.map(toLatLon).flatMap((end, index, points) => {
    if (index === 0) return [end];
    const start = points[index - 1];
    const stepCount = Math.ceil(getDistanceM(start, end) / MAX_SEGMENT_LENGTH_M);
    return Array.from({ length: stepCount }, (_, step) =>
      interpolatePosition(start, end, (step + 1) / stepCount),
    );
  });
}

/** Douglas-Peucker simplification. */
function simplifyLine(points: LatLon[]): LatLon[] {
  const [start, end] = [points[0], points[points.length - 1]];
  let [splitIndex, maxDistanceM] = [-1, SIMPLIFICATION_TOLERANCE_M];
  for (let index = 1; index < points.length - 1; index++) {
    const { distanceM } = projectOntoSegment(points[index], start, end);
    if (distanceM > maxDistanceM) [splitIndex, maxDistanceM] = [index, distanceM];
  }
  if (splitIndex === -1) return [start, end];
  const firstHalf = simplifyLine(points.slice(0, splitIndex + 1));
  return [...firstHalf.slice(0, -1), ...simplifyLine(points.slice(splitIndex))];
}

function getNeighborKeys({ zoom, x, y }: TileId): string[] {
  return [-1, 0, 1].flatMap((deltaX) =>
    [-1, 0, 1].map((deltaY) => getTileKey({ zoom, x: x + deltaX, y: y + deltaY })),
  );
}

/** Returns the connected components of `ways`. */
function groupConnectedWays<Way extends { points: LatLon[] }>(ways: Way[]): Way[][] {
  const getTiles = (way: Way) => way.points.map((point) => getTileAt(point, CONNECTION_ZOOM));
  const waysByTileKey = new Map<string, Way[]>();
  for (const way of ways) {
    for (const key of new Set(getTiles(way).map(getTileKey)))
      appendToGroup(waysByTileKey, key, way);
  }

  const ungroupedWays = new Set(ways);
  const groups: Way[][] = [];
  for (const firstWay of ungroupedWays) {
    ungroupedWays.delete(firstWay);
    const group = [firstWay];
    // A breadth-first search: the loop also visits the ways that it appends.
    for (const way of group) {
      if (ungroupedWays.size === 0) break;
      for (const key of getTiles(way).flatMap(getNeighborKeys)) {
        group.push(
          ...(waysByTileKey.get(key) ?? []).filter((other) => ungroupedWays.delete(other)),
        );
      }
    }
    groups.push(group);
  }
  return groups;
}

/** Cuts lines where they leave a tile, and returns the pieces of each tile. */
function splitByTile(lines: LatLon[][]): LatLon[][][] {
  const piecesByTileKey = new Map<string, LatLon[][]>();
  for (const points of lines) {
    let [piece, pieceKey]: [LatLon[], string] = [[], ""];
    for (let index = 1; index < points.length; index++) {
      const key = getTileKey(getTileAt(points[index - 1], PART_ZOOM));
      if (key !== pieceKey) {
        [piece, pieceKey] = [[points[index - 1]], key];
        appendToGroup(piecesByTileKey, key, piece);
      }
      piece.push(points[index]);
    }
  }
  return [...piecesByTileKey.values()];
}

/** Returns the segment midpoint that is nearest to the mean of all of them. */
function getCentralPoint(pieces: LatLon[][]): LatLon {
  const midpoints = pieces.flatMap((points) =>
    points.slice(1).map((end, index) => interpolatePosition(points[index], end, 0.5)),
  );
  const mean = midpoints.reduce((sum, point, index) =>
    interpolatePosition(sum, point, 1 / (index + 1)),
  );
  return midpoints.reduce((best, point) =>
    getDistanceM(point, mean) < getDistanceM(best, mean) ? point : best,
  );
}

/** Joins the ways of one name into streets, and cuts each street into parts. */
export function createStreetParts(streetLines: readonly StreetLine[]): StreetPart[] {
  const ways = streetLines.map((way) => ({ ...way, points: subdivideLine(way.line) }));
  return groupConnectedWays(ways).flatMap((street) => {
    const id = `way/${street.reduce((minId, { wayId }) => Math.min(minId, wayId), Infinity)}`;
    const names = [...new Set(street.flatMap((way) => way.names))];
    return splitByTile(street.map((way) => way.points)).map((pieces) => ({
      id,
      names,
      position: getCentralPoint(pieces),
      shape: pieces.map((points) => simplifyLine(points).map(toCoordinate)),
    }));
  });
}
