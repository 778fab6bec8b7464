import { RouteError } from "@/src/services/routeError";
import type { RouteRequest, TravelMode } from "@/src/services/types/router.types";
import type { LatLon } from "@/src/types/geo.types";
import { containsPosition } from "@/src/utils/geo/bounds";
import { measureLine } from "@/src/utils/geo/measuredLine";
import {
  getBearingDegrees,
  interpolatePosition,
  projectOntoSegment,
  toCoordinate,
  toLatLon,
  wrapDegrees,
} from "@/src/utils/geo/spherical";
import { getTileAt, getTileKey } from "@/src/utils/geo/tiles";

import { FRAGMENT_LEVEL, TILE_ZOOMS } from "../format/hierarchy";
import type { TileGraph } from "../graph/TileGraph";
import type { TileLoader } from "../graph/TileLoader";
import type { QueryTask } from "../QueryTask";
import { findNearbyEdges } from "./findNearbyEdges";
import type { Anchor } from "./search.types";
import { getSnapTiles } from "./tileSelection";

type SnapPosition = RouteRequest["origin"];

const SNAP_RADII_M = [50, 300, 2_000];
const SNAP_RADII_OUTSIDE_BOUNDS_M = [50, 300];
/** Arcs this close to the best one count as equally near, as all arcs of one junction do. */
const TIE_DISTANCE_M = 0.3;
/** A segment at a right angle to the heading counts as this much farther away. */
const HEADING_PENALTY_M = 25;

type RouteEnd = "movingOrigin" | "stationaryOrigin" | "destination";

/**
 * How much farther away a road counts. No place is entered from a motorway or a tunnel, and a
 * stationary user is more likely above a tunnel than in it.
 */
const ROAD_PENALTIES_M: Record<RouteEnd, { motorway: number; tunnel: number }> = {
  movingOrigin: { motorway: 0, tunnel: 0 },
  stationaryOrigin: { motorway: 0, tunnel: 150 },
  destination: { motorway: 150, tunnel: 1_000 },
};

interface Candidate {
  arc: number;
  points: LatLon[];
  segmentIndex: number;
  segmentFraction: number;
  /** The distance plus the penalties. */
  scoreM: number;
}

function getHeadingPenaltyM(
  headingDegrees: number | undefined,
  start: LatLon,
  end: LatLon,
): number {
  if (headingDegrees === undefined) return 0;
  const deviation = Math.abs(wrapDegrees(getBearingDegrees(start, end) - headingDegrees));
  return HEADING_PENALTY_M * Math.min(1.5, (deviation / 90) ** 2);
}

function getRoadPenaltyM(graph: TileGraph, arc: number, routeEnd: RouteEnd): number {
  const { motorway, tunnel } = ROAD_PENALTIES_M[routeEnd];
  const isMotorway = graph.getRoadType(arc).roadClass === "motorway";
  return (isMotorway ? motorway : 0) + (graph.getLabel(arc).isTunnel ? tunnel : 0);
}

/** Returns the best point of `arc` whose distance plus `penaltyM` is within `radiusM`, or null. */
function projectOntoArc(
  graph: TileGraph,
  arc: number,
  position: SnapPosition,
  { radiusM, penaltyM }: { radiusM: number; penaltyM: number },
): Candidate | null {
  const points = graph.getLine(arc).map(toLatLon);
  let best: Candidate | null = null;
  for (let segmentIndex = 0; segmentIndex < points.length - 1; segmentIndex++) {
    const start = points[segmentIndex];
    const end = points[segmentIndex + 1];
    const { distanceM, fraction } = projectOntoSegment(position, start, end);
    if (distanceM + penaltyM > radiusM) continue;
    const scoreM = distanceM + penaltyM + getHeadingPenaltyM(position.headingDegrees, start, end);
    if (!best || scoreM < best.scoreM) {
      best = { arc, points, segmentIndex, segmentFraction: fraction, scoreM };
    }
  }
  return best;
}

function createAnchor({ arc, points, segmentIndex, segmentFraction }: Candidate): Anchor {
  const point = interpolatePosition(
    points[segmentIndex],
    points[segmentIndex + 1],
    segmentFraction,
  );
  const { vertexOffsetsM, lengthM } = measureLine(points.map(toCoordinate));
  const [startM, endM] = [vertexOffsetsM[segmentIndex], vertexOffsetsM[segmentIndex + 1]];
  const fraction =
    lengthM === 0 ? 0 : Math.min(1, (startM + (endM - startM) * segmentFraction) / lengthM);
  return { arc, fraction, coordinate: toCoordinate(point), segmentIndex };
}

function selectBestAnchors(candidates: Candidate[]): Anchor[] {
  const bestScoreM = candidates.reduce((best, { scoreM }) => Math.min(best, scoreM), Infinity);
  return candidates.filter(({ scoreM }) => scoreM <= bestScoreM + TIE_DISTANCE_M).map(createAnchor);
}

/**
 * Returns the snaps to try in order; a snap is one point, once for each arc through it. The first is
 * the nearest usable point. When that lies on a fragment, the nearest connected point follows.
 */
export async function snapToRoad(
  loader: TileLoader,
  position: SnapPosition,
  mode: TravelMode,
  task: QueryTask,
  routeEnd: RouteEnd,
): Promise<Anchor[][]> {
  const { graph, build } = loader;
  const isInBounds = containsPosition(build.bounds, position);
  const isConnected = ({ arc }: { arc: number }) =>
    graph.edgeLevels[mode][arc >> 1] !== FRAGMENT_LEVEL;
  let nearestAnchors: Anchor[] = [];

  for (const radiusM of isInBounds ? SNAP_RADII_M : SNAP_RADII_OUTSIDE_BOUNDS_M) {
    const tiles = getSnapTiles(position, radiusM);
    await loader.loadTiles(tiles);
    const ownTile = TILE_ZOOMS.map((zoom) => getTileAt(position, zoom)).find((id) => {
      return loader.isUnreachable(id);
    });
    if (ownTile) {
      throw new RouteError("noConnection", `routing tile ${getTileKey(ownTile)} is unreachable`);
    }

    const edges = await findNearbyEdges(graph, tiles, { position, radiusM }, task);
    const candidates: Candidate[] = [];
    for (const edge of edges) {
      for (const arc of [2 * edge, 2 * edge + 1]) {
        const { roadClass } = graph.getRoadType(arc);
        if (roadClass === "ferry" || !graph.getTraversal(arc, mode)) continue;
        const penaltyM = getRoadPenaltyM(graph, arc, routeEnd);
        const candidate = projectOntoArc(graph, arc, position, { radiusM, penaltyM });
        if (candidate) candidates.push(candidate);
      }
      if (task.isYieldDue()) await task.runCheckpoint();
    }
    if (nearestAnchors.length === 0) nearestAnchors = selectBestAnchors(candidates);
    if (nearestAnchors.some(isConnected)) return [nearestAnchors];
    const connectedAnchors = selectBestAnchors(candidates.filter(isConnected));
    if (connectedAnchors.length > 0) return [nearestAnchors, connectedAnchors];
  }

  if (nearestAnchors.length > 0) return [nearestAnchors];
  const location = `${position.lat}, ${position.lon}`;
  if (!isInBounds) throw new RouteError("outsideMapData", `${location} is outside the map data`);
  if (loader.hasUnreachableTiles) {
    throw new RouteError("noConnection", `routing tiles around ${location} are unreachable`);
  }
  throw new RouteError("noRoadNearby", `no road for mode "${mode}" is near ${location}`);
}
