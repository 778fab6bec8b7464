import type { Router, Step, TravelMode } from "@/src/services/types/router.types";
import type { Coordinate } from "@/src/types/geo.types";
import { getDistanceM, toCoordinate, toLatLon } from "@/src/utils/geo/spherical";

const SPEEDS_MPS: Record<TravelMode, number> = { drive: 10, walk: 1.4, cycle: 4.5 };

/** Answers every request with the same three steps: along a meridian, then along a parallel. */
export const fakeRouter: Router = {
  async findRoutes(request) {
    const { origin, destination, mode } = request;
    const corner: Coordinate = [origin.lon, destination.lat];
    const geometry = [toCoordinate(origin), corner, toCoordinate(destination)];
    const isNorthbound = destination.lat >= origin.lat;
    const side = isNorthbound === destination.lon >= origin.lon ? "right" : "left";

    const actions: Pick<Step, "maneuver" | "instruction" | "streetName">[] = [
      {
        maneuver: "depart",
        instruction: `Head ${isNorthbound ? "north" : "south"} on Rue Grimaldi`,
        streetName: "Rue Grimaldi",
      },
      {
        maneuver: side,
        instruction: `Turn ${side} onto Avenue de la Costa`,
        streetName: "Avenue de la Costa",
      },
      {
        maneuver: "arrive",
        instruction: "Arrive at your destination",
        streetName: "Avenue de la Costa",
      },
    ];
    const steps = actions.map((action, pointIndex): Step => {
      const [start, end = start] = geometry.slice(pointIndex).map(toLatLon);
      const distanceM = getDistanceM(start, end);
      return { ...action, pointIndex, distanceM, durationS: distanceM / SPEEDS_MPS[mode] };
    });

    const distanceM = steps.reduce((sum, step) => sum + step.distanceM, 0);
    const durationS = distanceM / SPEEDS_MPS[mode];
    const id = `fake/${mode}/${geometry.join()}`;
    const streetNames = steps
      .slice(0, -1)
      .map(({ pointIndex, streetName }) => ({ pointIndex, name: streetName }));
    return [
      { id, request, geometry, distanceM, durationS, steps, streetNames, fetchedAt: Date.now() },
    ];
  },
};
