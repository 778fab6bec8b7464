import {
  createFeatureCollection,
  createLineFeature,
  createPointFeature,
} from "@/src/features/map/utils/overlayData";
import type { Route } from "@/src/services/types/router.types";
import type { LatLon } from "@/src/types/geo.types";
import { formatDuration } from "@/src/utils/format";
import { getPositionAt, measureLine } from "@/src/utils/geo/measuredLine";
import { getDistanceM } from "@/src/utils/geo/spherical";

const SAMPLE_COUNT = 60;
/** A label stays this many points from the pin, the puck and the other labels. */
const LABEL_CLEARANCE = 40;
/** Leaves the middle of a route free for labels on the smallest maps. */
const MAX_CLEARANCE_RATIO = 0.3;
/** Decides only between positions on shared roads, which have no clearance from other routes. */
const MARKER_CLEARANCE_WEIGHT = 0.05;

/** Returns `SAMPLE_COUNT` evenly spaced positions along `route`, without its two ends. */
function sampleRoute({ geometry }: Route): LatLon[] {
  const line = measureLine(geometry);
  return Array.from({ length: SAMPLE_COUNT }, (_, sampleIndex) => {
    return getPositionAt(line, (line.lengthM * (sampleIndex + 0.5)) / SAMPLE_COUNT);
  });
}

function getClearanceM(position: LatLon, obstacles: LatLon[]): number {
  return Math.min(...obstacles.map((obstacle) => getDistanceM(position, obstacle)));
}

/**
 * Returns, for each route, its position that is clear of both ends and farthest from the others.
 * The entry is null for an unselected route whose label would overlap another.
 */
function getLabelPositions(
  routes: readonly Route[],
  selectedIndex: number,
  viewSize: number,
): (LatLon | null)[] {
  const samplesByRoute = routes.map(sampleRoute);
  const ends = [samplesByRoute[0][0], samplesByRoute[0][SAMPLE_COUNT - 1]];
  const extentM = Math.max(...samplesByRoute.flat().map((sample) => getDistanceM(sample, ends[0])));
  const minClearanceM = extentM * Math.min(MAX_CLEARANCE_RATIO, LABEL_CLEARANCE / viewSize);

  const positions: LatLon[] = [];
  for (const samples of samplesByRoute) {
    const otherSamples = samplesByRoute.filter((other) => other !== samples).flat();
    const clearSamples = samples.filter((sample) => getClearanceM(sample, ends) >= minClearanceM);
    const candidates = clearSamples.length > 0 ? clearSamples : samples;
    const scores = candidates.map(
      (sample) =>
        getClearanceM(sample, [...ends, ...otherSamples]) +
        MARKER_CLEARANCE_WEIGHT * getClearanceM(sample, [...ends, ...positions]),
    );
    positions.push(candidates[scores.indexOf(Math.max(...scores))]);
  }
  return positions.map((position, index) => {
    const obstacles = [positions[selectedIndex], ...positions.slice(0, index)];
    return index === selectedIndex || getClearanceM(position, obstacles) >= minClearanceM
      ? position
      : null;
  });
}

/**
 * Returns the data of the `route`, `alternatives` and `routeLabels` overlays. `viewSize` is the
 * shorter side, in points, of the area into which the routes are fitted.
 */
export function createRouteOverlays(
  routes: readonly Route[],
  selectedIndex: number,
  viewSize: number,
) {
  const lines = routes.map((route, routeIndex) =>
    createLineFeature(route.geometry, { routeIndex }),
  );
  const labels = getLabelPositions(routes, selectedIndex, viewSize).flatMap(
    (position, routeIndex) =>
      position === null
        ? []
        : createPointFeature(position, {
            routeIndex,
            label: formatDuration(routes[routeIndex].durationS),
            isSelected: routeIndex === selectedIndex,
          }),
  );

  return {
    route: createFeatureCollection(lines.filter((_, index) => index === selectedIndex)),
    alternatives: createFeatureCollection(lines.filter((_, index) => index !== selectedIndex)),
    routeLabels: createFeatureCollection(labels),
  };
}
