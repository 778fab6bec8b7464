import Constants from "expo-constants";
import { Platform } from "react-native";

import { parseMapDataUrl } from "@/src/api/parseMapDataUrl";

export interface DevOptions {
  mapDataUrl: string;
  usesRealLocation: boolean;
  /** Replaces the on-device Router and PlaceSearch with fixed records. */
  usesFakes: boolean;
  startsOffline: boolean;
  isPanelVisible: boolean;
}

declare global {
  /** Set by browser tests before the bundle loads. */
  var wanderglyphDevOptions: Partial<DevOptions> | undefined;
}

/** The sample city is served by the computer that serves the bundle. */
function getSampleMapDataUrl(): string {
  const hostname =
    Platform.OS === "web" ? window.location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_MAP_DATA_PORT}`;
}

/** Reads the flags of `npm run dev`, which arrive as environment variables. */
export function getDevOptions(): DevOptions {
  return {
    mapDataUrl: parseMapDataUrl(process.env.EXPO_PUBLIC_MAP_DATA_URL ?? getSampleMapDataUrl()),
    usesRealLocation: process.env.EXPO_PUBLIC_DEV_GPS === "true",
    usesFakes: process.env.EXPO_PUBLIC_DEV_FAKES === "true",
    startsOffline: false,
    isPanelVisible: true,
    ...globalThis.wanderglyphDevOptions,
  };
}
