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
/** The pin and the puck are drawn over labels, and cover about this share of a small map. */
const END_CLEARANCE_RATIO = 0.4;

/** Returns `SAMPLE_COUNT` evenly spaced positions along `route`, without its two ends. */
function sampleRoute({ geometry }: Route): LatLon[] {
  const line = measureLine(geometry);
  return Array.from({ length: SAMPLE_COUNT }, (_, sampleIndex) => {
    return getPositionAt(line, (line.lengthM * (sampleIndex + 0.5)) / SAMPLE_COUNT);
  });
}

/** Returns, for each route, its position that is clear of both ends and farthest from the others. */
function getLabelPositions(routes: readonly Route[]): LatLon[] {
  const samplesByRoute = routes.map(sampleRoute);
  const ends = [samplesByRoute[0][0], samplesByRoute[0][SAMPLE_COUNT - 1]];
  const getClearanceM = (position: LatLon, obstacles: LatLon[]) => {
    return Math.min(...obstacles.map((obstacle) => getDistanceM(position, obstacle)));
  };
  const viewSizeM = Math.max(
    ...samplesByRoute.flat().map((sample) => getDistanceM(sample, ends[0])),
  );

  return samplesByRoute.map((samples) => {
    const otherSamples = samplesByRoute.filter((other) => other !== samples).flat();
    const scores = samples.map((sample) => {
      const endRatio = getClearanceM(sample, ends) / (END_CLEARANCE_RATIO * viewSizeM || 1);
      return getClearanceM(sample, [...ends, ...otherSamples]) * Math.min(1, endRatio) ** 3;
    });
    return samples[scores.indexOf(Math.max(...scores))];
  });
}

/** Returns the data of the `route`, `alternatives` and `routeLabels` overlays. */
export function createRouteOverlays(routes: readonly Route[], selectedIndex: number) {
  const lines = routes.map((route, routeIndex) =>
    createLineFeature(route.geometry, { routeIndex }),
  );
  const labels = getLabelPositions(routes).map((position, routeIndex) =>
    createPointFeature(position, {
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
