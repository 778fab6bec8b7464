import type { TravelMode } from "@/src/services/types/router.types";

import type { PreviewErrorCode } from "../types/routePreview.types";

export const ROUTE_PREVIEW_STRINGS = {
  myLocation: "My location",
  mapCenter: "Map centre",
  travelMode: "Travel mode",
  start: "Start",
  openSettings: "Settings",
  fastest: "Fastest",
  suggested: "Suggested",
  sameTime: "Same time",
  findingRoutes: "Finding routes…",
  waitingForLocationTitle: "Finding your position…",
  waitingForLocationMessage: "This is quicker outdoors, with a clear view of the sky.",
  chooseOriginTitle: "Where will you set off?",
  chooseOriginMessage: "Move the map to put the cross on your starting point.",
  changeOrigin: "Change starting point",
  routeFromMapCenter: "Route from here",
  routes: "Routes",
  formatSummary: (distance: string, arrivalTime: string) => `${distance} · arrive ${arrivalTime}`,
  formatVia: (streetName: string) => `via ${streetName}`,
  formatTimeDifference: (duration: string, isSlower: boolean) =>
    `${isSlower ? "+" : "−"}${duration}`,
};

export const TRAVEL_MODE_LABELS: Record<TravelMode, string> = {
  drive: "Drive",
  walk: "Walk",
  cycle: "Cycle",
};

export const ROUTE_ERROR_STRINGS: Record<PreviewErrorCode, { title: string; message: string }> = {
  noRoadNearby: {
    title: "No road nearby",
    message: "One end is too far from a road or path. Try another way to travel, or a nearby spot.",
  },
  noRoute: {
    title: "No route found",
    message: "The roads between these places don’t connect. Try another way to travel.",
  },
  tooFar: {
    title: "That’s too far to go this way",
    message: "Try another way to travel, or choose somewhere closer.",
  },
  outsideMapData: {
    title: "Outside the mapped area",
    message: "The map doesn’t cover one end of this trip. Choose another place.",
  },
  noConnection: {
    title: "No connection",
    message: "The roads for this trip aren’t on your phone. Reconnect, then try again.",
  },
  timeout: {
    title: "This is taking too long",
    message: "Check your connection and try again.",
  },
  invalidMapData: {
    title: "The road data can’t be read",
    message: "Try again. If it keeps happening, update the app or your downloaded region.",
  },
  cancelled: {
    title: "The route search was interrupted",
    message: "Try again to see your routes.",
  },
  unexpected: {
    title: "Something went wrong",
    message: "We couldn’t work out a route. Try again.",
  },
};
