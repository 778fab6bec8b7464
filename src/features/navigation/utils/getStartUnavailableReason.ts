import type { LocationPermissions } from "@/src/services/types/location.types";

import { NAVIGATION_STRINGS } from "../constants/strings";

/** Returns the sentence that explains a disabled Start button, or null when Start is available. */
export function getStartUnavailableReason(permissions: LocationPermissions | null): string | null {
  if (permissions?.foreground !== "granted") return NAVIGATION_STRINGS.startNeedsLocation;
  return permissions.isPrecise ? null : NAVIGATION_STRINGS.startNeedsPreciseLocation;
}
