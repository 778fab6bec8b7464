import type { Fix } from "@/src/services/types/location.types";
import type { Place } from "@/src/services/types/place.types";
import type { Route, Step, TravelMode } from "@/src/services/types/router.types";
import type { LatLon } from "@/src/types/geo.types";
import { getPositionAt, measureLine } from "@/src/utils/geo/measuredLine";
import { offsetPosition, toCoordinate } from "@/src/utils/geo/spherical";

/** Meters east and north of the fixtures' origin. */
export type LocalPoint = [eastM: number, northM: number];

export const START_TS = Date.UTC(2027, 5, 12, 9);

const ORIGIN = { lat: 43.73, lon: 7.42 };
const ROUTE_SPEED_MPS = 10;

export function toPosition([eastM, northM]: LocalPoint): LatLon {
  return offsetPosition(offsetPosition(ORIGIN, 0, northM), 90, eastM);
}

interface RouteOptions {
  id?: string;
  mode?: TravelMode;
  origin?: LocalPoint;
  destination?: LocalPoint;
  /** The steps between "depart" and "arrive"; each defaults to a right turn onto Hill Road. */
  turns?: (Partial<Step> & Pick<Step, "pointIndex">)[];
}

export function createRoute(points: LocalPoint[], options: RouteOptions = {}): Route {
  const { id = "route", mode = "drive", turns = [] } = options;
  const { origin = points[0], destination = points[points.length - 1] } = options;
  const geometry = points.map(toPosition).map(toCoordinate);
  const { vertexOffsetsM, lengthM } = measureLine(geometry);
  const maneuvers = [
    { maneuver: "depart", instruction: "Head north", streetName: "Quay Street", pointIndex: 0 },
    ...turns.map((turn) => ({
      maneuver: "right",
      instruction: "Turn right onto Hill Road",
      streetName: "Hill Road",
      ...turn,
    })),
    { maneuver: "arrive", instruction: "Arrive", streetName: "", pointIndex: points.length - 1 },
  ] as Omit<Step, "distanceM" | "durationS">[];

  return {
    id,
    request: { origin: toPosition(origin), destination: toPosition(destination), mode },
    geometry,
    distanceM: lengthM,
    durationS: lengthM / ROUTE_SPEED_MPS,
    fetchedAt: START_TS,
    streetNames: maneuvers.map(({ pointIndex, streetName }) => ({ pointIndex, name: streetName })),
    steps: maneuvers.map((step, index) => {
      const nextStep = maneuvers[index + 1] ?? step;
      const distanceM = vertexOffsetsM[nextStep.pointIndex] - vertexOffsetsM[step.pointIndex];
      return { ...step, distanceM, durationS: distanceM / ROUTE_SPEED_MPS };
    }),
  };
}

// prettier-ignore
export const CORNER: LocalPoint[] = [[0, 0], [0, 1000], [600, 1000]];
export const CORNER_ROUTE = createRoute(CORNER, { turns: [{ pointIndex: 1 }] });

export function createDestination(route: Route): Place {
  const { lat, lon } = route.request.destination;
  return { id: "node/1", name: "Harbour Café", category: "cafe", address: "", lat, lon };
}

/** Returns the position after each second at `speedMps` along `points`, with both ends. */
export function samplePath(points: LocalPoint[], speedMps: number): LatLon[] {
  const line = measureLine(points.map(toPosition).map(toCoordinate));
  const stepCount = Math.ceil(line.lengthM / speedMps - 0.001);
  return Array.from({ length: stepCount + 1 }, (_, index) => getPositionAt(line, index * speedMps));
}

/** Returns one fix per second. A null position is a second without a fix. */
export function createFixes(positions: (LatLon | null)[], startTs = START_TS): Fix[] {
  return positions.flatMap((position, index) =>
    position ? [{ ...position, accuracyM: 10, ts: startTs + index * 1000 }] : [],
  );
}
