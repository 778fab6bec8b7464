import type { Fix } from "@/src/services/types/location.types";
import type { RouteRequest } from "@/src/services/types/router.types";

/** Faster than walking: the direction in which a user walks to the car must not shape the drive. */
const MIN_HEADING_SPEED_MPS = 3;

type OriginFix = Pick<Fix, "lat" | "lon" | "speedMps" | "headingDegrees">;

/** Keeps the heading of a moving vehicle, which lets the router start inside a tunnel. */
export function toRouteOrigin(fix: OriginFix): RouteRequest["origin"] {
  const { lat, lon, speedMps = 0, headingDegrees } = fix;
  return speedMps >= MIN_HEADING_SPEED_MPS ? { lat, lon, headingDegrees } : { lat, lon };
}
