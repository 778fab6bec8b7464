import { useEffect, useState } from "react";

import { useStore } from "@/src/hooks/useStore";
import { useServices } from "@/src/services/ServicesContext";
import type { Bounds } from "@/src/types/geo.types";
import { waitForDelay } from "@/src/utils/abort";

import { useOfflineController } from "./useOfflineController";
import { REGION_STRINGS } from "../constants/strings";
import { fetchRegionOverview, findRegionName } from "../utils/regionOverview";
import { makeNameUnique } from "../utils/regionRules";

const DEBOUNCE_MS = 400;

/** Names the area after its main settlement, once it has stopped moving. Null skips the lookup. */
export function useSuggestedName(bounds: Bounds | null): string {
  const { mapDataHost } = useServices();
  const regions = useStore(useOfflineController().regions) ?? [];
  const [placeName, setPlaceName] = useState<string | null>(null);

  useEffect(() => {
    if (!bounds) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    waitForDelay(DEBOUNCE_MS, signal)
      .then(() => fetchRegionOverview(mapDataHost, bounds, signal))
      .then(findRegionName)
      .catch(() => null)
      .then((name) => !signal.aborted && setPlaceName(name));
    return () => abortController.abort();
  }, [bounds, mapDataHost]);

  const existingNames = regions.map(({ name }) => name);
  return makeNameUnique(placeName ?? REGION_STRINGS.defaultName, existingNames);
}
