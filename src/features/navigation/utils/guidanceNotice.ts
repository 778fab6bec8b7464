import type { LocationPermissions } from "@/src/services/types/location.types";
import type { IconName } from "@/src/types/icon.types";

import { NAVIGATION_STRINGS } from "../constants/strings";
import type { NavSession } from "../types/guidance.types";

export interface GuidanceNotice {
  icon: IconName;
  title: string;
  message: string;
  isWarning: boolean;
  opensSettings?: boolean;
}

function createPermissionNotice(title: string): GuidanceNotice {
  const message = NAVIGATION_STRINGS.locationOffMessage;
  return { icon: "mdi:crosshairs-off", title, message, isWarning: true, opensSettings: true };
}

/** Returns the most urgent condition that impairs guidance, or null when there is none. */
export function getGuidanceNotice(
  { state, signal, retryAtTs, ts }: NavSession,
  permissions: LocationPermissions | null,
): GuidanceNotice | null {
  if (permissions && permissions.foreground !== "granted") {
    return createPermissionNotice(NAVIGATION_STRINGS.locationOffTitle);
  }
  if (permissions && !permissions.isPrecise) {
    return createPermissionNotice(NAVIGATION_STRINGS.preciseLocationOffTitle);
  }
  if (retryAtTs !== null) {
    const message =
      state === "rerouting"
        ? NAVIGATION_STRINGS.retrying
        : NAVIGATION_STRINGS.formatRetryCountdown(Math.ceil((retryAtTs - ts) / 1000));
    return {
      icon: "cloud-offline",
      title: NAVIGATION_STRINGS.noConnectionTitle,
      message,
      isWarning: true,
    };
  }
  if (state === "rerouting") {
    const { reroutingTitle: title, reroutingMessage: message } = NAVIGATION_STRINGS;
    return { icon: "mdi:routes", title, message, isWarning: false };
  }
  if (signal === "waiting") {
    const { waitingTitle: title, waitingMessage: message } = NAVIGATION_STRINGS;
    return { icon: "mdi:satellite-variant", title, message, isWarning: false };
  }
  if (signal === "weak") {
    const { weakSignalTitle: title, weakSignalMessage: message } = NAVIGATION_STRINGS;
    return { icon: "mdi:crosshairs-question", title, message, isWarning: true };
  }
  return null;
}
