import type { Route } from "@/src/services/types/router.types";

/** Returns the distance that `route` travels on each named street, in meters. */
function getStreetDistances(route: Route): Map<string, number> {
  const distances = new Map<string, number>();
  for (const { streetName, distanceM } of route.steps) {
    if (streetName) distances.set(streetName, (distances.get(streetName) ?? 0) + distanceM);
  }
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
