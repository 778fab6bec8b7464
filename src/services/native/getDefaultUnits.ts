import { getLocales } from "expo-localization";

import type { Units } from "../types/settings.types";

/** Road distances are in miles under both the US and the UK measurement system. */
export function getDefaultUnits(): Units {
  const { measurementSystem } = getLocales()[0];
  return measurementSystem === "us" || measurementSystem === "uk" ? "imperial" : "metric";
}
