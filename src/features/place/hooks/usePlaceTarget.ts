import { useRoute } from "expo-router";
import { useMemo } from "react";

import { parsePlaceParams, type PlaceTarget } from "../utils/placeParams";

/** Returns the place that the current route refers to, or null when its params are invalid. */
export function usePlaceTarget(): PlaceTarget | null {
  // useLocalSearchParams percent-decodes a second time, which would corrupt `website`.
  const { params } = useRoute();
  return useMemo(() => parsePlaceParams(params), [params]);
}
