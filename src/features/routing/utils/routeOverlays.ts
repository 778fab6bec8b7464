import type { Feature, FeatureCollection, LineString, Point } from "geojson";

import type { Route } from "@/src/services/types/router.types";
import type { LatLon } from "@/src/types/geo.types";
import { unwrapLine } from "@/src/utils/geo/bounds";
import {
  getDistanceM,
  interpolatePosition,
  toCoordinate,
  toLatLon,
} from "@/src/utils/geo/spherical";

const SAMPLE_COUNT = 60;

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
export function getLabelPositions(routes: readonly Route[]): LatLon[] {
  const samplesByRoute = routes.map(sampleRoute);

  return samplesByRoute.map((samples) => {
    const obstacles = [
      samples[0],
      samples[SAMPLE_COUNT - 1],
      ...samplesByRoute.filter((other) => other !== samples).flat(),
    ];
    const clearancesM = samples.map((sample) =>
      Math.min(...obstacles.map((obstacle) => getDistanceM(sample, obstacle))),
    );
    return samples[clearancesM.indexOf(Math.max(...clearancesM))];
  });
}

function createCollection<Shape extends LineString | Point>(
  features: Feature<Shape>[],
): FeatureCollection<Shape> {
  return { type: "FeatureCollection", features };
}

/** Returns the data of the `route`, `alternatives` and `routeLabels` overlays. */
export function createRouteOverlays(
  routes: readonly Route[],
  selectedIndex: number,
  formatLabel: (route: Route) => string,
) {
  const lines = routes.map<Feature<LineString>>((route, routeIndex) => ({
    type: "Feature",
    properties: { routeIndex },
    geometry: { type: "LineString", coordinates: unwrapLine(route.geometry) },
  }));
  const labels = getLabelPositions(routes).map<Feature<Point>>((position, routeIndex) => ({
    type: "Feature",
    properties: {
      routeIndex,
      label: formatLabel(routes[routeIndex]),
      isSelected: routeIndex === selectedIndex,
    },
    geometry: { type: "Point", coordinates: toCoordinate(position) },
  }));

  return {
    route: createCollection(lines.filter((_, index) => index === selectedIndex)),
    alternatives: createCollection(lines.filter((_, index) => index !== selectedIndex)),
    routeLabels: createCollection(labels),
  };
}
