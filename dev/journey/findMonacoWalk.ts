import type { Router } from "@/src/services/types/router.types";
import type { Coordinate, LatLon } from "@/src/types/geo.types";

import { MONACO_LANDMARKS } from "../fakes/monacoLandmarks";
import { SAMPLE_POSITION } from "../location/createSimulatedLocation";

/** Returns a walk from the sample position past two landmarks, which `walkIndex` selects. */
export async function findMonacoWalk(router: Router, walkIndex: number): Promise<Coordinate[]> {
  const getLandmark = (index: number) => MONACO_LANDMARKS[index % MONACO_LANDMARKS.length].place;
  const stops: LatLon[] = [SAMPLE_POSITION, getLandmark(walkIndex), getLandmark(walkIndex + 3)];

  const coordinates: Coordinate[] = [];
  for (const [index, destination] of stops.slice(1).entries()) {
    const request = { origin: stops[index], destination, mode: "walk" as const };
    const [route] = await router.findRoutes(request, { maxRouteCount: 1 });
    coordinates.push(...route.geometry);
  }
  return coordinates;
}
