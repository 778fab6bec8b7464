import { RouteError } from "@/src/services/routeError";
import type { RouteRequest, TravelMode } from "@/src/services/types/router.types";
import type { LatLon, TileId } from "@/src/types/geo.types";
import { containsPosition, getBoundsAround } from "@/src/utils/geo/bounds";
import {
  getBearingDegrees,
  getDistanceM,
  interpolatePosition,
  METERS_PER_DEGREE,
  projectOntoSegment,
  RADIANS_PER_DEGREE,
  toCoordinate,
  toLatLon,
  wrapDegrees,
} from "@/src/utils/geo/spherical";
import { getTileAt, getTileKey, getTilesInBounds } from "@/src/utils/geo/tiles";

import { FRAGMENT_LEVEL, MAX_EDGE_LENGTH_M, TILE_ZOOMS } from "../format/hierarchy";
import { UNITS_PER_DEGREE } from "../format/units";
import { NONE } from "../graph/RoadNetwork";
import type { TileGraph } from "../graph/TileGraph";
import type { TileLoader } from "../graph/TileLoader";
import type { QueryTask } from "../QueryTask";
import type { Anchor } from "./search.types";

type SnapPosition = RouteRequest["origin"];

const SNAP_RADII_M = [50, 300, 2_000];
const SNAP_RADII_OUTSIDE_BOUNDS_M = [50, 300];
/** Arcs this close to the best one count as equally near, as all arcs of one junction do. */
const TIE_DISTANCE_M = 0.3;
/** An arc at a right angle to the heading, or against it, counts as this much farther away. */
const HEADING_PENALTY_M = 25;

interface Candidate {
  anchor: Anchor;
  scoreM: number;
  isFragment: boolean;
}

export function getTilesAround(position: LatLon, radiusM: number): TileId[] {
  const bounds = getBoundsAround(position, radiusM + MAX_EDGE_LENGTH_M);
  return TILE_ZOOMS.flatMap((zoom) => getTilesInBounds(bounds, zoom));
}

/** Returns the edges of a tile that are long enough to pass within `radiusM` of `position`. */
function findEdgesInReach(graph: TileGraph, id: TileId, position: LatLon, radiusM: number) {
  const { firstNode = 0, nodeCount = 0 } = graph.getNodeRange(id) ?? {};
  const { nodeLats, nodeLons, nodeFirstArcs, arcNexts } = graph;
  const metersPerUnit = METERS_PER_DEGREE / UNITS_PER_DEGREE;
  const lonScale = Math.cos(position.lat * RADIANS_PER_DEGREE) * METERS_PER_DEGREE;
  const reachM = radiusM + MAX_EDGE_LENGTH_M / 2;
  const lat = position.lat * UNITS_PER_DEGREE;
  const minLat = Math.floor(lat - reachM / metersPerUnit);
  const maxLat = Math.ceil(lat + reachM / metersPerUnit);

  const edges: number[] = [];
  for (let node = firstNode; node < firstNode + nodeCount; node++) {
    if (nodeLats[node] < minLat || nodeLats[node] > maxLat) continue;
    const eastM = wrapDegrees(nodeLons[node] / UNITS_PER_DEGREE - position.lon) * lonScale;
    const northM = (nodeLats[node] - lat) * metersPerUnit;
    const distanceM = Math.sqrt(eastM * eastM + northM * northM);
    if (distanceM > reachM) continue;
    for (let arc = nodeFirstArcs[node]; arc !== NONE; arc = arcNexts[arc]) {
      const isInReach = distanceM <= radiusM + graph.getLengthM(arc) / 2;
      if (isInReach && graph.getHead(arc) !== NONE) edges.push(arc >> 1);
    }
  }
  return edges;
}

function getHeadingPenaltyM(headingDegrees: number | undefined, bearingDegrees: number): number {
  if (headingDegrees === undefined) return 0;
  const deviation = Math.abs(wrapDegrees(bearingDegrees - headingDegrees));
  return HEADING_PENALTY_M * Math.min(1.5, (deviation / 90) ** 2);
}

/** Returns a candidate for each direction of `edge` that `mode` may travel. */
function projectOntoEdge(
  graph: TileGraph,
  edge: number,
  position: SnapPosition,
  { mode, radiusM }: { mode: TravelMode; radiusM: number },
): Candidate[] {
  const arcs = [2 * edge, 2 * edge + 1].filter((arc) => graph.getTraversal(arc, mode));
  if (arcs.length === 0 || graph.getRoadType(2 * edge).roadClass === "ferry") return [];

  const points = graph.getLine(2 * edge).map(toLatLon);
  const projections = points.slice(1).map((end, i) => projectOntoSegment(position, points[i], end));
  const distancesM = projections.map(({ distanceM }) => distanceM);
  const distanceM = Math.min(...distancesM);
  if (distanceM > radiusM) return [];

  const index = distancesM.indexOf(distanceM);
  const [start, end] = [points[index], points[index + 1]];
  const lengthsM = points.slice(1).map((point, i) => getDistanceM(points[i], point));
  const sumLengthsM = (count: number) => lengthsM.slice(0, count).reduce((a, b) => a + b, 0);
  const offsetM = sumLengthsM(index) + lengthsM[index] * projections[index].fraction;
  const fraction = offsetM === 0 ? 0 : offsetM / sumLengthsM(lengthsM.length);
  const coordinate = toCoordinate(interpolatePosition(start, end, projections[index].fraction));

  return arcs.map((arc) => {
    const isForward = arc === 2 * edge;
    const bearingDegrees = getBearingDegrees(start, end) + (isForward ? 0 : 180);
    return {
      anchor: {
        arc,
        coordinate,
        fraction: isForward ? fraction : 1 - fraction,
        segmentIndex: isForward ? index : lengthsM.length - 1 - index,
      },
      scoreM: distanceM + getHeadingPenaltyM(position.headingDegrees, bearingDegrees),
      isFragment: graph.edgeLevels[mode][edge] === FRAGMENT_LEVEL,
    };
  });
}

function selectBestAnchors(candidates: Candidate[]): Anchor[] {
  const bestScoreM = candidates.reduce((best, { scoreM }) => Math.min(best, scoreM), Infinity);
  return candidates
    .filter(({ scoreM }) => scoreM <= bestScoreM + TIE_DISTANCE_M)
    .map(({ anchor }) => anchor);
}

/**
 * Returns the nearest usable point, once for each arc through it. A disconnected fragment is taken
 * only when no connected road is in range, as on a small island.
 */
export async function snapToRoad(
  loader: TileLoader,
  position: SnapPosition,
  mode: TravelMode,
  task: QueryTask,
): Promise<Anchor[]> {
  const { graph, build } = loader;
  const isInBounds = containsPosition(build.bounds, position);
  let candidates: Candidate[] = [];

  for (const radiusM of isInBounds ? SNAP_RADII_M : SNAP_RADII_OUTSIDE_BOUNDS_M) {
    const tiles = getTilesAround(position, radiusM);
    await loader.loadTiles(tiles);
    const ownTile = TILE_ZOOMS.map((zoom) => getTileAt(position, zoom)).find((id) => {
      return loader.isUnreachable(id);
    });
    if (ownTile) {
      throw new RouteError("noConnection", `routing tile ${getTileKey(ownTile)} is unreachable`);
    }

    const edges = new Set<number>();
    for (const id of tiles) {
      for (const edge of findEdgesInReach(graph, id, position, radiusM)) edges.add(edge);
      await task.checkpoint();
    }
    candidates = [];
    for (const edge of edges) {
      candidates.push(...projectOntoEdge(graph, edge, position, { mode, radiusM }));
      if (task.isYieldDue()) await task.checkpoint();
    }
    const connectedCandidates = candidates.filter(({ isFragment }) => !isFragment);
    if (connectedCandidates.length > 0) return selectBestAnchors(connectedCandidates);
  }

  if (candidates.length > 0) return selectBestAnchors(candidates);
  const location = `${position.lat}, ${position.lon}`;
  if (!isInBounds) throw new RouteError("outsideMapData", `${location} is outside the map data`);
  if (loader.hasUnreachableTiles) {
    throw new RouteError("noConnection", `routing tiles around ${location} are unreachable`);
  }
  throw new RouteError("noRoadNearby", `no road for mode "${mode}" is near ${location}`);
}
