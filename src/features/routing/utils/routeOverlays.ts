import {
  createFeatureCollection,
  createLineFeature,
  createPointFeature,
} from "@/src/features/map/utils/overlayData";
import type { Route } from "@/src/services/types/router.types";
import type { LatLon } from "@/src/types/geo.types";
import { formatDuration } from "@/src/utils/format";
import { getDistanceM, interpolatePosition, toLatLon } from "@/src/utils/geo/spherical";

const SAMPLE_COUNT = 60;
/** The pin and the puck are drawn over labels, so an end needs more clearance than a line. */
const END_CLEARANCE_FACTOR = 4;

/** Returns `SAMPLE_COUNT` evenly spaced positions along `route`, without its two ends. */
function sampleRoute({ geometry }: Route): LatLon[] {
  const points = geometry.map(toLatLon);
  const segmentLengthsM = points.slice(1).map((point, index) => getDistanceM(points[index], point));
  const lengthM = segmentLengthsM.reduce((sum, segmentLengthM) => sum + segmentLengthM, 0);
  let segmentIndex = 0;
  let segmentStartM = 0;

  return Array.from({ length: SAMPLE_COUNT }, (_, sampleIndex) => {
    const offsetM = (lengthM * (sampleIndex + 0.5)) / SAMPLE_COUNT;
    while (segmentStartM + segmentLengthsM[segmentIndex] < offsetM) {
      segmentStartM += segmentLengthsM[segmentIndex++];
    }
    const fraction = (offsetM - segmentStartM) / (segmentLengthsM[segmentIndex] || 1);
    return interpolatePosition(points[segmentIndex], points[segmentIndex + 1], fraction);
  });
}

/** Returns, for each route, its position farthest from its own ends and from the other routes. */
function getLabelPositions(routes: readonly Route[]): LatLon[] {
  const samplesByRoute = routes.map(sampleRoute);

  return samplesByRoute.map((samples) => {
    const ends = [samples[0], samples[SAMPLE_COUNT - 1]];
    const otherSamples = samplesByRoute.filter((other) => other !== samples).flat();
    const clearancesM = samples.map((sample) =>
      Math.min(
        ...ends.map((end) => getDistanceM(sample, end) / END_CLEARANCE_FACTOR),
        ...otherSamples.map((other) => getDistanceM(sample, other)),
      ),
    );
    return samples[clearancesM.indexOf(Math.max(...clearancesM))];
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
