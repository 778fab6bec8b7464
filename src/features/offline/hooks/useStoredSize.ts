import { useEffect, useEffectEvent, useState } from "react";

import { useServices } from "@/src/services/ServicesContext";

import { getStoredSize, measureOverlapSizes, type OverlapSizes } from "../storage/storedSize";
import type { Region } from "../types/region.types";

const NO_OVERLAP: OverlapSizes = new Map();

/** Changes when a download starts or ends, and not with its progress. */
function getContentKey({ id, packState, updatedAt, downloadedSize }: Region): string {
  return [id, packState, updatedAt, downloadedSize > 0].join();
}

/** Returns the bytes that `regions` take together, or null until their overlap is first measured. */
export function useStoredSize(regions: readonly Region[]): number | null {
  const services = useServices();
  const canOverlap = regions.length > 1;
  const [overlapSizes, setOverlapSizes] = useState(canOverlap ? null : NO_OVERLAP);
  const contentKey = regions.map(getContentKey).join();

  const measureRegions = useEffectEvent(async () =>
    canOverlap ? measureOverlapSizes(services, regions) : NO_OVERLAP,
  );
  useEffect(() => {
    let isCurrent = true;
    void measureRegions().then((sizes) => isCurrent && setOverlapSizes(sizes));
    return () => {
      isCurrent = false;
    };
  }, [contentKey]);

  return overlapSizes && getStoredSize(regions, overlapSizes);
}
