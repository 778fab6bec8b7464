import { useMemo } from "react";

import { useAsyncResult } from "@/src/hooks/useAsyncResult";
import { useServices } from "@/src/services/ServicesContext";
import type { Place } from "@/src/services/types/place.types";

import { DROPPED_PIN_CATEGORY_ID } from "../constants/categories";
import type { PlaceTarget } from "../utils/placeParams";
import { createUnindexedPlace, resolvePlace } from "../utils/resolvePlace";

/** Returns what `target` tells about the place until the index has answered, or if it fails. */
export function useResolvedPlace(target: PlaceTarget): { place: Place; isResolving: boolean } {
  const { placeSearch } = useServices();

  const { knownPlace, load } = useMemo(() => {
    const place =
      target.kind === "place" ? target.place : createUnindexedPlace(target.position, target.name);
    const isIncomplete =
      target.kind === "position" || (place.category === DROPPED_PIN_CATEGORY_ID && !place.address);
    return {
      knownPlace: place,
      load: isIncomplete ? () => resolvePlace(placeSearch, place) : null,
    };
  }, [placeSearch, target]);

  const [result] = useAsyncResult(load);
  return {
    place: result.status === "ready" ? result.value : knownPlace,
    isResolving: load !== null && result.status === "loading",
  };
}
