import type { Route } from "@/src/services/types/router.types";
import { formatDuration, roundToMinutes } from "@/src/utils/format";
import { measureLine } from "@/src/utils/geo/measuredLine";

import { ROUTE_PREVIEW_STRINGS } from "../constants/strings";

export interface RouteComparison {
  label: string;
  isHighlighted: boolean;
}

/** Returns the distance that `route` travels on each named street, in meters. */
function getStreetDistances({ geometry, streetNames }: Route): Map<string, number> {
  const distances = new Map<string, number>();
  const { vertexOffsetsM } = measureLine(geometry);
  streetNames.forEach(({ name, pointIndex }, index) => {
    if (name === "") return;
    const endIndex = streetNames[index + 1]?.pointIndex ?? geometry.length - 1;
    const distanceM = vertexOffsetsM[endIndex] - vertexOffsetsM[pointIndex];
    distances.set(name, (distances.get(name) ?? 0) + distanceM);
  });
  return distances;
}

/**
 * Returns the street that best identifies each route: the one on which it exceeds the other
 * routes by the greatest distance. The entry is undefined for a route with no named street.
 */
export function getViaStreets(routes: readonly Route[]): (string | undefined)[] {
  const distancesByRoute = routes.map(getStreetDistances);

  return distancesByRoute.map((distances) => {
    const otherDistances = distancesByRoute.filter((other) => other !== distances);
    const candidates = [...distances].map(([streetName, distanceM]) => ({
      streetName,
      distanceM,
      excessM:
        distanceM - Math.max(0, ...otherDistances.map((other) => other.get(streetName) ?? 0)),
    }));
    candidates.sort((a, b) => b.excessM - a.excessM || b.distanceM - a.distanceM);
    return candidates.at(0)?.streetName;
  });
}

/**
 * Compares each route with the first, in the whole minutes that the rows show. The router ranks
 * by more than time, so the first route is not always the fastest. A single route has no entry.
 */
export function getRouteComparisons(routes: readonly Route[]): RouteComparison[] {
  if (routes.length < 2) return [];
  const minutes = routes.map((route) => roundToMinutes(route.durationS));
  const { fastest, suggested, sameTime, formatTimeDifference } = ROUTE_PREVIEW_STRINGS;

  return minutes.map((routeMinutes, index) => {
    if (index === 0) {
      return {
        label: routeMinutes === Math.min(...minutes) ? fastest : suggested,
        isHighlighted: true,
      };
    }
    const extraMinutes = routeMinutes - minutes[0];
    const difference = formatDuration(Math.abs(extraMinutes) * 60);
    return {
      label: extraMinutes === 0 ? sameTime : formatTimeDifference(difference, extraMinutes > 0),
      isHighlighted: false,
    };
  });
}
